import { Linking } from 'react-native';

import { showToast } from '../../stores/toastStore';

const ALLOWED_SCHEME_PATTERN = /^(https?|mailto):/i;

/** Opens a web or e-mail link of a PDF. A PDF must not start other apps through their schemes. */
export function openExternalLink(url) {
  if (!ALLOWED_SCHEME_PATTERN.test(url)) return;
  Linking.openURL(url).catch(() => showToast('Could not open the link'));
}
