import sharp, { type Sharp } from 'sharp';
import { extractImages, getDocumentProxy } from 'unpdf';

type PdfDocument = Awaited<ReturnType<typeof getDocumentProxy>>;

/** The fields of pdf.js's TextItem in use; unpdf's own declarations do not resolve under NodeNext. */
interface PdfTextItem {
  str: string;
  transform: number[];
  width: number;
  height: number;
}

export interface PdfContent {
  text: string;
  /** The first page's largest image, if the text layer is too short to be the document's content. */
  scannedPage: Sharp | null;
}

const MAX_EMBEDDED_IMAGE_PIXELS = 50_000_000;
const LEADING_PAGE_COUNT = 8;
const TRAILING_PAGE_COUNT = 2;
const MAX_LINE_COUNT = 600;
const MAX_LINE_LENGTH = 250;
const MIN_TEXT_LAYER_LENGTH = 60;

/** Orders the text by position, since a PDF may draw a table's labels and its amounts column by column. */
async function readPageText(pdf: PdfDocument, pageNumber: number): Promise<string> {
  const page = await pdf.getPage(pageNumber);
  const viewport = page.getViewport({ scale: 1 });
  const items: PdfTextItem[] = (await page.getTextContent()).items;
  const runs = items
    .filter(({ str }) => str.trim() !== '')
    .map(({ str, transform, width, height }) => {
      const [x = 0, y = 0]: number[] = viewport.convertToViewportPoint(transform[4], transform[5]);
      return { text: str, x, y, width, height };
    })
    .sort((first, second) => first.y - second.y);

  const rows: (typeof runs)[] = [];
  for (const run of runs) {
    const row = rows.at(-1);
    if (row?.[0] && run.y - row[0].y <= run.height / 2) row.push(run);
    else rows.push([run]);
  }
  return rows
    .map((row) =>
      row
        .sort((first, second) => first.x - second.x)
        .map((run, index) => {
          const previous = row[index - 1];
          const gap = previous ? run.x - previous.x - previous.width : 0;
          // Two spaces separate columns, so that they differ from a space between groups of digits.
          if (gap > run.height) return `  ${run.text}`;
          return gap > run.height * 0.15 ? ` ${run.text}` : run.text;
        })
        .join(''),
    )
    .join('\n');
}

async function findScannedPage(pdf: PdfDocument): Promise<Sharp | null> {
  const images = await extractImages(pdf, 1);
  const [largest] = images.sort((first, second) => second.data.length - first.data.length);
  if (!largest) return null;
  const { data, width, height, channels } = largest;
  return sharp(data, { raw: { width, height, channels } });
}

/** Bounds the work of the rules, which run on the server's event loop. Dates stand early and totals late. */
function truncateText(text: string): string {
  return text
    .split('\n')
    .filter((_, index, lines) => index < MAX_LINE_COUNT / 2 || index >= lines.length - MAX_LINE_COUNT / 2)
    .map((line) => line.slice(0, MAX_LINE_LENGTH))
    .join('\n');
}

export async function readPdfContent(content: Uint8Array): Promise<PdfContent> {
  const pdf = await getDocumentProxy(new Uint8Array(content), {
    maxImageSize: MAX_EMBEDDED_IMAGE_PIXELS,
    verbosity: 0,
  });
  try {
    const pageNumbers = Array.from({ length: pdf.numPages }, (_, index) => index + 1).filter(
      (pageNumber) => pageNumber <= LEADING_PAGE_COUNT || pageNumber > pdf.numPages - TRAILING_PAGE_COUNT,
    );
    const text = (await Promise.all(pageNumbers.map((pageNumber) => readPageText(pdf, pageNumber)))).join('\n');
    return {
      text: truncateText(text),
      scannedPage: text.length < MIN_TEXT_LAYER_LENGTH ? await findScannedPage(pdf) : null,
    };
  } finally {
    await pdf.destroy();
  }
}
