import { formatResetTime } from '../utils/dates';
import { useQuota } from './useAccount';
import { useIsOnline } from './useConnectivity';

/** Returns the quota and, when no question can be asked now, the sentence that says why. */
export function useAssistantAvailability() {
  const isOnline = useIsOnline();
  const { data: quota } = useQuota();

  if (!isOnline)
    return { isOnline, isAtLimit: false, disabledReason: 'Assistant needs a connection' };
  const isAtLimit = quota?.remaining === 0;
  const disabledReason = isAtLimit ? `Ask again ${formatResetTime(quota.resetAt)}` : null;
  return { isOnline, isAtLimit, quota, disabledReason };
}
