export type Limiter = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs at most `concurrency` tasks at once. The newest waiting task starts first: it is what the user has on screen. */
export function createLifoLimiter(concurrency: number): Limiter {
  const waitingTasks: Array<() => void> = [];
  let activeCount = 0;

  return async task => {
    if (activeCount < concurrency) {
      activeCount += 1;
    } else {
      await new Promise<void>(resolve => waitingTasks.push(resolve));
    }
    try {
      return await task();
    } finally {
      const startNextTask = waitingTasks.pop();
      if (startNextTask) {
        startNextTask();
      } else {
        activeCount -= 1;
      }
    }
  };
}
