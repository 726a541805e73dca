import { MAX_CACHE_LENGTH, serializeCache } from '../../services/queryCache';

const ANDROID_ROW_LIMIT = 2 * 1024 * 1024;

function createQuery(name, dataUpdatedAt, fields) {
  // Two of these fit, and each character takes three bytes.
  const data = '€'.repeat(MAX_CACHE_LENGTH * 0.49);
  return { queryKey: [name], state: { status: 'success', data, dataUpdatedAt }, ...fields };
}

const serializeQueries = (queries) => serializeCache({ clientState: { queries } });
const getStoredQueries = (queries) => JSON.parse(serializeQueries(queries)).clientState.queries;
const getStoredNames = (queries) => getStoredQueries(queries).map(({ queryKey }) => queryKey[0]);

it('stays below the size of an Android row', () => {
  const queries = [1, 2, 3, 4, 5].map((time) => createQuery(`query-${time}`, time));

  expect(Buffer.byteLength(serializeQueries(queries))).toBeLessThan(ANDROID_ROW_LIMIT);
});

it('drops the oldest query first', () => {
  const queries = [createQuery('old', 1), createQuery('new', 3), createQuery('middle', 2)];

  expect(getStoredNames(queries)).toEqual(['new', 'middle']);
});

it('keeps a pinned query however old', () => {
  const pinnedQuery = createQuery('pinned', 1, { meta: { isPinned: true } });

  expect(getStoredNames([createQuery('new', 3), createQuery('middle', 2), pinnedQuery])).toEqual([
    'pinned',
    'new',
  ]);
});

it('stores the data of a failed refresh without its error', () => {
  const state = { status: 'error', error: new Error('Refresh failed'), data: [1] };

  expect(getStoredQueries([{ state }])[0].state).toMatchObject({
    status: 'success',
    error: null,
    data: [1],
  });
});
