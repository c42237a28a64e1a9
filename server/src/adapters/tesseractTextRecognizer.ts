import { availableParallelism } from 'node:os';
import { startWorkerProcess, type WorkerProcess } from './tesseract/workerProcess.js';
import { RecognitionError, type TextRecognizer } from './textRecognizer.js';

export interface TesseractPoolOptions {
  /** Defaults to half of the cores, between 1 and 4: a worker runs two engines at a time. */
  workerCount?: number;
  /** Documents that may wait for a worker. */
  queueLimit?: number;
  /** Per document, excluding the time in the queue. */
  timeoutMs?: number;
}

/** Creates a pool that starts no process until a document needs one. */
export function createTesseractTextRecognizer({
  workerCount = Math.min(4, Math.max(1, Math.floor(availableParallelism() / 2))),
  queueLimit = workerCount * 4,
  timeoutMs = 80_000,
}: TesseractPoolOptions = {}): TextRecognizer {
  const workers = new Set<WorkerProcess>();
  const idleWorkers: WorkerProcess[] = [];
  const queue: (() => void)[] = [];
  let activeCount = 0;
  let isClosed = false;

  async function acquireSlot(): Promise<void> {
    if (activeCount < workerCount) {
      activeCount++;
      return;
    }
    if (queue.length >= queueLimit) {
      throw new RecognitionError('queue_full', `The text recognition queue is at its limit of ${queueLimit} files.`);
    }
    await new Promise<void>((resolve) => queue.push(resolve));
  }

  function releaseSlot(): void {
    const resumeNext = queue.shift();
    if (resumeNext) resumeNext();
    else activeCount--;
  }

  function takeWorker(): WorkerProcess {
    if (isClosed) throw new Error('The text recognizer is closed.');
    const idleWorker = idleWorkers.pop();
    if (idleWorker?.isRunning()) return idleWorker;
    if (idleWorker) workers.delete(idleWorker);
    const worker = startWorkerProcess();
    workers.add(worker);
    return worker;
  }

  return {
    async recognizeText(document, isSufficient) {
      await acquireSlot();
      let worker: WorkerProcess | undefined;
      try {
        worker = takeWorker();
        return await worker.recognizeText(document, isSufficient, timeoutMs);
      } finally {
        if (worker) idleWorkers.push(worker);
        releaseSlot();
      }
    },

    async close() {
      isClosed = true;
      await Promise.all([...workers].map((worker) => worker.terminate()));
    },
  };
}
