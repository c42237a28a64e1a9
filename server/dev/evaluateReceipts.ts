// Usage: npm run evaluate-receipts -- <directory>
// The directory holds the images and labels.json: [{ "file", "amount", "date", "locale" }], with null for no value.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { getMedian } from '../src/adapters/tesseract/statistics.js';
import { createTesseractEngine } from '../src/adapters/tesseract/tesseractEngine.js';
import { createTesseractTextRecognizer } from '../src/adapters/tesseractTextRecognizer.js';
import { recognizeReceipt, type ReceiptFields } from '../src/modules/ocr/recognizeReceipt.js';

const CONCURRENCY = 2;

const labelsSchema = z.array(
  z.object({ file: z.string(), amount: z.number().nullable(), date: z.string().nullable(), locale: z.string() }),
);

type Label = z.infer<typeof labelsSchema>[number];

interface Evaluation {
  label: Label;
  fields: ReceiptFields;
  duration: number;
  plainDuration: number;
}

function classifyOutcome(actual: unknown, expected: unknown): 'right' | 'wrong' | 'empty' {
  if ((actual ?? null) === expected) return 'right';
  return actual === undefined ? 'empty' : 'wrong';
}

async function measureDuration<Result>(operation: () => Promise<Result>): Promise<[Result, number]> {
  const startTime = performance.now();
  return [await operation(), performance.now() - startTime];
}

/** Takes labels from the shared `queue` until it is empty, timing both pipelines on each receipt in turn. */
async function evaluateQueue(directory: string, queue: Label[]): Promise<Evaluation[]> {
  const textRecognizer = createTesseractTextRecognizer({ workerCount: 1, timeoutMs: 600_000 });
  const plainEngine = await createTesseractEngine('eng');
  const evaluations: Evaluation[] = [];
  try {
    for (let label = queue.shift(); label; label = queue.shift()) {
      const document = { path: path.join(directory, label.file), format: 'image' } as const;
      const request = { document, locale: label.locale, now: new Date() };
      const [fields, duration] = await measureDuration(() => recognizeReceipt(textRecognizer, request));
      const [, plainDuration] = await measureDuration(() => plainEngine.recognize(document.path));
      evaluations.push({ label, fields, duration, plainDuration });
      console.log(
        `${label.file}: amount ${fields.amount ?? '-'} (${classifyOutcome(fields.amount, label.amount)}), ` +
          `date ${fields.date ?? '-'} (${classifyOutcome(fields.date, label.date)}), ` +
          `${duration.toFixed(0)} ms, plain ${plainDuration.toFixed(0)} ms`,
      );
    }
  } finally {
    await Promise.all([textRecognizer.close(), plainEngine.terminate()]);
  }
  return evaluations;
}

async function evaluateDirectory(directory: string): Promise<void> {
  const queue = labelsSchema.parse(JSON.parse(await readFile(path.join(directory, 'labels.json'), 'utf8')));
  const evaluations = (
    await Promise.all(Array.from({ length: CONCURRENCY }, () => evaluateQueue(directory, queue)))
  ).flat();
  const counts = { amount: { right: 0, wrong: 0, empty: 0 }, date: { right: 0, wrong: 0, empty: 0 } };
  for (const { fields, label } of evaluations) {
    counts.amount[classifyOutcome(fields.amount, label.amount)]++;
    counts.date[classifyOutcome(fields.date, label.date)]++;
  }
  const median = getMedian(evaluations.map(({ duration }) => duration));
  const plainMedian = getMedian(evaluations.map(({ plainDuration }) => plainDuration));
  console.table(counts);
  console.log(
    `Median of ${evaluations.length} receipts: ${median.toFixed(0)} ms; one plain Tesseract pass: ` +
      `${plainMedian.toFixed(0)} ms; ratio: ${(median / plainMedian).toFixed(2)}`,
  );
}

const directoryArgument = process.argv[2];
if (directoryArgument) {
  // npm runs scripts in the package's directory and passes the caller's as INIT_CWD.
  await evaluateDirectory(path.resolve(process.env.INIT_CWD ?? '.', directoryArgument));
} else {
  console.error('Usage: npm run evaluate-receipts -- <directory with images and labels.json>');
  process.exitCode = 1;
}
