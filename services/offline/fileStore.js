import { Directory, File, Paths } from 'expo-file-system';

import { getApiUrl } from '../../config/api';
import { getAuthHeaders } from '../httpClient';

// The system may empty the cache directory. The path is never stored: iOS changes it on update.
const getDirectory = () => new Directory(Paths.document, 'revisions');

const getFile = (name) => new File(getDirectory(), name);

/** Android writes in place, so `write` fills another file, which takes `name` once it is whole. */
async function createFile(name, write) {
  getDirectory().create({ idempotent: true });
  const partialFile = getFile(`${name}.part`);
  try {
    await write(partialFile);
  } catch (error) {
    if (partialFile.exists) partialFile.delete();
    throw error;
  }
  await partialFile.move(getFile(name), { overwrite: true });
}

export async function listFileNames() {
  const directory = getDirectory();
  return directory.exists ? directory.list().map((file) => file.name) : [];
}

/** Stores the reply to `GET apiPath` as `name`, and returns its size in bytes. */
export async function downloadFile(name, apiPath, { signal, onProgress }) {
  await createFile(name, (file) =>
    File.downloadFileAsync(getApiUrl() + apiPath, file, {
      headers: getAuthHeaders(),
      idempotent: true,
      signal,
      onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
    }),
  );
  return getFile(name).size;
}

export const writeJson = (name, value) =>
  createFile(name, (file) => file.write(JSON.stringify(value)));

export const readJson = async (name) => JSON.parse(await getFile(name).text());

/** Returns the `source` that PdfView takes: on a phone, a file URI. */
export const getPdfSource = async (name) => getFile(name).uri;

export async function deleteFile(name) {
  const file = getFile(name);
  if (file.exists) file.delete();
}
