import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { PNG } from 'pngjs';
import {
  getBerlinDate,
  getBerlinTimeOfDay,
} from '../../src/domain/time/berlin-time';

/** The order and the cell width of the characters in `stamp-glyphs.png`. */
const GLYPHS = '0123456789.: ';
const GLYPH_WIDTH = 18;
const STAMP_MARGIN = 16;

export function getImagePath(imageName: string): string {
  return path.join(__dirname, 'images', 'png', `${imageName}.png`);
}

export function readImage(imageName: string): Promise<Buffer> {
  return readFile(getImagePath(imageName));
}

/** Returns the image with `takenAt` in its lower right corner. Prerendered glyphs avoid a font renderer. */
export async function createStampedPhoto(
  imageName: string,
  takenAt: number,
): Promise<Buffer> {
  const photo = PNG.sync.read(await readImage(imageName));
  const glyphs = PNG.sync.read(await readImage('stamp-glyphs'));
  const date = getBerlinDate(takenAt).split('-').reverse().join('.');
  const characters = [...` ${date} ${getBerlinTimeOfDay(takenAt)} `];
  const left = photo.width - STAMP_MARGIN - characters.length * GLYPH_WIDTH;
  const top = photo.height - STAMP_MARGIN - glyphs.height;
  characters.forEach((character, index) => {
    const sourceLeft = GLYPHS.indexOf(character) * GLYPH_WIDTH;
    PNG.bitblt(
      glyphs,
      photo,
      sourceLeft,
      0,
      GLYPH_WIDTH,
      glyphs.height,
      left + index * GLYPH_WIDTH,
      top,
    );
  });
  // A fixed filter is several times faster than the default, which tries all five on each row.
  return PNG.sync.write(photo, { filterType: 2 });
}
