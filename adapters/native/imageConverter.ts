import { ImageManipulator, type ImageResult, SaveFormat } from 'expo-image-manipulator';

import type { ImageConverter } from '../imageConverter';

const JPEG_QUALITY = 0.85;

/** Decoding applies the EXIF orientation, and encoding the bare pixels discards all metadata, location included. */
async function encodeJpeg(uri: string, maxPixelCount: number, base64: boolean): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  try {
    let image = await context.renderAsync();
    // A limit on area, not on the longer edge, keeps the text of a long till receipt legible.
    const scale = Math.sqrt(maxPixelCount / (image.width * image.height));
    if (scale < 1) {
      context.resize({ width: Math.floor(image.width * scale) });
      image.release();
      image = await context.renderAsync();
    }
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64 });
    image.release();
    return result;
  } finally {
    context.release();
  }
}

export const nativeImageConverter: ImageConverter = {
  async convertToJpeg(uri, maxPixelCount) {
    return (await encodeJpeg(uri, maxPixelCount, false)).uri;
  },

  async convertToDataUri(uri, maxPixelCount) {
    return `data:image/jpeg;base64,${(await encodeJpeg(uri, maxPixelCount, true)).base64}`;
  },
};
