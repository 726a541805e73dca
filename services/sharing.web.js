import { copyText } from './clipboard';

/** Opens the browser's share sheet. Most desktop browsers have none, so they copy the text. */
export async function shareText(text) {
  if (!window.navigator.share) {
    await copyText(text);
    return { isCopied: true };
  }
  try {
    await window.navigator.share({ text });
  } catch (error) {
    // AbortError means that the user closed the sheet.
    if (error.name !== 'AbortError') throw error;
  }
  return { isCopied: false };
}

/** Downloads a text file. */
export async function exportFile({ fileName, mimeType, content }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A browser's download belongs to the user, and the portal keeps no copy. */
export async function deleteExports() {}
