// Usage: npm run evaluate-receipts -- <directory>
// The directory holds the images and labels.json: [{ "file", "amount", "date", "locale" }], with null for no value.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { getMedian } from '../src/adapters/tesseract/statistics.js';
import { createTesseractEngine } from '../src/adapters/tesseract/tesseractEngine.js';
import { createTesseractTextRecognizer } from '../src/adapters/tesseractTextRecognizer.js';
import { recognizeReceipt } from '../src/modules/ocr/recognizeReceipt.js';

const labelsSchema = z.array(
  z.object({ file: z.string(), amount: z.number().nullable(), date: z.string().nullable(), locale: z.string() }),
);

function classifyOutcome(actual: unknown, expected: unknown): 'right' | 'wrong' | 'empty' {
  if ((actual ?? null) === expected) return 'right';
  return actual === undefined ? 'empty' : 'wrong';
}

async function measureDuration<Result>(operation: () => Promise<Result>): Promise<[Result, number]> {
  const startTime = performance.now();
  return [await operation(), performance.now() - startTime];
}

async function evaluateDirectory(directory: string): Promise<void> {
  const labels = labelsSchema.parse(JSON.parse(await readFile(path.join(directory, 'labels.json'), 'utf8')));
  const textRecognizer = createTesseractTextRecognizer({ workerCount: 1 });
  const plainEngine = await createTesseractEngine('eng');
  const counts = { amount: { right: 0, wrong: 0, empty: 0 }, date: { right: 0, wrong: 0, empty: 0 } };
  const durations: number[] = [];
  const plainDurations: number[] = [];
  try {
    for (const label of labels) {
      const filePath = path.join(directory, label.file);
      const [fields, duration] = await measureDuration(() =>
        recognizeReceipt(textRecognizer, {
          document: { path: filePath, format: 'image' },
          locale: label.locale,
          now: new Date(),
        }),
      );
      const [, plainDuration] = await measureDuration(() => plainEngine.recognize(filePath));
      durations.push(duration);
      plainDurations.push(plainDuration);
      for (const field of ['amount', 'date'] as const) {
        const outcome = classifyOutcome(fields[field], label[field]);
        counts[field][outcome]++;
        if (outcome !== 'right') {
          console.log(`${label.file}: ${field} is ${fields[field] ?? 'empty'}, expected ${label[field] ?? 'none'}`);
        }
      }
    }
  } finally {
    await Promise.all([textRecognizer.close(), plainEngine.terminate()]);
  }
  const [median, plainMedian] = [getMedian(durations), getMedian(plainDurations)];
  console.table(counts);
  console.log(
    `Median of ${labels.length} receipts: ${median.toFixed(0)} ms; one plain Tesseract pass: ` +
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
