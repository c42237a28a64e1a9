import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export const SOURCE_ARGUMENTS = ['--import', 'tsx', 'src/main.ts'];
export const MEMORY_CAPPED_ARGUMENTS = ['--max-old-space-size=256', ...SOURCE_ARGUMENTS];

/** Runs the production entry point on a free port, with no settings but `environment`. Rejects if it exits instead. */
export async function startServerProcess(environment: Record<string, string>, nodeArguments = SOURCE_ARGUMENTS) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: SERVER_DIRECTORY,
    env: { PATH: process.env.PATH, PORT: '0', MAIL_FROM: 'lintel@example.com', ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  const logLines = createInterface({ input: child.stdout });

  /** Resolves to the first later log entry with `message`. */
  function waitForLog(message: string) {
    return new Promise<{ port?: number }>((resolve, reject) => {
      logLines.on('line', function checkLine(line) {
        if (!line.includes(`"msg":"${message}"`)) return;
        logLines.off('line', checkLine);
        resolve(JSON.parse(line));
      });
      void exitCode.then((code) => reject(new Error(`The server exited with status ${code}: ${errorOutput}`)));
    });
  }

  const { port } = await waitForLog('Listening');
  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid!,
    waitForLog,
    /** Resolves to the exit status. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
