// Entry point of a worker process. An unexpected error ends the process, and the pool starts another.
import sharp from 'sharp';
import type Tesseract from 'tesseract.js';
import { RecognitionError, type RecognizedText } from '../textRecognizer.js';
import { generatePasses } from './recognitionPasses.js';
import { createTesseractEngine, type TesseractLanguage } from './tesseractEngine.js';
import type { WorkerRequest, WorkerResponse } from './workerMessages.js';

const engines = new Map<TesseractLanguage, Tesseract.Worker>();
let passes: AsyncGenerator<RecognizedText, void> | null = null;

async function getEngine(language: TesseractLanguage): Promise<Tesseract.Worker> {
  const engine = engines.get(language) ?? (await createTesseractEngine(language));
  engines.set(language, engine);
  return engine;
}

async function runNextPass(): Promise<WorkerResponse> {
  try {
    const pass = (await passes?.next())?.value;
    return pass ? { type: 'pass', pass } : { type: 'exhausted' };
  } catch (error) {
    if (!(error instanceof RecognitionError)) throw error;
    return { type: 'rejected', code: error.code, message: error.message };
  }
}

async function handleRequest(request: WorkerRequest): Promise<void> {
  if (request.type === 'end') {
    passes = null;
    return;
  }
  if (request.type === 'start') passes = generatePasses(request.document, getEngine);
  process.send?.(await runNextPass());
}

sharp.concurrency(1);
sharp.cache(false);
process.on('message', handleRequest);
process.on('disconnect', () => process.exit());
