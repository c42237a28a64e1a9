import { openImage, toGrayscaleImage, type GrayscaleImage } from './grayscaleImage.js';
import { findInkComponents, type InkComponent } from './inkComponents.js';
import { getQuantile } from './statistics.js';

export interface BoundingBox {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface TextLayout {
  /** The source, rotated by 90° if its lines are vertical. The other fields refer to this image. */
  image: GrayscaleImage;
  bounds: BoundingBox;
  glyphHeight: number;
  /** Clockwise angle of the text lines. */
  skewDegrees: number;
}

const MIN_GLYPH_HEIGHT = 8;
const MAX_GLYPH_HEIGHT = 140;
const MIN_GLYPH_CONTRAST = 50;
const MIN_GLYPH_COUNT = 5;
const MAX_GLYPH_COUNT = 20_000;
/** Monospaced glyphs also align in columns, so vertical lines need clearly more evidence than horizontal ones. */
const VERTICAL_EVIDENCE_RATIO = 1.5;
const MAX_SKEW_DEGREES = 20;
const SKEW_STEP_DEGREES = 0.25;

function hasGlyphShape({ width, height }: BoundingBox): boolean {
  return height >= MIN_GLYPH_HEIGHT && height <= MAX_GLYPH_HEIGHT && width >= height * 0.2 && width <= height * 4;
}

function areAdjacentGlyphs(first: BoundingBox, second: BoundingBox): boolean {
  return (
    Math.abs(first.height - second.height) <= first.height * 0.25 &&
    Math.abs(first.top - second.top) <= first.height * 0.3 &&
    Math.abs(first.left - second.left) <= first.width + first.height * 0.6
  );
}

/** Keeps components with a similar neighbour on each side, which excludes most of a textured background. */
function findGlyphs(components: InkComponent[]): BoundingBox[] {
  const candidates = components
    .filter((component) => component.contrast >= MIN_GLYPH_CONTRAST && hasGlyphShape(component))
    .sort((first, second) => first.top - second.top)
    .slice(0, MAX_GLYPH_COUNT);
  // The candidates are ordered by `top`, so the glyphs of one line have nearby indices.
  return candidates.filter((glyph, index) => {
    const neighbours = candidates
      .slice(Math.max(0, index - 100), index + 100)
      .filter((other) => areAdjacentGlyphs(glyph, other));
    return neighbours.some(({ left }) => left < glyph.left) && neighbours.some(({ left }) => left > glyph.left);
  });
}

/** Returns the angle at which the glyphs' baselines give the sharpest projection profile. */
function estimateSkew(glyphs: BoundingBox[], glyphHeight: number): number {
  let best = { degrees: 0, score: 0 };
  for (let degrees = -MAX_SKEW_DEGREES; degrees <= MAX_SKEW_DEGREES; degrees += SKEW_STEP_DEGREES) {
    const slope = Math.tan((degrees * Math.PI) / 180);
    const histogram = new Map<number, number>();
    for (const { left, top, height } of glyphs) {
      const bin = Math.round(((top + height - left * slope) * 6) / glyphHeight);
      histogram.set(bin, (histogram.get(bin) ?? 0) + 1);
    }
    let score = 0;
    for (const [bin, count] of histogram) score += count * (count + (histogram.get(bin + 1) ?? 0));
    if (score > best.score) best = { degrees, score };
  }
  return best.degrees;
}

function getPaddedBounds(glyphs: BoundingBox[], glyphHeight: number, image: GrayscaleImage): BoundingBox {
  // Short words have no interior glyph, so a column of amounts may lie at any distance: the width is never cropped.
  const padding = glyphHeight * 10;
  const top = Math.max(0, Math.min(...glyphs.map((glyph) => glyph.top)) - padding);
  const bottom = Math.min(image.height, Math.max(...glyphs.map((glyph) => glyph.top)) + padding);
  return { left: 0, top, width: image.width, height: bottom - top };
}

/** Returns the component's position after its image is rotated clockwise by 90°. */
function rotateComponent({ left, top, width, height, contrast }: InkComponent, imageHeight: number): InkComponent {
  return { left: imageHeight - top - height, top: left, width: height, height: width, contrast };
}

function sumHeights(glyphs: BoundingBox[]): number {
  return glyphs.reduce((sum, { height }) => sum + height, 0);
}

/** Measures dark text on a white background. Returns null if the image has too few glyphs. */
export async function measureTextLayout(source: GrayscaleImage): Promise<TextLayout | null> {
  const components = await findInkComponents(source, MAX_GLYPH_HEIGHT);
  const horizontalGlyphs = findGlyphs(components);
  const verticalGlyphs = findGlyphs(components.map((component) => rotateComponent(component, source.height)));
  const isVertical = sumHeights(verticalGlyphs) > sumHeights(horizontalGlyphs) * VERTICAL_EVIDENCE_RATIO;
  const glyphs = isVertical ? verticalGlyphs : horizontalGlyphs;
  const image = isVertical ? await toGrayscaleImage(openImage(source).rotate(90)) : source;
  if (glyphs.length < MIN_GLYPH_COUNT) return null;
  // The upper quartile approximates the height of digits and capitals.
  const glyphHeight = getQuantile(
    glyphs.map(({ height }) => height),
    0.75,
  );
  return {
    image,
    bounds: getPaddedBounds(glyphs, glyphHeight, image),
    glyphHeight,
    skewDegrees: estimateSkew(glyphs, glyphHeight),
  };
}
