import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { setTimeout as delay } from 'node:timers/promises';

const API_PORT = process.env.PORT ?? '4000';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8081';
const POLL_INTERVAL_MS = 300;

async function isServerReady(): Promise<boolean> {
  const [health] = await Promise.allSettled([fetch(`http://127.0.0.1:${API_PORT}/health`)]);
  return health.status === 'fulfilled' && health.value.ok;
}

/** Runs a Node program until this script ends, and ends this script when the program does. */
function startProgram(nodeArguments: string[], options: Parameters<typeof spawn>[2]): void {
  const child = spawn(process.execPath, nodeArguments, options);
  child.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('exit', () => child.kill());
}

async function startDevelopment(): Promise<void> {
  if (!existsSync('server/node_modules')) {
    console.error('The server has no packages. Run "npm ci --prefix server" first.');
    process.exit(1);
  }
  process.on('SIGINT', () => process.exit(0));
  process.on('SIGTERM', () => process.exit(0));

  // The server starts first, so that its advice on an unreachable PostgreSQL is the last output.
  startProgram(['--import', 'tsx', 'dev/main.ts'], {
    cwd: 'server',
    env: { ...process.env, PORT: API_PORT },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  while (!(await isServerReady())) await delay(POLL_INTERVAL_MS);

  console.log(`Browser preview: http://localhost:${PREVIEW_PORT}`);
  startProgram([require.resolve('expo/bin/cli'), 'start', 'dev', '--dev-client', '--port', PREVIEW_PORT], {
    env: { ...process.env, EXPO_PUBLIC_API_PORT: API_PORT },
    stdio: 'inherit',
  });
}

void startDevelopment();
