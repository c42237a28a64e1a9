import { fileURLToPath } from 'node:url';

import cors from 'cors';
import express from 'express';
import { z } from 'zod';

import { createFileStore } from '../src/adapters/createFileStore.js';
import { createSmtpMailer } from '../src/adapters/mailer.js';
import { createOpenAiLanguageModel } from '../src/adapters/openAiLanguageModel.js';
import { createTesseractTextRecognizer } from '../src/adapters/tesseractTextRecognizer.js';
import { createApp } from '../src/app.js';
import { runCommand } from '../src/cli/runCommand.js';
import {
  databaseSettingsSchema,
  fileStoreSettingsSchema,
  httpSettingsSchema,
  languageModelSettingsSchema,
  mailSettingsSchema,
  readSettings,
} from '../src/config.js';
import type { AppContext } from '../src/context.js';
import { connectDatabase } from '../src/db/database.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { createLogger } from '../src/logger.js';
import { importTowns } from '../src/modules/geocode/importTowns.js';
import { importAddresses } from '../src/modules/geocode/importAddresses.js';
import { serve } from '../src/serve.js';
import { consoleMailer } from './consoleMailer.js';
import { fakeLanguageModel } from './fakeLanguageModel.js';
import { DEFAULT_DATABASE_URL, ensureDatabase } from './postgres.js';
import { SAMPLE_ADDRESSES } from './sampleAddresses.js';
import { seedDatabase } from './seedDatabase.js';

const DEFAULT_FILE_STORE_DIRECTORY = fileURLToPath(new URL('../.data/files', import.meta.url));
const PREVIEW_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

const settingsSchema = z.object({
  ...httpSettingsSchema.shape,
  ...fileStoreSettingsSchema.shape,
  ...languageModelSettingsSchema.shape,
  DATABASE_URL: databaseSettingsSchema.shape.DATABASE_URL.default(DEFAULT_DATABASE_URL),
  SMTP_URL: mailSettingsSchema.shape.SMTP_URL.optional(),
  MAIL_FROM: z.string().default('Lintel <lintel@example.com>'),
  LOG_LEVEL: httpSettingsSchema.shape.LOG_LEVEL.unwrap().default('warn'),
  // Every end-to-end test signs in from the same address.
  SIGN_IN_CODES_PER_IP_HOUR: httpSettingsSchema.shape.SIGN_IN_CODES_PER_IP_HOUR.unwrap().default(100_000),
});

await runCommand(async () => {
  const settings = readSettings(settingsSchema);
  if (!settings.S3_BUCKET) settings.FILE_STORE_DIRECTORY ??= DEFAULT_FILE_STORE_DIRECTORY;
  const logger = createLogger(settings.LOG_LEVEL);

  await ensureDatabase(settings.DATABASE_URL);
  const database = connectDatabase(settings.DATABASE_URL, logger);
  await migrateDatabase(database);
  await importTowns(database);
  await importAddresses(database, SAMPLE_ADDRESSES, 'GB');
  await seedDatabase(database);

  const context: AppContext = {
    database,
    fileStore: await createFileStore(settings),
    languageModel: createOpenAiLanguageModel(settings) ?? fakeLanguageModel,
    logger,
    mailer: settings.SMTP_URL ? createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM) : consoleMailer,
    settings,
    textRecognizer: createTesseractTextRecognizer(),
  };
  const app = express()
    .disable('x-powered-by')
    .use(cors({ origin: PREVIEW_ORIGIN, exposedHeaders: ['Retry-After', 'Content-Disposition'], maxAge: 600 }))
    .use(createApp(context));
  const port = await serve(app, context);
  console.log(`Lintel server listening on http://localhost:${port}`);
  if (!settings.SMTP_URL) console.log('Sign-in codes are printed here. Set SMTP_URL to send them by e-mail.');
});
