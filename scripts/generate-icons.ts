import { mkdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { resolveProjectPath } from './native/project-root';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_IMAGES = 'ios/Glanzzeit/Images.xcassets';
const BACKGROUND_COLOR = '#0D2B19';

/** The logo is 72 units wide: a rounded `rect`, and the symbol on it. */
const logo = readFileSync(resolveProjectPath('src/assets/logo.svg'), 'utf8');
const symbol = logo.replace(/<rect[^>]*>/, '');
const whiteSymbol = symbol.replace(/#[0-9A-F]{6}/gi, '#fff');

const VIEW_BOXES = {
  logo: '0 0 72 72',
  // A launcher may mask everything outside the central 66 of 108 dp.
  adaptiveIcon: '-19 -21 112 112',
  notificationIcon: '9 5 58 58',
  // Android 12 masks the splash image to the central 192 of 288 dp.
  androidSplash: '-34 -38 144 144',
  iosIcon: '-2 -6 80 80',
  iosSplash: '2 -2 72 72',
};

function renderSvg(svg: string, viewBox: string, sizePx: number): Sharp {
  const rootElement = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${viewBox}">`;
  return sharp(Buffer.from(svg.replace(/<svg[^>]*>/, rootElement)));
}

async function writePng(relativePath: string, image: Sharp): Promise<void> {
  const path = resolveProjectPath(relativePath);
  mkdirSync(dirname(path), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(path);
}

async function generateIcons(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const mipmaps = `${ANDROID_RESOURCES}/mipmap-${density}`;
    const drawables = `${ANDROID_RESOURCES}/drawable-${density}`;
    await writePng(
      `${mipmaps}/ic_launcher.png`,
      renderSvg(logo, VIEW_BOXES.logo, 48 * scale),
    );
    await writePng(
      `${mipmaps}/ic_launcher_foreground.png`,
      renderSvg(symbol, VIEW_BOXES.adaptiveIcon, 108 * scale),
    );
    await writePng(
      `${drawables}/notification_icon.png`,
      renderSvg(whiteSymbol, VIEW_BOXES.notificationIcon, 24 * scale),
    );
    await writePng(
      `${drawables}/bootsplash_logo.png`,
      renderSvg(symbol, VIEW_BOXES.androidSplash, 288 * scale),
    );
  }
  // App Store Connect refuses an icon with an alpha channel.
  await writePng(
    `${IOS_IMAGES}/AppIcon.appiconset/icon.png`,
    renderSvg(symbol, VIEW_BOXES.iosIcon, 1024).flatten({
      background: BACKGROUND_COLOR,
    }),
  );
  for (const scale of [1, 2, 3]) {
    await writePng(
      `${IOS_IMAGES}/BootSplashLogo.imageset/logo@${scale}x.png`,
      renderSvg(symbol, VIEW_BOXES.iosSplash, 144 * scale),
    );
  }
}

void generateIcons();
