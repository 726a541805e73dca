import * as Clipboard from 'expo-clipboard';

export async function copyText(text) {
  const isCopied = await Clipboard.setStringAsync(text);
  if (!isCopied) throw new Error('Clipboard refused the write.');
}
