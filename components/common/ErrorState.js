import { getErrorMessage } from '../../utils/errors';
import { EmptyState } from './EmptyState';

export function ErrorState({ title = 'Could not load', error, message, onRetry }) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      iconColor="danger"
      title={title}
      message={message ?? getErrorMessage(error)}
      actionLabel="Retry"
      actionIcon="refresh"
      onAction={onRetry && (() => onRetry())}
    />
  );
}
