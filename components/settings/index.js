export { AccountRow } from './AccountRow';
export { DeleteAccountButton } from './DeleteAccountButton';
export { FollowedDocumentsRow } from './FollowedDocumentsRow';
export { NotificationsRow } from './NotificationsRow';
export { OfflineDocumentsRow } from './OfflineDocumentsRow';
export { ScopesRow } from './ScopesRow';
export { SignOutButton } from './SignOutButton';
