import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { inject } from 'vitest';

import { dropDatabase } from '../../dev/postgres.js';
import { createSmtpMailer } from '../../src/adapters/mailer.js';
import { createTesseractTextRecognizer } from '../../src/adapters/tesseractTextRecognizer.js';
import { createApp } from '../../src/app.js';
import { httpSettingsSchema, readSettings } from '../../src/config.js';
import { type AppContext, closeContext } from '../../src/context.js';
import { connectDatabase } from '../../src/db/database.js';
import { createLogger } from '../../src/logger.js';
import { createApiClient, signInResident } from './apiClient.js';
import { startSmtpServer } from './smtpServer.js';
import { cloneTemplateDatabase } from './testDatabase.js';
import { createTestStorage } from './testFileStore.js';

declare module 'vitest' {
  interface ProvidedContext {
    instanceCount?: number;
  }
}

/**
 * Starts the app on a free port, with its own database, file store and SMTP server.
 * Under `test:scale`, requests alternate between two instances that share only those and `overrides`.
 */
export async function startTestServer(overrides: Partial<AppContext> = {}) {
  const [databaseUrl, smtp, storage] = await Promise.all([
    cloneTemplateDatabase(),
    startSmtpServer(),
    createTestStorage(),
  ]);
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });

  async function createContext(): Promise<AppContext> {
    return {
      database: connectDatabase(databaseUrl, logger),
      fileStore: await storage.connect(),
      languageModel: null,
      logger,
      mailer: createSmtpMailer(smtp.url, 'lintel@example.com'),
      settings: readSettings(httpSettingsSchema, {}),
      textRecognizer: createTesseractTextRecognizer(),
      ...overrides,
    };
  }

  const contexts = await Promise.all(Array.from({ length: inject('instanceCount') ?? 1 }, createContext));
  const apps = contexts.map(createApp);
  let requestCount = 0;
  const server = createServer((request, response) => apps[requestCount++ % apps.length]!(request, response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const context = contexts[0]!;

  return {
    url,
    context,
    database: context.database,
    databaseUrl,
    smtp,
    storage,
    logLines,
    api: createApiClient(url),
    createClient: (token: string) => createApiClient(url, token),
    signIn: (email?: string) => signInResident(url, smtp, email),
    async close() {
      server.close().closeAllConnections();
      await Promise.all([...contexts.map(closeContext), smtp.close(), storage.close()]);
      await dropDatabase(databaseUrl);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
