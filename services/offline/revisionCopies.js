import { fetchRevisions } from '../readingService';
import * as fileStore from './fileStore';

/**
 * A revision that is stored on the device. Its manifest holds this object.
 *
 * @typedef {object} RevisionCopy
 * @property {import('../schema').RevisionDetail} revision
 * @property {number} byteCount
 * @property {string} downloadedAt
 */

// The version of a JSON format is in its file name.
const MANIFEST_SUFFIX = '.manifest.v1.json';

function getFileNames(revisionId) {
  return {
    manifest: revisionId + MANIFEST_SUFFIX,
    pdf: `${revisionId}.pdf`,
    text: `${revisionId}.text.v1.json`,
  };
}

const listCopyFileNames = (revisionId) => Object.values(getFileNames(revisionId));

/** Returns the complete copies, and deletes what interrupted downloads left. */
export async function restoreCopies() {
  const fileNames = await fileStore.listFileNames();
  const manifests = await Promise.all(
    fileNames
      .filter((name) => name.endsWith(MANIFEST_SUFFIX))
      .map((name) => fileStore.readJson(name).catch(() => null)),
  );
  const copies = manifests.filter(
    (copy) => copy && listCopyFileNames(copy.revision.id).every((name) => fileNames.includes(name)),
  );
  const usedNames = new Set(copies.flatMap((copy) => listCopyFileNames(copy.revision.id)));
  await Promise.all(fileNames.filter((name) => !usedNames.has(name)).map(fileStore.deleteFile));
  return copies;
}

async function downloadFiles(revision, { signal, onProgress }) {
  const fileNames = getFileNames(revision.id);
  // Both must have ended before a failure deletes their files.
  const results = await Promise.allSettled([
    fileStore.downloadFile(fileNames.pdf, revision.fileUrl, {
      signal,
      onProgress: (byteCount) => onProgress(byteCount / revision.fileSize),
    }),
    fileStore.downloadFile(fileNames.text, `/revisions/${revision.id}/text`, { signal }),
  ]);
  const failure = results.find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;

  const [pdfSize, textSize] = results.map(({ value }) => value);
  if (pdfSize !== revision.fileSize) {
    throw new Error(`${fileNames.pdf} has ${pdfSize} bytes, expected ${revision.fileSize}`);
  }
  return pdfSize + textSize;
}

/**
 * Stores a revision's PDF and text. The manifest is written last, so only a whole copy has one.
 * @returns {Promise<RevisionCopy>}
 */
export async function downloadCopy(documentId, revisionId, options) {
  // This request also ends an expired session, which a native download cannot report.
  const revisions = await fetchRevisions(documentId, options.signal);
  const revision = revisions.find(({ id }) => id === revisionId);
  if (!revision) throw new Error(`Document ${documentId} has no revision ${revisionId}`);

  try {
    const byteCount = await downloadFiles(revision, options);
    const copy = { revision, byteCount, downloadedAt: new Date().toISOString() };
    await fileStore.writeJson(getFileNames(revisionId).manifest, copy);
    return copy;
  } catch (error) {
    await deleteCopy(revisionId);
    throw error;
  }
}

export async function deleteCopy(revisionId) {
  await Promise.all(listCopyFileNames(revisionId).map(fileStore.deleteFile));
}

/** @returns {Promise<import('../schema').SectionOut[]>} */
export const readSections = (revisionId) => fileStore.readJson(getFileNames(revisionId).text);

export const getPdfSource = (revisionId) => fileStore.getPdfSource(getFileNames(revisionId).pdf);
