import { useSetFollowed } from '../../hooks/useFollows';
import { IconButton } from '../buttons';

export function FollowButton({ document }) {
  const setFollowed = useSetFollowed();
  const { code, isFollowed } = document;
  return (
    <IconButton
      icon={isFollowed ? 'star' : 'star-outline'}
      label={`${isFollowed ? 'Unfollow' : 'Follow'} ${code}`}
      size={20}
      color={isFollowed ? 'accent' : 'textMuted'}
      onPress={() => setFollowed(document, !isFollowed)}
    />
  );
}
