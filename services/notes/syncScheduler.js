import { getRetryDelay } from '../../utils/backoff';

/**
 * Runs `sync` one at a time and retries it after a failure.
 * `onSettled` receives the error of each run, or null.
 */
export function createSyncScheduler(sync, onSettled) {
  let latestRun = Promise.resolve();
  let isRunQueued = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer;

  async function runSync() {
    isRunQueued = false;
    clearTimeout(retryTimer);
    if (isStopped) return;
    const error = await sync().then(
      () => null,
      (reason) => reason,
    );
    if (isStopped) return;
    failureCount = error ? failureCount + 1 : 0;
    if (error) retryTimer = setTimeout(requestSync, getRetryDelay(failureCount));
    onSettled(error);
  }

  /** Resolves when a run that started after this call has ended. Never rejects. */
  function requestSync() {
    if (!isRunQueued) {
      isRunQueued = true;
      latestRun = latestRun.then(runSync);
    }
    return latestRun;
  }

  function stop() {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return { requestSync, stop };
}
