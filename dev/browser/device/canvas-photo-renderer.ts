import type { PhotoRenderer } from '../../fakes/fake-camera';
import type { Bytes } from '../../fakes/fake-files';

const SCENE_URLS = [
  new URL('../../demo/images/png/photo-cracked-sink.png', import.meta.url),
  new URL('../../demo/images/png/photo-floor-before.png', import.meta.url),
  new URL('../../demo/images/png/photo-floor-after.png', import.meta.url),
  new URL('../../demo/images/png/photo-broken-cable.png', import.meta.url),
];

async function createCanvas(
  image: Blob,
): Promise<OffscreenCanvasRenderingContext2D> {
  const bitmap = await createImageBitmap(image);
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('The browser provides no 2d canvas context');
  }
  context.drawImage(bitmap, 0, 0);
  return context;
}

async function encodeJpeg(canvas: OffscreenCanvas): Promise<Bytes> {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
  return new Uint8Array(await blob.arrayBuffer());
}

/** Takes the demo company's drawn scenes in turn, and draws the stamp into the pixels. */
export const canvasPhotoRenderer: PhotoRenderer = {
  async renderPhoto(photoIndex) {
    const response = await fetch(
      String(SCENE_URLS[photoIndex % SCENE_URLS.length]),
    );
    const { canvas } = await createCanvas(await response.blob());
    return encodeJpeg(canvas);
  },

  async renderStamp(photo, text) {
    const context = await createCanvas(new Blob([photo]));
    const { width, height } = context.canvas;
    const fontSize = Math.round(width / 28);
    const padding = fontSize / 2;
    context.font = `${fontSize}px NotoSans-Medium`;
    const boxWidth = context.measureText(text).width + 2 * padding;
    const boxHeight = fontSize + padding;
    const left = width - padding - boxWidth;
    const top = height - padding - boxHeight;
    context.fillStyle = '#000a';
    context.fillRect(left, top, boxWidth, boxHeight);
    context.fillStyle = '#fff';
    context.textBaseline = 'middle';
    context.fillText(text, left + padding, top + boxHeight / 2);
    return encodeJpeg(context.canvas);
  },
};
