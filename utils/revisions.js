/** Orders revisions newest first. Two editions of one date are ordered by their arrival. */
export function compareRevisions(first, second) {
  return (
    second.publishedAt.localeCompare(first.publishedAt) ||
    second.ingestedAt.localeCompare(first.ingestedAt)
  );
}

/** Returns a document's stored copies, newest revision first. */
export function listDocumentCopies(copies, documentId) {
  return Object.values(copies)
    .filter(({ revision }) => revision.documentId === documentId)
    .sort((first, second) => compareRevisions(first.revision, second.revision));
}

/** A document keeps its newest revision and, of the earlier ones, the last that was downloaded. */
export function findEvictableCopies(copies) {
  const documentIds = new Set(copies.map(({ revision }) => revision.documentId));
  return [...documentIds].flatMap((documentId) =>
    listDocumentCopies(copies, documentId)
      .slice(1)
      .sort((first, second) => second.downloadedAt.localeCompare(first.downloadedAt))
      .slice(1),
  );
}
