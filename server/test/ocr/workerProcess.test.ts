import { fork } from 'node:child_process';
import { constants, getPriority } from 'node:os';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startWorkerProcess } from '../../src/adapters/tesseract/workerProcess.js';

vi.mock('node:child_process', { spy: true });

test('a worker process runs below normal priority', () => {
  const worker = startWorkerProcess();
  onTestFinished(() => worker.terminate());
  const { pid } = vi.mocked(fork).mock.results[0]!.value;
  expect(getPriority(pid)).toBeGreaterThanOrEqual(constants.priority.PRIORITY_BELOW_NORMAL);
});
