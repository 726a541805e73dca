import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from '../common/AppText';

/** A field's error, read aloud when it appears: only a browser announces the alert role by itself. */
export function FieldError({ message }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <AppText variant="caption" color="danger" role="alert">
      {message}
    </AppText>
  );
}
