import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { PAGE_SIZE } from '../../hooks/queryConfig';
import { MAX_QUERY_LENGTH } from '../../utils/search';
import {
  network,
  openTab,
  pressButton,
  renderSignedInApp,
  restartApp,
  setAirplaneMode,
  typeInto,
} from '../support';
import { expectReaderAt, openReader } from '../support/reader';

const SEARCH_URL = 'readback://search';
const FIELD_LABEL = 'Search the library';
const SOURCE_PATTERN = / · page \d+$/;
const QUERY = 'accountable manager';

const getSearchRequests = () => network.getRequests(/^GET \/search/);

const getHitCodes = () => [
  ...new Set(screen.getAllByText(SOURCE_PATTERN).map((text) => text.props.children.split(' ·')[0])),
];

async function renderSearch(query) {
  const account = await renderSignedInApp({ url: SEARCH_URL });
  await typeInto(FIELD_LABEL, query);
  return account;
}

async function fetchFirstHit({ api }, query) {
  return (await api.get('/search', { params: { q: query } })).data[0];
}

async function openFirstHit() {
  fireEvent.press((await screen.findAllByText(SOURCE_PATTERN))[0]);
}

async function chooseFilter(label, optionName) {
  await pressButton(`Filter by ${label}`);
  await pressButton(optionName);
}

describe('acceptance check 5', () => {
  it('lists snippets with the term highlighted', async () => {
    await renderSearch(QUERY);

    const [highlight] = await screen.findAllByText(/^accountable manager$/i);

    expect(highlight).toHaveProp('testID', 'highlight');
  });

  it('opens the Reader at the page of a tapped hit', async () => {
    const { documentCode, page } = await fetchFirstHit(await renderSearch(QUERY), QUERY);

    await openFirstHit();

    await expectReaderAt(documentCode, page);
  });
});

describe('hits', () => {
  it('marks the clause of a tapped hit', async () => {
    await renderSearch('"worked examples"');
    await openFirstHit();

    await pressButton('Show as text');

    const row = (await screen.findAllByTestId('text-row')).find((entry) =>
      within(entry).queryByTestId('marked-block'),
    );
    expect(row).toHaveTextContent(/worked examples/);
  });

  it('dates text that does not apply yet', async () => {
    await renderSearch('"worked examples"');

    expect(await screen.findByText('Applies from 1 January 2035')).toBeVisible();
  });

  it('loads the next page at the end of the list', async () => {
    await renderSearch('flight');
    await screen.findAllByText(SOURCE_PATTERN);

    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

    await waitFor(() =>
      expect(screen.UNSAFE_getByType(FlatList).props.data.length).toBeGreaterThan(PAGE_SIZE),
    );
  });

  it('hands a query without matches to the assistant', async () => {
    await renderSearch('zzzzqq');
    await screen.findByText('No matches; try the assistant');

    await pressButton('Ask the assistant');

    await waitFor(() => expect(screen.getByLabelText('Question')).toHaveDisplayValue('zzzzqq'));
  });

  it('offers a retry when the server is unreachable', async () => {
    await renderSignedInApp({ url: SEARCH_URL });
    network.setReachable(false);
    await typeInto(FIELD_LABEL, QUERY);
    await screen.findByText('Could not search');
    network.setReachable(true);

    await pressButton('Retry');

    expect(await screen.findAllByText(SOURCE_PATTERN)).not.toHaveLength(0);
  });
});

describe('the query', () => {
  it('does not bring back the hits of a cleared one while it loads', async () => {
    await renderSearch(QUERY);
    await screen.findAllByText(SOURCE_PATTERN);
    await pressButton('Clear');

    await pressButton(/^FCL.060/);

    expect(screen.queryByText(SOURCE_PATTERN)).toBeNull();
  });

  it('is sent once for a burst of keystrokes', async () => {
    await renderSignedInApp({ url: SEARCH_URL });
    const field = await screen.findByLabelText(FIELD_LABEL);

    for (const text of ['re', 'res', 'rest']) fireEvent.changeText(field, text);

    await screen.findAllByText(SOURCE_PATTERN);
    expect(getSearchRequests()).toEqual([expect.stringContaining('q=rest&')]);
  });

  it.each([
    ['one character', ' a ', 'Type at least 2 characters'],
    ['too many characters', 'a'.repeat(MAX_QUERY_LENGTH + 1), /^Shorten your search to 200/],
  ])('is not sent with %s', async (name, text, message) => {
    await renderSearch(text);

    expect(await screen.findByText(message)).toBeVisible();
    expect(getSearchRequests()).toEqual([]);
  });

  it('comes from a link', async () => {
    await renderSignedInApp({ url: `${SEARCH_URL}?query=rest%20period` });

    expect(await screen.findByLabelText(FIELD_LABEL)).toHaveDisplayValue('rest period');
    expect(await screen.findAllByText(SOURCE_PATTERN)).not.toHaveLength(0);
  });
});

describe('filters', () => {
  it('limits the hits to a category', async () => {
    await renderSearch(QUERY);

    await chooseFilter('category', 'Air Operations');

    await waitFor(() => expect(getHitCodes()).toEqual(['Part-ORO']));
  });

  it('limits the hits to a part', async () => {
    await renderSignedInApp({ url: SEARCH_URL });
    await chooseFilter('part', /^Part-145/);

    await typeInto(FIELD_LABEL, QUERY);

    await waitFor(() => expect(getHitCodes()).toEqual(['Part-145']));
  });

  it('drops a part that is not in the chosen category', async () => {
    await renderSignedInApp({ url: `${SEARCH_URL}?part=Part-145` });

    await chooseFilter('category', 'Air Operations');

    expect(await screen.findByRole('button', { name: 'Filter by part' })).toBeVisible();
  });

  it('offers to search without the filter that left no matches', async () => {
    await renderSignedInApp({ url: `${SEARCH_URL}?query=FDP&part=Part-66` });

    await pressButton('Search without filters');

    await waitFor(() => expect(getHitCodes()).toContain('Part-ORO'));
  });
});

describe('recent searches', () => {
  beforeEach(async () => {
    await renderSearch(QUERY);
    await openFirstHit();
    await restartApp({ url: SEARCH_URL });
  });

  it('repeats one after a restart', async () => {
    await pressButton(QUERY);

    await waitFor(() => expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue(QUERY));
  });

  it('clears them', async () => {
    await pressButton('Clear recent searches');

    await waitFor(() => expect(screen.queryByText(QUERY)).toBeNull());
  });
});

describe('without the server', () => {
  async function openSearchWithDownload() {
    await openReader({ code: 'Part-145' });
    await pressButton('Back');
    await openTab('Search');
  }

  it('covers the downloaded documents in airplane mode, and says so', async () => {
    await openSearchWithDownload();
    setAirplaneMode(true);

    await typeInto(FIELD_LABEL, QUERY);

    await waitFor(() => expect(getHitCodes()).toEqual(['Part-145']));
    expect(screen.getByText('Searching 1 downloaded document only')).toBeVisible();
  });

  it('covers the downloaded documents on a network that does not reach it', async () => {
    await openSearchWithDownload();
    network.setReachable(false);

    await typeInto(FIELD_LABEL, QUERY);

    await waitFor(() => expect(getHitCodes()).toEqual(['Part-145']));
  });

  it('covers the whole library again after reconnecting', async () => {
    await openSearchWithDownload();
    setAirplaneMode(true);
    await typeInto(FIELD_LABEL, QUERY);
    await screen.findAllByText(SOURCE_PATTERN);

    setAirplaneMode(false);

    await waitFor(() => expect(getHitCodes()).toContain('Part-ORO'));
  });

  it('asks for a connection when nothing is downloaded', async () => {
    await renderSignedInApp({ url: SEARCH_URL });

    setAirplaneMode(true);

    expect(await screen.findByText('Search needs a connection')).toBeVisible();
  });
});
