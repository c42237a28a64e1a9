import sharp, { type Sharp } from 'sharp';

export interface GrayscaleImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export function openImage({ pixels, width, height }: GrayscaleImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

export async function toGrayscaleImage(pipeline: Sharp): Promise<GrayscaleImage> {
  const { data, info } = await pipeline.grayscale().raw().toBuffer({ resolveWithObject: true });
  return { pixels: new Uint8Array(data), width: info.width, height: info.height };
}

/** Returns the brightest or darkest value of each tile, interpolated to the size of the image. */
export async function getLocalExtrema(
  image: GrayscaleImage,
  tileSize: number,
  extremum: 'max' | 'min',
): Promise<Uint8Array> {
  const width = Math.ceil(image.width / tileSize);
  const height = Math.ceil(image.height / tileSize);
  const pixels = new Uint8Array(width * height).fill(extremum === 'max' ? 0 : 255);
  for (let y = 0; y < image.height; y++) {
    const rowOffset = Math.floor(y / tileSize) * width;
    for (let x = 0; x < image.width; x++) {
      const tileIndex = rowOffset + Math.floor(x / tileSize);
      const value = image.pixels[y * image.width + x] ?? 0;
      if (value > (pixels[tileIndex] ?? 0) === (extremum === 'max')) pixels[tileIndex] = value;
    }
  }
  const tiles = openImage({ pixels, width, height });
  return (await toGrayscaleImage(tiles.resize(image.width, image.height, { fit: 'fill', kernel: 'linear' }))).pixels;
}

/** Bilinear interpolation; the image is white outside its bounds. */
export function samplePixel({ pixels, width, height }: GrayscaleImage, x: number, y: number): number {
  if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) return 255;
  const index = Math.floor(y) * width + Math.floor(x);
  const [right, down] = [x % 1, y % 1];
  const upper = (pixels[index] ?? 0) * (1 - right) + (pixels[index + 1] ?? 0) * right;
  const lower = (pixels[index + width] ?? 0) * (1 - right) + (pixels[index + width + 1] ?? 0) * right;
  return upper * (1 - down) + lower * down;
}
