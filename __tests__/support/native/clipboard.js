let content = '';

export async function setStringAsync(text) {
  content = text;
  return true;
}

export const getStringAsync = async () => content;
