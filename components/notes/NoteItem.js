import { memo } from 'react';

import { ConflictCard } from './ConflictCard';
import { NoteCard } from './NoteCard';

/** A note in a list: its card, or the choice between its two versions. */
export const NoteItem = memo(function NoteItem(props) {
  return props.note.syncState === 'conflict' ? (
    <ConflictCard {...props} />
  ) : (
    <NoteCard {...props} />
  );
});
