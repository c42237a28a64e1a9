import type { Sharp } from 'sharp';
import { getLocalExtrema, openImage, toGrayscaleImage, type GrayscaleImage } from './grayscaleImage.js';
import { measureTextLayout } from './textLayout.js';

/** Height in pixels of digits and capitals on a normalized page. */
export const PAGE_GLYPH_HEIGHT = 28;

const MIN_WORKING_PIXELS = 1_000_000;
const MAX_WORKING_PIXELS = 5_000_000;
const MAX_PAGE_PIXELS = 8_000_000;
const MAX_UPSCALE_FACTOR = 4;
const BACKGROUND_TILES_PER_SIDE = 50;

/** Applies the EXIF orientation and scales the image into the working range of pixel counts. */
export async function decodeImage(source: Sharp): Promise<GrayscaleImage> {
  const { width, height } = (await source.metadata()).autoOrient;
  const pixelCount = Math.min(MAX_WORKING_PIXELS, Math.max(MIN_WORKING_PIXELS, width * height));
  const scale = Math.min(MAX_UPSCALE_FACTOR, Math.sqrt(pixelCount / (width * height)));
  return toGrayscaleImage(
    source
      .autoOrient()
      .flatten({ background: 'white' })
      .resize(Math.ceil(width * scale), Math.ceil(height * scale), { fit: 'fill' }),
  );
}

/** Flat-field correction: removes shadows and the colour of the paper and of the surface under it. */
async function correctIllumination(image: GrayscaleImage): Promise<GrayscaleImage> {
  const tileSize = Math.max(12, Math.round(Math.sqrt(image.pixels.length) / BACKGROUND_TILES_PER_SIDE));
  const background = await getLocalExtrema(await toGrayscaleImage(openImage(image).blur(2)), tileSize, 'max');
  // The offset keeps sensor noise in dark regions from being amplified into ink.
  const offset = 30;
  const pixels = new Uint8Array(background.length);
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] = Math.min(255, (265 * ((image.pixels[index] ?? 0) + offset)) / ((background[index] ?? 0) + offset));
  }
  return { ...image, pixels };
}

/** Returns the text region on white, deskewed and scaled to PAGE_GLYPH_HEIGHT, or null if there is no text. */
export async function normalizePage(source: GrayscaleImage): Promise<GrayscaleImage | null> {
  const layout = await measureTextLayout(await correctIllumination(source));
  if (!layout) return null;
  const { image, bounds, glyphHeight, skewDegrees } = layout;
  const deskewed = await toGrayscaleImage(
    openImage(image).extract(bounds).rotate(-skewDegrees, { background: 'white' }),
  );
  const scale = Math.min(PAGE_GLYPH_HEIGHT / glyphHeight, Math.sqrt(MAX_PAGE_PIXELS / deskewed.pixels.length));
  return toGrayscaleImage(openImage(deskewed).resize({ width: Math.ceil(deskewed.width * scale) }));
}
