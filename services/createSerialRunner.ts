/**
 * Returns a function that calls `run`, never concurrently with itself. Each call resolves after a run that
 * started after the call, and the calls made during one run share the next.
 */
export function createSerialRunner(run: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isQueued = false;

  function startQueuedRun(): Promise<void> {
    isQueued = false;
    return run();
  }

  return () => {
    if (!isQueued) lastRun = lastRun.then(startQueuedRun, startQueuedRun);
    isQueued = true;
    return lastRun;
  };
}
