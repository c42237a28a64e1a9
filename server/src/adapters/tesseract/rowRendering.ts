import { openImage, samplePixel, type GrayscaleImage } from './grayscaleImage.js';
import { PAGE_GLYPH_HEIGHT } from './imagePreprocessing.js';
import type { TextRow, TextRun } from './rowSegmentation.js';

export interface RenderOptions {
  /** Horizontal scale; above 1 it widens condensed typefaces. */
  widthScale: number;
  /** Above 1 it thickens the strokes, below 1 it thins them. */
  gamma: number;
  blurSigma?: number;
}

interface Span {
  start: number;
  end: number;
}

const ROW_MARGIN = 8;
const ASCENT = Math.round(PAGE_GLYPH_HEIGHT * 1.15);
const DESCENT = Math.round(PAGE_GLYPH_HEIGHT * 0.25);
/** Includes punctuation and faint glyphs at the ends of a run. */
const RUN_PADDING = PAGE_GLYPH_HEIGHT;
const MAX_GLYPH_WIDTH = PAGE_GLYPH_HEIGHT * 0.75;

/** Returns the run's padded x range, which ends halfway to a close neighbour so that no glyph appears twice. */
function getRunSpan(run: TextRun, previous?: TextRun, next?: TextRun): Span {
  return {
    start: Math.max(run.left - RUN_PADDING, previous ? (previous.right + run.left) / 2 : -Infinity),
    end: Math.min(run.right + RUN_PADDING, next ? (run.right + next.left) / 2 : Infinity),
  };
}

function renderRun(
  page: GrayscaleImage,
  run: TextRun,
  span: Span,
  { widthScale, gamma }: RenderOptions,
): GrayscaleImage {
  const scaleX = widthScale * Math.min(1, MAX_GLYPH_WIDTH / Math.max(1, run.glyphWidth));
  const scaleY = PAGE_GLYPH_HEIGHT / run.glyphHeight;
  const width = Math.ceil((span.end - span.start) * scaleX);
  const height = ASCENT + DESCENT;
  const darkest = Math.max(0, 255 - run.contrast * 1.1);
  const brightest = 255 - run.contrast * 0.1;
  const pixels = new Uint8Array(width * height);
  for (let x = 0; x < width; x++) {
    const pageX = span.start + x / scaleX;
    const baseline = run.baseline + run.slope * (pageX - (run.left + run.right) / 2);
    for (let y = 0; y < height; y++) {
      const level = (samplePixel(page, pageX, baseline + (y - ASCENT) / scaleY) - darkest) / (brightest - darkest);
      pixels[y * width + x] = 255 * Math.min(1, Math.max(0, level)) ** gamma;
    }
  }
  return { pixels, width, height };
}

/** Returns a PNG of the row's runs side by side, level and at one height and contrast. */
export function renderRow(page: GrayscaleImage, row: TextRow, options: RenderOptions): Promise<Buffer> {
  const images = row.map((run, index) =>
    renderRun(page, run, getRunSpan(run, row[index - 1], row[index + 1]), options),
  );
  const width = images.reduce((sum, image) => sum + image.width, 0);
  const height = ASCENT + DESCENT + ROW_MARGIN * 2;
  const pixels = new Uint8Array(width * height).fill(255);
  let left = 0;
  for (const image of images) {
    for (let y = 0; y < image.height; y++) {
      pixels.set(image.pixels.subarray(y * image.width, (y + 1) * image.width), (y + ROW_MARGIN) * width + left);
    }
    left += image.width;
  }
  return openImage({ pixels, width, height })
    .blur(options.blurSigma ?? false)
    .toColourspace('b-w')
    .png({ compressionLevel: 0 })
    .toBuffer();
}
