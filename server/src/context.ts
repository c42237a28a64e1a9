import type { Logger } from 'pino';

import type { FileStore } from './adapters/fileStore.js';
import type { LanguageModel } from './adapters/languageModel.js';
import type { Mailer } from './adapters/mailer.js';
import type { TextRecognizer } from './adapters/textRecognizer.js';
import type { HttpSettings } from './config.js';
import type { Database } from './db/database.js';

/** The dependencies that an entry point builds and every handler receives. */
export interface AppContext {
  database: Database;
  fileStore: FileStore;
  /** Null when LLM_BASE_URL is not set. */
  languageModel: LanguageModel | null;
  logger: Logger;
  mailer: Mailer;
  settings: HttpSettings;
  textRecognizer: TextRecognizer;
}

/** The part of the context that operator commands build too. */
export type StorageContext = Pick<AppContext, 'database' | 'fileStore' | 'logger'>;

export async function closeContext(context: AppContext): Promise<void> {
  await context.textRecognizer.close();
  await context.database.$client.end();
}
