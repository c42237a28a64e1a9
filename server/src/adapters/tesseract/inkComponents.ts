import { getLocalExtrema, openImage, toGrayscaleImage, type GrayscaleImage } from './grayscaleImage.js';

/** A connected region of ink: usually one glyph, sometimes a fragment or several that touch. */
export interface InkComponent {
  left: number;
  top: number;
  width: number;
  height: number;
  /** 255 minus the darkest pixel. */
  contrast: number;
}

const MIN_INK_CONTRAST = 28;
const INK_THRESHOLD_RATIO = 0.42;
const CONTRAST_TILE_SIZE = 28;

async function createInkMask(image: GrayscaleImage): Promise<Uint8Array> {
  const minima = await getLocalExtrema(image, CONTRAST_TILE_SIZE, 'min');
  const mask = new Uint8Array(minima.length);
  for (let index = 0; index < mask.length; index++) {
    const threshold = Math.max(MIN_INK_CONTRAST, (255 - (minima[index] ?? 0)) * INK_THRESHOLD_RATIO);
    if (255 - (image.pixels[index] ?? 0) > threshold) mask[index] = 1;
  }
  return mask;
}

/** Erases barcode bars, table rules and paper edges, which would absorb every glyph that touches them. */
function eraseVerticalLines(mask: Uint8Array, width: number, minLength: number): void {
  const runLengths = new Uint32Array(width);
  for (let index = 0; index < mask.length + width; index++) {
    const x = index % width;
    const runLength = runLengths[x] ?? 0;
    if (mask[index] === 1) {
      runLengths[x] = runLength + 1;
    } else if (runLength > 0) {
      if (runLength >= minLength) for (let step = 1; step <= runLength; step++) mask[index - step * width] = 0;
      runLengths[x] = 0;
    }
  }
}

/** Returns the components of an image with a white background, ordered by `top`. */
export async function findInkComponents(source: GrayscaleImage, maxStrokeLength: number): Promise<InkComponent[]> {
  // The blur joins the dots of thermal and dot-matrix print.
  const image = await toGrayscaleImage(openImage(source).blur(1));
  const { pixels, width } = image;
  const unvisited = await createInkMask(image);
  eraseVerticalLines(unvisited, width, maxStrokeLength);
  const components: InkComponent[] = [];
  const stack: number[] = [];
  const visitPixel = (index: number): void => {
    if (unvisited[index] !== 1) return;
    unvisited[index] = 0;
    stack.push(index);
  };
  for (let start = unvisited.indexOf(1); start >= 0; start = unvisited.indexOf(1, start)) {
    const top = Math.floor(start / width);
    let [left, right, bottom, darkest] = [width, 0, top, 255];
    visitPixel(start);
    for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
      const x = index % width;
      left = Math.min(left, x);
      right = Math.max(right, x);
      bottom = Math.max(bottom, Math.floor(index / width));
      darkest = Math.min(darkest, pixels[index] ?? 255);
      if (x > 0) visitPixel(index - 1);
      if (x < width - 1) visitPixel(index + 1);
      visitPixel(index - width);
      visitPixel(index + width);
    }
    components.push({ left, top, width: right - left + 1, height: bottom - top + 1, contrast: 255 - darkest });
  }
  return components;
}
