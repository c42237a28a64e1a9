export interface CoalescedTask {
  /** Resolves with a run that begins after this call. Calls during one run share the next. */
  run(): Promise<void>;
  /** Resolves when no run is in progress or waiting, whatever their outcome. */
  waitUntilIdle(): Promise<void>;
}

/** Runs `task` one at a time. */
export function createCoalescedTask(task: () => Promise<void>): CoalescedTask {
  let lastRun: Promise<void> = Promise.resolve();
  let isRunWaiting = false;

  function startRun(): Promise<void> {
    isRunWaiting = false;
    return task();
  }

  return {
    run() {
      if (!isRunWaiting) {
        isRunWaiting = true;
        lastRun = lastRun.then(startRun, startRun);
      }
      return lastRun;
    },
    async waitUntilIdle() {
      let awaitedRun: Promise<void>;
      do {
        awaitedRun = lastRun;
        await Promise.allSettled([awaitedRun]);
      } while (awaitedRun !== lastRun);
    },
  };
}
