import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { startMailServer } from '../../integration/support/mailServer';
import { queryPostgres } from '../../integration/support/testServer';

const SERVER_DIRECTORY = join(__dirname, '../../../server');
const POSTGRES_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/lintel';

export type DevelopmentServer = Awaited<ReturnType<typeof startDevelopmentServer>>;

function getDatabaseUrl(name: string) {
  return Object.assign(new URL(POSTGRES_URL), { pathname: name }).href;
}

/** Starts the development entry point, which allows the preview's origin, on a new database and a real SMTP server. */
export async function startDevelopmentServer() {
  const databaseName = `lintel_e2e_${randomUUID().replaceAll('-', '')}`;
  const fileDirectory = await mkdtemp(join(tmpdir(), 'lintel-files-'));
  const mailServer = await startMailServer();
  const env = {
    PATH: process.env.PATH,
    PORT: '0',
    DATABASE_URL: getDatabaseUrl(databaseName),
    FILE_STORE_DIRECTORY: fileDirectory,
    SMTP_URL: mailServer.url,
  };
  const serverProcess = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const port = await new Promise<string>((resolve, reject) => {
    createInterface({ input: serverProcess.stdout }).on('line', (line) => {
      const match = /listening on http:\/\/localhost:(\d+)/.exec(line);
      if (match) resolve(match[1]);
    });
    serverProcess.once('exit', (exitCode) => reject(new Error(`The server exited with code ${exitCode}.`)));
  });

  return {
    baseUrl: `http://127.0.0.1:${port}`,
    databaseUrl: env.DATABASE_URL,
    getSignInCode: mailServer.getSignInCode,
    /** Runs a script of the server, such as `src/cli/company.ts`, with its settings, and returns the output. */
    async runScript(path: string, scriptArguments: string[] = []) {
      const options = { cwd: SERVER_DIRECTORY, env: { ...env, PORT: port } };
      return (await promisify(execFile)(process.execPath, ['--import', 'tsx', path, ...scriptArguments], options))
        .stdout;
    },
    async stop() {
      if (serverProcess.kill('SIGKILL')) await once(serverProcess, 'exit');
      await mailServer.close();
      await queryPostgres(getDatabaseUrl('postgres'), `drop database if exists ${databaseName} with (force)`);
      await rm(fileDirectory, { recursive: true, force: true });
    },
  };
}
