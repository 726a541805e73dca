import { createStore, del, get, keys, set } from 'idb-keyval';

import { httpClient } from '../httpClient';

// Each file is one Blob, and IndexedDB stores it whole or not at all.
const store = createStore('readback-revisions', 'files');

async function readBlob(name) {
  const blob = await get(name, store);
  if (!blob) throw new Error(`File ${name} is not stored`);
  return blob;
}

export const listFileNames = () => keys(store);

/** Stores the reply to `GET apiPath` as `name`, and returns its size in bytes. */
export async function downloadFile(name, apiPath, { signal, onProgress }) {
  const { data: blob } = await httpClient.get(apiPath, {
    responseType: 'blob',
    // The client's timeout covers the whole transfer, which a large Part exceeds on a slow link.
    timeout: 0,
    signal,
    onDownloadProgress: ({ loaded }) => onProgress?.(loaded),
  });
  await set(name, blob, store);
  return blob.size;
}

export const writeJson = (name, value) => set(name, new Blob([JSON.stringify(value)]), store);

export const readJson = async (name) => JSON.parse(await (await readBlob(name)).text());

/** Returns the `source` that PdfView takes: in a browser, a Blob. */
export const getPdfSource = readBlob;

export const deleteFile = (name) => del(name, store);
