import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import * as push from '../services/push';
import { STALE_TIME } from './queryConfig';

const PERMISSION_KEY = ['pushPermission'];

/** The system's permission, read again when the app returns from the system settings. */
export function usePushPermission() {
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: push.getPermission,
    staleTime: 0,
    networkMode: 'always',
    meta: { isPersisted: false },
  });
  const { mutate } = useMutation({
    mutationFn: push.requestPermission,
    onSuccess: (nextPermission) => queryClient.setQueryData(PERMISSION_KEY, nextPermission),
  });
  return {
    permission,
    requestPermission: () => mutate(),
    openSystemSettings: () => push.openSystemSettings(),
  };
}

/**
 * Registers the device once per sign-in and app start, as soon as it has the permission. A failed
 * registration runs again when the app reconnects or returns to the foreground.
 */
export function usePushRegistration() {
  const { permission } = usePushPermission();
  return useQuery({
    queryKey: ['pushRegistration'],
    queryFn: push.registerDevice,
    enabled: permission === 'granted',
    staleTime: STALE_TIME.immutable,
    meta: { isPersisted: false },
  });
}

/** Opens the changes of a tapped notification, above the Updates tab. Mount it once. */
export function useNotificationTaps() {
  const navigation = useNavigation();
  // Passing through state delays a cold start's tap until the navigator has mounted.
  const [tapData, setTapData] = useState(null);

  useEffect(() => push.subscribeToTaps(setTapData), []);

  useEffect(() => {
    if (!tapData?.revisionId) return;
    navigation.navigate('Tabs', { screen: 'Updates' }, { pop: true });
    navigation.navigate('Changes', { revisionId: tapData.revisionId });
  }, [navigation, tapData]);
}
