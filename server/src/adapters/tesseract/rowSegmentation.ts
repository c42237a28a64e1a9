// Tesseract's own layout analysis drops rows in a larger typeface, as totals are, and splits rows on curled paper.
import type { GrayscaleImage } from './grayscaleImage.js';
import { PAGE_GLYPH_HEIGHT } from './imagePreprocessing.js';
import { findInkComponents, type InkComponent } from './inkComponents.js';
import { getMedian, getQuantile } from './statistics.js';

/** Adjacent glyphs of one size on one straight baseline, such as a label or an amount. */
export interface TextRun {
  left: number;
  right: number;
  /** The baseline's y at the run's horizontal centre. */
  baseline: number;
  slope: number;
  glyphHeight: number;
  glyphWidth: number;
  contrast: number;
}

export type TextRow = TextRun[];

interface Link<Item> {
  from: Item;
  to: Item;
  cost: number;
}

const MAX_GLYPH_COUNT = 8000;
const MAX_GLYPH_HEIGHT = PAGE_GLYPH_HEIGHT * 3;
const FRAGMENT_SEARCH_COUNT = 200;
const MAX_RUN_COUNT = 800;
const MIN_FITTED_RUN_WIDTH = PAGE_GLYPH_HEIGHT * 4;

/** Accepts the cheapest links first, with at most one successor and one predecessor per item. */
function buildChains<Item>(items: Item[], getCost: (from: Item, to: Item) => number | null): Item[][] {
  const links: Link<Item>[] = [];
  for (const from of items) {
    for (const to of items) {
      const cost = getCost(from, to);
      if (cost !== null) links.push({ from, to, cost });
    }
  }
  const successors = new Map<Item, Item>();
  const linkedItems = new Set<Item>();
  for (const { from, to } of links.sort((first, second) => first.cost - second.cost)) {
    if (successors.has(from) || linkedItems.has(to)) continue;
    successors.set(from, to);
    linkedItems.add(to);
  }
  return items
    .filter((item) => !linkedItems.has(item))
    .map((head) => {
      const chain: Item[] = [];
      for (let item: Item | undefined = head; item; item = successors.get(item)) chain.push(item);
      return chain;
    });
}

function areFragmentsOfOneGlyph(upper: InkComponent, lower: InkComponent): boolean {
  const overlap = Math.min(upper.left + upper.width, lower.left + lower.width) - Math.max(upper.left, lower.left);
  return (
    overlap > 0 &&
    Math.max(upper.height, lower.height) >= PAGE_GLYPH_HEIGHT * 0.3 &&
    Math.max(upper.width, lower.width) <= PAGE_GLYPH_HEIGHT &&
    lower.top - upper.top - upper.height <= PAGE_GLYPH_HEIGHT * 0.2 &&
    lower.top + lower.height - upper.top <= PAGE_GLYPH_HEIGHT * 1.2
  );
}

/** Joins the stacked parts of glyphs that faded print has broken. `components` is ordered by `top`. */
function mergeFragments(components: InkComponent[]): InkComponent[] {
  const merged: InkComponent[] = [];
  for (const lower of components) {
    const upper = merged.slice(-FRAGMENT_SEARCH_COUNT).find((other) => areFragmentsOfOneGlyph(other, lower));
    if (!upper) {
      merged.push({ ...lower });
      continue;
    }
    const right = Math.max(upper.left + upper.width, lower.left + lower.width);
    upper.left = Math.min(upper.left, lower.left);
    upper.width = right - upper.left;
    upper.height = Math.max(upper.height, lower.top + lower.height - upper.top);
    upper.contrast = Math.max(upper.contrast, lower.contrast);
  }
  return merged;
}

function selectGlyphs(components: InkComponent[]): InkComponent[] {
  const candidates = components.filter(
    ({ width, height }) => height >= PAGE_GLYPH_HEIGHT * 0.45 && height <= MAX_GLYPH_HEIGHT && width <= height * 12,
  );
  const inkContrast = getQuantile(
    candidates.map(({ contrast }) => contrast),
    0.75,
  );
  return candidates.filter(({ contrast }) => contrast >= inkContrast * 0.35).slice(0, MAX_GLYPH_COUNT);
}

function getGlyphLinkCost(from: InkComponent, to: InkComponent): number | null {
  if (to.left <= from.left) return null;
  const overlap = Math.min(from.top + from.height, to.top + to.height) - Math.max(from.top, to.top);
  const height = Math.max(from.height, to.height);
  const gap = to.left - from.left - from.width;
  if (overlap < height * 0.4 || gap > Math.max(height, PAGE_GLYPH_HEIGHT) * 1.6) return null;
  return Math.max(0, gap) + (height - overlap) * 0.5;
}

/** Theil-Sen estimate over the glyphs' bottom edges, which ignores descenders. */
function fitSlope(glyphs: InkComponent[]): number {
  const slopes = glyphs.flatMap((first, index) =>
    glyphs
      .slice(index + 1, index + 40)
      .map((second) => ({
        run: second.left + second.width / 2 - first.left - first.width / 2,
        rise: second.top + second.height - first.top - first.height,
      }))
      .filter(({ run }) => run > PAGE_GLYPH_HEIGHT * 2)
      .map(({ run, rise }) => rise / run),
  );
  return getMedian(slopes);
}

function createRun(glyphs: InkComponent[]): TextRun {
  const left = Math.min(...glyphs.map((glyph) => glyph.left));
  const right = Math.max(...glyphs.map((glyph) => glyph.left + glyph.width));
  const slope = right - left >= MIN_FITTED_RUN_WIDTH ? fitSlope(glyphs) : 0;
  const getLevelTop = (glyph: InkComponent): number =>
    glyph.top - slope * (glyph.left + glyph.width / 2 - (left + right) / 2);
  const baseline = getMedian(glyphs.map((glyph) => getLevelTop(glyph) + glyph.height));
  return {
    left,
    right,
    baseline,
    slope,
    glyphHeight: Math.max(PAGE_GLYPH_HEIGHT * 0.7, baseline - getQuantile(glyphs.map(getLevelTop), 0.2)),
    glyphWidth: getMedian(glyphs.filter(({ width, height }) => width < height * 1.5).map(({ width }) => width)),
    contrast: getQuantile(
      glyphs.map(({ contrast }) => contrast),
      0.7,
    ),
  };
}

/** Perspective and curl change the slope across the page, so nearby long runs give the local one. */
function estimateLocalSlope(target: TextRun, runs: TextRun[]): number {
  let [weightedSum, weightSum] = [0, 0];
  for (const { left, right, baseline, slope } of runs) {
    if (right - left < MIN_FITTED_RUN_WIDTH) continue;
    const distance = Math.hypot((left + right - target.left - target.right) / 6, baseline - target.baseline);
    const weight = (right - left) ** 2 / (1 + (distance / (PAGE_GLYPH_HEIGHT * 4)) ** 2) ** 2;
    weightedSum += weight * slope;
    weightSum += weight;
  }
  return weightSum > 0 ? weightedSum / weightSum : 0;
}

function groupRuns(runs: TextRun[]): TextRow[] {
  const localSlopes = new Map(runs.map((run) => [run, estimateLocalSlope(run, runs)]));
  return buildChains(runs, (from, to) => {
    if (to.left <= from.left || to.right <= from.right) return null;
    const slope = ((localSlopes.get(from) ?? 0) + (localSlopes.get(to) ?? 0)) / 2;
    const distance = (to.left + to.right - from.left - from.right) / 2;
    const offset = Math.abs(to.baseline - from.baseline - slope * distance);
    const gap = Math.max(0, to.left - from.right);
    if (offset > Math.max(from.glyphHeight, to.glyphHeight) * 0.6 + gap * 0.01) return null;
    return offset + gap * 0.08;
  });
}

/** Returns the printed rows of a normalized page from top to bottom, each with its runs from left to right. */
export async function segmentRows(page: GrayscaleImage): Promise<TextRow[]> {
  const components = await findInkComponents(page, MAX_GLYPH_HEIGHT);
  const runs = buildChains(selectGlyphs(mergeFragments(components)), getGlyphLinkCost)
    .map(createRun)
    .filter(({ left, right }) => right - left >= PAGE_GLYPH_HEIGHT * 1.2)
    .slice(0, MAX_RUN_COUNT);
  const getRowY = (row: TextRow): number => getMedian(row.map(({ baseline }) => baseline));
  return groupRuns(runs).sort((first, second) => getRowY(first) - getRowY(second));
}
