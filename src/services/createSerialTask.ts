/**
 * Wraps `task` so that its runs never overlap. Requests made during a run share
 * one further run. An idle task starts synchronously.
 */
export function createSerialTask(
  task: () => Promise<void>,
): () => Promise<void> {
  let isRunning = false;
  let nextRunRequests: {resolve(): void; reject(error: unknown): void}[] = [];

  async function runWhileRequested() {
    isRunning = true;
    while (nextRunRequests.length > 0) {
      const requests = nextRunRequests;
      nextRunRequests = [];
      try {
        await task();
        requests.forEach(({resolve}) => resolve());
      } catch (error) {
        requests.forEach(({reject}) => reject(error));
      }
    }
    isRunning = false;
  }

  return function requestRun() {
    return new Promise((resolve, reject) => {
      nextRunRequests.push({resolve, reject});
      if (!isRunning) {
        runWhileRequested();
      }
    });
  };
}
