import { fork } from 'node:child_process';
import { once } from 'node:events';
import { constants, getPriority, setPriority } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { RecognitionError, type RecognitionDocument, type RecognizedText } from '../textRecognizer.js';
import type { WorkerRequest, WorkerResponse } from './workerMessages.js';

// The entry point has this module's extension, both as source and compiled.
const ENTRY_PATH = fileURLToPath(new URL(`./workerMain${path.extname(import.meta.url)}`, import.meta.url));
const MAX_HEAP_MEGABYTES = 512;

export interface WorkerProcess {
  isRunning(): boolean;
  recognizeText(
    document: RecognitionDocument,
    isSufficient: (passes: RecognizedText[]) => boolean,
    timeoutMs: number,
  ): Promise<RecognizedText[]>;
  terminate(): Promise<void>;
}

/** Other requests get the CPU first. A larger value is a lower priority, and only root may decrease the value. */
function lowerPriority(pid: number): void {
  setPriority(pid, Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
}

/** A process, not a thread: a decoder that crashes, hangs or exhausts its memory cannot affect the server. */
export function startWorkerProcess(): WorkerProcess {
  const child = fork(ENTRY_PATH, {
    execArgv: [...process.execArgv, `--max-old-space-size=${MAX_HEAP_MEGABYTES}`],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  if (child.pid !== undefined) lowerPriority(child.pid);
  const lifetime = new AbortController();
  child.on('error', (error) => lifetime.abort(error));
  child.on('exit', (code, signal) => {
    lifetime.abort(new Error(`The recognition worker exited with code ${code} and signal ${signal}.`));
  });

  async function sendRequest(request: WorkerRequest): Promise<WorkerResponse> {
    child.send(request);
    try {
      const [response] = await once(child, 'message', { signal: lifetime.signal });
      return response;
    } catch (error) {
      throw lifetime.signal.reason ?? error;
    }
  }

  return {
    isRunning: () => !lifetime.signal.aborted,

    async recognizeText(document, isSufficient, timeoutMs) {
      const timer = setTimeout(() => {
        lifetime.abort(new RecognitionError('timeout', `Text recognition exceeded the timeout of ${timeoutMs} ms.`));
        child.kill('SIGKILL');
      }, timeoutMs);
      try {
        const passes: RecognizedText[] = [];
        let response = await sendRequest({ type: 'start', document });
        while (response.type === 'pass') {
          passes.push(response.pass);
          if (isSufficient(passes)) break;
          response = await sendRequest({ type: 'next' });
        }
        if (response.type === 'rejected') throw new RecognitionError(response.code, response.message);
        return passes;
      } finally {
        clearTimeout(timer);
        if (!lifetime.signal.aborted) child.send({ type: 'end' } satisfies WorkerRequest);
      }
    },

    async terminate() {
      if (lifetime.signal.aborted) return;
      child.kill('SIGKILL');
      await once(child, 'exit');
    },
  };
}
