import { useBookmarkActions } from '../../hooks/useBookmarks';
import { formatBookmarkTitle } from '../../utils/bookmarks';
import { IconButton } from '../buttons';

export function RemoveBookmarkButton({ bookmark, style }) {
  const { removeBookmark } = useBookmarkActions();

  return (
    <IconButton
      icon="trash-outline"
      label={`Remove the bookmark on ${formatBookmarkTitle(bookmark)}`}
      size={20}
      color="textMuted"
      onPress={() => removeBookmark(bookmark)}
      style={style}
    />
  );
}
