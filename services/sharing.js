import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

/** Opens the system's share sheet. */
export async function shareText(text) {
  await Share.share({ message: text });
  return { isCopied: false };
}

/** Hands a text file to the system's share sheet, which also offers to save it. */
export async function exportFile({ fileName, mimeType, content }) {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  file.create({ overwrite: true });
  file.write(content);
  await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}

/** An export outlives its share sheet, because the receiving app may read it later. */
export async function deleteExports() {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}
