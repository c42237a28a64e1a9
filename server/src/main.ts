import { z } from 'zod';

import { createFileStore } from './adapters/createFileStore.js';
import { createSmtpMailer } from './adapters/mailer.js';
import { createOpenAiLanguageModel } from './adapters/openAiLanguageModel.js';
import { createTesseractTextRecognizer } from './adapters/tesseractTextRecognizer.js';
import { createApp } from './app.js';
import { runCommand } from './cli/runCommand.js';
import {
  databaseSettingsSchema,
  fileStoreSettingsSchema,
  hasFileStoreCheck,
  httpSettingsSchema,
  languageModelSettingsSchema,
  mailSettingsSchema,
  readSettings,
} from './config.js';
import type { AppContext } from './context.js';
import { connectDatabase } from './db/database.js';
import { createLogger } from './logger.js';
import { serve } from './serve.js';

const settingsSchema = z
  .object({
    ...databaseSettingsSchema.shape,
    ...httpSettingsSchema.shape,
    ...mailSettingsSchema.shape,
    ...fileStoreSettingsSchema.shape,
    ...languageModelSettingsSchema.shape,
  })
  .check(hasFileStoreCheck);

await runCommand(async () => {
  const settings = readSettings(settingsSchema);
  const logger = createLogger(settings.LOG_LEVEL);
  const context: AppContext = {
    database: connectDatabase(settings.DATABASE_URL, logger),
    fileStore: await createFileStore(settings),
    languageModel: createOpenAiLanguageModel(settings),
    logger,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    settings,
    textRecognizer: createTesseractTextRecognizer(),
  };
  await serve(createApp(context), context);
});
