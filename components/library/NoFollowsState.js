import { EmptyState } from '../common';

export function NoFollowsState({ onOpenLibrary }) {
  return (
    <EmptyState
      icon="star-outline"
      title="You follow no documents yet"
      message="Tap the star beside a document to hear when it is revised."
      actionLabel="Open the library"
      onAction={onOpenLibrary}
    />
  );
}
