const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Exponential backoff with jitter, so that devices do not all return at once after an outage. */
export function getRetryDelay(failureCount) {
  const delay = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delay / 2 + (Math.random() * delay) / 2;
}
