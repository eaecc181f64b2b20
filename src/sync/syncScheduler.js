const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;

/** Exponential backoff. The jitter spreads the retries of all phones after a server outage. */
export const calculateRetryDelayMs = failureCount =>
  Math.min(
    MAX_RETRY_DELAY_MS,
    INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1),
  ) *
  (1 - Math.random() / 4);

/** Runs `runSync({isRetry})` one call at a time, and retries a failed call with backoff. */
export const createSyncScheduler = runSync => {
  let currentRun = Promise.resolve();
  let queuedRun = null;
  let retryTimer = null;
  let failureCount = 0;
  let isStopped = false;

  const attemptSync = async () => {
    queuedRun = null;
    clearTimeout(retryTimer);
    if (isStopped) {
      return false;
    }
    try {
      await runSync({isRetry: failureCount > 0});
      failureCount = 0;
      return true;
    } catch {
      failureCount += 1;
      if (!isStopped) {
        retryTimer = setTimeout(
          requestSync,
          calculateRetryDelayMs(failureCount),
        );
      }
      return false;
    }
  };

  /** Resolves to whether a run that started after this call succeeded. Never rejects. */
  const requestSync = () => {
    if (!queuedRun) {
      queuedRun = currentRun.then(attemptSync);
      currentRun = queuedRun;
    }
    return queuedRun;
  };

  /** Cancels retries, and resolves when the run in progress has ended. */
  const stopSync = () => {
    isStopped = true;
    clearTimeout(retryTimer);
    return currentRun;
  };

  return {requestSync, stopSync};
};
