import { createRequire } from 'node:module';
import path from 'node:path';
import Tesseract from 'tesseract.js';

export type TesseractLanguage = 'eng' | 'deu' | 'fra';

/** Starts an engine on the installed language package. It neither downloads nor caches a file. */
export async function createTesseractEngine(language: TesseractLanguage): Promise<Tesseract.Worker> {
  const manifestPath = createRequire(import.meta.url).resolve(`@tesseract.js-data/${language}/package.json`);
  const engine = await Tesseract.createWorker(language, Tesseract.OEM.LSTM_ONLY, {
    langPath: path.join(path.dirname(manifestPath), '4.0.0_best_int'),
    cacheMethod: 'none',
  });
  await engine.setParameters({
    tessedit_pageseg_mode: Tesseract.PSM.SINGLE_BLOCK,
    user_defined_dpi: '300',
    debug_file: '/dev/null',
  });
  return engine;
}
