export { CategoryCard } from './CategoryCard';
export { DownloadButton } from './DownloadButton';
export { FollowButton } from './FollowButton';
export { LastCheckCaption, MissingEditionsBanner } from './LibraryStatus';
export { NoFollowsState } from './NoFollowsState';
export { ProgressRing } from './ProgressRing';
export { ReadingShortcuts } from './ReadingShortcuts';
export { RemoveDownloadDialog } from './RemoveDownloadDialog';
export { RemoveBookmarkButton } from './RemoveBookmarkButton';
