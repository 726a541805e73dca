// Stands in for expo-file-system, in memory. As on Android, a failed download leaves a partial file.
import http from 'node:http';

/** The content of each file, by URI. */
export const files = new Map();
const directories = new Set();

/** While `isFull`, every write fails. With `pauseAtByte`, a download of a PDF waits there. */
export const disk = { isFull: false, pauseAtByte: null };

export function resetFileSystem() {
  files.clear();
  directories.clear();
  Object.assign(disk, { isFull: false, pauseAtByte: null });
}

const joinUri = (parts) => parts.map((part) => part.uri ?? part).join('/');

export class Directory {
  constructor(...parts) {
    this.uri = joinUri(parts);
  }

  get exists() {
    return directories.has(this.uri);
  }

  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    directories.add(this.uri);
  }

  delete() {
    for (const file of this.list()) file.delete();
    directories.delete(this.uri);
  }

  list() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return [...files.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }
}

export const Paths = {
  document: new Directory('file:///documents'),
  cache: new Directory('file:///cache'),
};

export class File {
  constructor(...parts) {
    this.uri = joinUri(parts);
  }

  static async downloadFileAsync(url, file, { headers, signal, onProgress }) {
    const response = await new Promise((resolve, reject) => {
      http.get(url, { headers, agent: false }, resolve).on('error', reject);
    });
    if (response.statusCode !== 200) throw new Error(`response has status: ${response.statusCode}`);

    let content = Buffer.concat(await response.toArray());
    const totalBytes = content.length;
    const isPaused = disk.pauseAtByte !== null && url.endsWith('/file');
    if (isPaused) content = content.subarray(0, disk.pauseAtByte);
    file.write(content);
    onProgress?.({ bytesWritten: content.length, totalBytes });
    if (isPaused && !signal.aborted) {
      await new Promise((resolve) => signal.addEventListener('abort', resolve));
    }
    if (signal?.aborted) throw new Error('The operation was aborted.');
    return file;
  }

  get name() {
    return this.uri.split('/').at(-1);
  }

  get exists() {
    return files.has(this.uri);
  }

  get size() {
    return files.get(this.uri)?.length ?? 0;
  }

  read() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return files.get(this.uri);
  }

  create({ overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists`);
    this.write('');
  }

  write(content) {
    if (disk.isFull) throw new Error('ENOSPC (No space left on device)');
    files.set(this.uri, Buffer.from(content));
  }

  async text() {
    return this.read().toString();
  }

  async move(destination, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists`);
    files.set(destination.uri, this.read());
    this.delete();
    this.uri = destination.uri;
  }

  delete() {
    this.read();
    files.delete(this.uri);
  }
}
