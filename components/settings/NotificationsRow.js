import { StyleSheet } from 'react-native';

import { useProfile, useUpdateProfile } from '../../hooks/useAccount';
import { useFollowedDocuments } from '../../hooks/useFollows';
import { usePushPermission, usePushRegistration } from '../../hooks/usePush';
import { spacing } from '../../utils/theme';
import { Row } from '../cards';
import { Banner } from '../common';
import { Toggle } from '../inputs';
import { reportSaveFailure } from './reportSaveFailure';

const TITLE = 'Revision notifications';

export function NotificationsRow() {
  const isEnabled = Boolean(useProfile().data?.notifyRevisions);
  const updateProfile = useUpdateProfile();
  const { permission, requestPermission } = usePushPermission();

  function setEnabled(notifyRevisions) {
    updateProfile.mutateAsync({ notifyRevisions }).catch(reportSaveFailure);
    if (notifyRevisions && permission === 'undecided') requestPermission();
  }

  return (
    <>
      <Row
        icon="notifications-outline"
        title={TITLE}
        subtitle={permission === 'unsupported' ? 'Sent to your phone' : 'For documents you follow'}
        trailing={<Toggle label={TITLE} value={isEnabled} onValueChange={setEnabled} />}
      />
      {isEnabled && <DeliveryWarning />}
    </>
  );
}

/** Says why this phone would miss a notification although the account has them on. */
function DeliveryWarning() {
  const { permission, requestPermission, openSystemSettings } = usePushPermission();
  const registration = usePushRegistration();
  const hasFollows = useFollowedDocuments()?.length > 0;

  if (permission === 'denied') {
    return (
      <Warning
        title="Turned off in your phone’s settings"
        actionLabel="Open phone settings"
        onAction={openSystemSettings}
      />
    );
  }
  if (permission === 'undecided' && hasFollows) {
    return (
      <Warning
        title="Not allowed on this phone yet"
        actionLabel="Allow notifications"
        onAction={requestPermission}
      />
    );
  }
  if (registration.isError) {
    return (
      <Warning
        title="Could not set up notifications on this phone"
        actionLabel="Retry"
        onAction={() => registration.refetch()}
      />
    );
  }
  return null;
}

function Warning(bannerProps) {
  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      message="Revisions still appear in Updates."
      style={styles.warning}
      {...bannerProps}
    />
  );
}

const styles = StyleSheet.create({
  warning: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
