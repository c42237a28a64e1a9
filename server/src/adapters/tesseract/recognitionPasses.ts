import Tesseract from 'tesseract.js';
import type { RecognitionDocument, RecognizedText } from '../textRecognizer.js';
import { decodeDocument } from './documentDecoding.js';
import { openImage, toGrayscaleImage, type GrayscaleImage } from './grayscaleImage.js';
import { normalizePage } from './imagePreprocessing.js';
import { renderRow, type RenderOptions } from './rowRendering.js';
import { segmentRows, type TextRow } from './rowSegmentation.js';
import type { TesseractLanguage } from './tesseractEngine.js';

export type EngineProvider = (language: TesseractLanguage) => Promise<Tesseract.Worker>;

interface RowPass extends RenderOptions {
  language: TesseractLanguage;
}

interface PagePass {
  language: TesseractLanguage;
  widthScale: number;
  heightScale: number;
  blurSigma?: number;
}

interface RecognizedRow {
  row: TextRow;
  text: string;
  confidence: number;
}

interface RecognizedPage {
  page: GrayscaleImage;
  rows: RecognizedRow[];
  /** The second pass over the relevant rows. */
  relevantRows: RecognizedRow[];
}

const { SINGLE_LINE, SINGLE_BLOCK } = Tesseract.PSM;

// Every model reads Latin letters and digits. Varying the model as well as the image decorrelates the errors.
const FIRST_PASS: RowPass = { language: 'eng', widthScale: 1.2, gamma: 1 };
const SECOND_PASS: RowPass = { language: 'deu', widthScale: 1.1, gamma: 1.4, blurSigma: 1 };
const FURTHER_PASSES: (RowPass | PagePass)[] = [
  { language: 'eng', widthScale: 0.95, heightScale: 0.8 },
  { language: 'deu', widthScale: 1.1, heightScale: 1, blurSigma: 0.9 },
  { language: 'fra', widthScale: 1.5, gamma: 0.75 },
];

/** Later passes skip the rows that the first pass read as prose. */
const RELEVANT_ROW = /\d|^$|tot|sum|dat|fecha/i;
const UPRIGHT_CONFIDENCE = 60;

async function prepareEngine(
  getEngine: EngineProvider,
  language: TesseractLanguage,
  mode: Tesseract.PSM,
): Promise<Tesseract.Worker> {
  const engine = await getEngine(language);
  // The page is dark on light, so Tesseract's retry of each uncertain line in negative only costs time.
  await engine.setParameters({ tessedit_pageseg_mode: mode, tessedit_do_invert: '0' });
  return engine;
}

/** The engine's thread takes jobs in turn. Queueing all rows at once keeps it from idling between them. */
async function createRowRecognizer(
  page: GrayscaleImage,
  pass: RowPass,
  getEngine: EngineProvider,
): Promise<(row: TextRow) => Promise<RecognizedRow>> {
  const engine = await prepareEngine(getEngine, pass.language, SINGLE_LINE);
  return async (row) => {
    const { data } = await engine.recognize(await renderRow(page, row, pass));
    return { row, text: data.text.trim(), confidence: data.confidence };
  };
}

/** Leaves the layout analysis to Tesseract, which finds rows that touch a barcode, a stamp or a fold. */
async function recognizeWholePage(page: GrayscaleImage, pass: PagePass, getEngine: EngineProvider): Promise<string> {
  const engine = await prepareEngine(getEngine, pass.language, SINGLE_BLOCK);
  const image = await openImage(page)
    .resize(Math.ceil(page.width * pass.widthScale), Math.ceil(page.height * pass.heightScale), { fit: 'fill' })
    .blur(pass.blurSigma ?? false)
    .toColourspace('b-w')
    .png({ compressionLevel: 0 })
    .toBuffer();
  return (await engine.recognize(image)).data.text;
}

function getMeanConfidence(rows: RecognizedRow[]): number {
  const characterCount = rows.reduce((sum, { text }) => sum + text.length, 0);
  return rows.reduce((sum, { text, confidence }) => sum + text.length * confidence, 0) / Math.max(1, characterCount);
}

/** One pass is rarely conclusive, so the second follows the first row by row, on the thread of another engine. */
async function recognizePageTwice(page: GrayscaleImage, getEngine: EngineProvider): Promise<RecognizedPage> {
  const [recognizeFirst, recognizeSecond] = await Promise.all([
    createRowRecognizer(page, FIRST_PASS, getEngine),
    createRowRecognizer(page, SECOND_PASS, getEngine),
  ]);
  const results = await Promise.all(
    (await segmentRows(page)).map(async (row) => {
      const first = await recognizeFirst(row);
      return { first, second: RELEVANT_ROW.test(first.text) ? await recognizeSecond(row) : null };
    }),
  );
  return { page, rows: results.map(({ first }) => first), relevantRows: results.flatMap(({ second }) => second ?? []) };
}

/** The layout cannot tell upright from upside down, so a page of low confidence is also read rotated by 180°. */
async function recognizeUprightPage(page: GrayscaleImage, getEngine: EngineProvider): Promise<RecognizedPage> {
  const original = await recognizePageTwice(page, getEngine);
  if (getMeanConfidence(original.rows) >= UPRIGHT_CONFIDENCE) return original;
  const rotated = await recognizePageTwice(await toGrayscaleImage(openImage(page).rotate(180)), getEngine);
  return getMeanConfidence(rotated.rows) > getMeanConfidence(original.rows) ? rotated : original;
}

function joinRows(rows: RecognizedRow[]): string {
  return rows.map(({ text }) => text).join('\n');
}

export async function* generatePasses(
  document: RecognitionDocument,
  getEngine: EngineProvider,
): AsyncGenerator<RecognizedText, void> {
  const decoded = await decodeDocument(document);
  if ('text' in decoded) {
    yield { text: decoded.text, isExact: true };
    return;
  }
  const normalizedPage = await normalizePage(decoded.image);
  if (!normalizedPage) return;
  const { page, rows, relevantRows } = await recognizeUprightPage(normalizedPage, getEngine);
  yield { text: joinRows(rows), isExact: false };
  yield { text: joinRows(relevantRows), isExact: false };

  for (const pass of FURTHER_PASSES) {
    if ('heightScale' in pass) {
      yield { text: await recognizeWholePage(page, pass, getEngine), isExact: false };
    } else {
      const recognizeRow = await createRowRecognizer(page, pass, getEngine);
      yield { text: joinRows(await Promise.all(relevantRows.map(({ row }) => recognizeRow(row)))), isExact: false };
    }
  }
}
