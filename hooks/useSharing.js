import * as clipboard from '../services/clipboard';
import * as sharing from '../services/sharing';
import { showToast } from '../stores/toastStore';

const COPIED_MESSAGE = 'Copied';

const actions = {
  async copyText(text) {
    try {
      await clipboard.copyText(text);
      showToast(COPIED_MESSAGE);
    } catch {
      showToast('Could not copy the text');
    }
  },

  async shareText(text) {
    try {
      const { isCopied } = await sharing.shareText(text);
      if (isCopied) showToast(COPIED_MESSAGE);
    } catch {
      showToast('Could not share the text');
    }
  },

  /** @param {{fileName: string, mimeType: string, content: string}} file */
  async exportFile(file) {
    try {
      await sharing.exportFile(file);
    } catch {
      showToast('Could not export the file');
    }
  },
};

/** Copy, share and export actions that report their outcome in a toast and never reject. */
export function useSharing() {
  return actions;
}
