import { httpClient } from './httpClient';

// This many keys fit one page of the API, and a request line of 8 KB.
const MAX_SECTION_KEY_COUNT = 100;
const BYTE_ORDER_MARK = '\uFEFF';
// Repeats `sectionKey=` without brackets.
const paramsSerializer = { indexes: null };

/**
 * @typedef {object} ChangeFilter
 * @property {boolean} [binding] Only binding rules.
 * @property {string} [subpart]
 * @property {string[]} [sectionKeys] Only these sections, in reading order.
 */

/** @returns {Promise<import('./schema').UpdateOut[]>} */
export async function fetchUpdates({ signal, ...params }) {
  return (await httpClient.get('/updates', { params, signal })).data;
}

/** @returns {Promise<import('./schema').ComparisonOut>} */
export async function fetchComparison(revisionId, signal) {
  return (await httpClient.get(`/revisions/${revisionId}/comparison`, { signal })).data;
}

/** @returns {Promise<import('./schema').ChangeOut>} */
export async function fetchChange(changeId, signal) {
  return (await httpClient.get(`/changes/${changeId}`, { signal })).data;
}

/** Returns the query parameters of each request that `filter` needs. */
function splitFilter({ sectionKeys, ...params }) {
  if (!sectionKeys) return [params];
  const batches = [];
  for (let start = 0; start < sectionKeys.length; start += MAX_SECTION_KEY_COUNT) {
    batches.push({
      ...params,
      sectionKey: sectionKeys.slice(start, start + MAX_SECTION_KEY_COUNT),
    });
  }
  return batches;
}

async function fetchBatches(url, filter, config) {
  const responses = await Promise.all(
    splitFilter(filter).map((params) =>
      httpClient.get(url, { params, paramsSerializer, ...config }),
    ),
  );
  return responses.map(({ data }) => data);
}

/**
 * Returns one page of changes, or all of them if `filter` has `sectionKeys`.
 *
 * @param {ChangeFilter} filter
 * @returns {Promise<import('./schema').ChangeOut[]>}
 */
export async function fetchChanges(revisionId, filter, { signal, ...page }) {
  const range = filter.sectionKeys ? { limit: MAX_SECTION_KEY_COUNT } : page;
  const url = `/revisions/${revisionId}/changes`;
  return (await fetchBatches(url, { ...filter, ...range }, { signal })).flat();
}

const removeHeaderRow = (csv) => csv.slice(csv.indexOf('\n') + 1);

/** @param {ChangeFilter} filter */
export async function fetchChangesCsv(revisionId, filter) {
  const url = `/revisions/${revisionId}/changes.csv`;
  const [firstCsv, ...otherCsvs] = await fetchBatches(url, filter, { responseType: 'text' });
  const csv = firstCsv + otherCsvs.map(removeHeaderRow).join('');
  // A browser drops the mark while decoding, and Excel needs it to read the file as UTF-8.
  return csv.startsWith(BYTE_ORDER_MARK) ? csv : BYTE_ORDER_MARK + csv;
}
