import { formatResetTime } from '../../utils/dates';
import { getErrorMessage } from '../../utils/errors';
import { Banner } from '../common';

function describeError(error) {
  if (error.code === 'too_many_attempts') {
    return {
      icon: 'time-outline',
      title: 'Too many attempts',
      message: `You can try again ${formatResetTime(error.body.resetAt)}.`,
    };
  }
  return {
    icon: error.isNetworkError ? 'cloud-offline-outline' : 'alert-circle-outline',
    message: getErrorMessage(error),
  };
}

/** A failure that is not about one field's value. */
export function SignInError({ error }) {
  if (!error) return null;
  return <Banner role="alert" aria-live="polite" tone="danger" {...describeError(error)} />;
}
