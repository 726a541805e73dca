import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

/** Opens the system's share sheet. */
export async function shareText(text) {
  await Share.share({ message: text });
  return { isCopied: false };
}

/** Hands a text file to the system's share sheet, which also offers to save it. */
export async function exportFile({ fileName, mimeType, content }) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content);
  await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}
