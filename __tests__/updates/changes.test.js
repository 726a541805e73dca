import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setCredentials } from '../../services/httpClient';
import * as updateService from '../../services/updateService';
import { postNote } from '../notes/serverNotes';
import {
  createAccount,
  findDocument,
  network,
  pressButton,
  renderSignedInApp,
  setAirplaneMode,
} from '../support';
import { runSql } from '../support/database';
import { expectRevisionAt, fetchChanges, findExportedFile } from '../support/library';
import { fetchSection, publishEdition } from '../support/reader';

// Every sample edition rewords this rule.
const CHANGED_RULE = 'ORO.FTL.240';

let account, earlierDocument, currentDocument, changes;

const findChange = (changeType) => changes.find((change) => change.changeType === changeType);

const getListedRefs = () =>
  changes.map(({ sectionRef }) => sectionRef).filter((ref) => screen.queryByText(ref));

const getChangesUrl = ({ currentRevision }) => `readback://changes/${currentRevision.id}`;

async function renderChanges() {
  await renderSignedInApp({ account, url: getChangesUrl(currentDocument) });
  await screen.findByText(CHANGED_RULE);
}

async function postNoteOnChangedRule() {
  const section = await fetchSection(account, earlierDocument.currentRevision.id, CHANGED_RULE);
  const location = { sectionId: section.id, page: section.page };
  await postNote(account, earlierDocument, { text: 'Tell crewing', ...location });
}

beforeAll(async () => {
  account = await createAccount();
  earlierDocument = await findDocument(account, 'Part-ORO');
  currentDocument = await publishEdition(account);
  changes = await fetchChanges(account, currentDocument);
});

beforeEach(async () => {
  account = await createAccount();
});

describe('the list', () => {
  it('has every added, changed and removed section', async () => {
    await renderChanges();

    expect(getListedRefs()).toHaveLength(changes.length);
  });

  it.each([
    ['added', 'underline'],
    ['removed', 'line-through'],
  ])('marks %s words without relying on colour', async (type, textDecorationLine) => {
    const { diff } = changes.find(({ sectionRef }) => sectionRef === CHANGED_RULE);
    const words = diff.find((segment) => segment.type === type).text.trim();

    await renderChanges();

    expect(screen.getByText(words)).toHaveStyle({ textDecorationLine });
  });

  it('replaces a truncated diff with the complete one', async () => {
    const { id } = changes.find(({ isDiffTruncated }) => isDiffTruncated);
    const { diff } = (await account.api.get(`/changes/${id}`)).data;
    const lastParagraph = diff.at(-1).text.trim().split('\n').at(-1);
    await renderChanges();
    expect(screen.queryByText(lastParagraph)).toBeNull();

    fireEvent.press(screen.getAllByRole('button', { name: 'Show all' })[0]);

    expect(await screen.findByText(lastParagraph)).toBeVisible();
  });

  it('opens an added section at its page', async () => {
    const { sectionRef, changePage } = findChange('added');
    await renderChanges();

    await pressButton(`Open ${sectionRef} at page ${changePage}`);

    await expectRevisionAt(currentDocument.currentRevision.label, changePage);
  });

  it('opens a removed section in the previous revision', async () => {
    const { sectionRef, changePage } = findChange('removed');
    const { label } = earlierDocument.currentRevision;
    await renderChanges();

    await pressButton(`Open ${label} ${sectionRef} at page ${changePage}`);

    await expectRevisionAt(label, changePage);
  });

  it('shows the user’s note on a changed rule', async () => {
    await postNoteOnChangedRule();

    await renderChanges();

    expect(await screen.findByRole('button', { name: /^You have a note/ })).toHaveTextContent(
      /Tell crewing/,
    );
  });

  it('explains that a first revision has no changes', async () => {
    const url = getChangesUrl(await findDocument(account, 'Part-145'));

    await renderSignedInApp({ account, url });

    expect(await screen.findByText('Nothing to compare with')).toBeVisible();
  });

  it('explains a link to an unknown revision', async () => {
    await renderSignedInApp({ account, url: 'readback://changes/unknown' });

    expect(await screen.findByText('Revision not found')).toBeVisible();
  });
});

describe('applicability', () => {
  // No sample edition changes dated text.
  const setChangeDates = (assignments) =>
    runSql(`UPDATE section_changes SET ${assignments} WHERE id = '${findChange('changed').id}'`);

  afterEach(() => setChangeDates('applicable_from = NULL, applicable_until = NULL'));

  it.each([
    ["applicable_from = '2999-03-27'", 'Applies from 27 March 2999'],
    ["applicable_from = '2025-05-01'", /Applies since 1 May 2025$/],
    ["applicable_until = '2999-03-26'", 'Applies until 26 March 2999'],
  ])('dates a change with %s', async (assignment, expectedLabel) => {
    setChangeDates(assignment);

    await renderChanges();

    expect(screen.getByText(expectedLabel)).toBeVisible();
  });
});

describe('filters', () => {
  it('asks the server for binding rules only', async () => {
    await renderChanges();

    await pressButton('Rules only');

    await waitFor(() => expect(network.getRequests(/\/changes\?binding=true/)).toHaveLength(1));
  });

  it('limits the list to a subpart', async () => {
    const expectedRefs = changes
      .map(({ sectionRef }) => sectionRef)
      .filter((ref) => ref.includes('ORO.FTL'));
    await renderChanges();
    await pressButton('Filter by subpart');

    await pressButton(/^Subpart FTL/);

    await waitFor(() => expect(getListedRefs()).toEqual(expectedRefs));
  });

  it('limits the list to rules with the user’s notes', async () => {
    await postNoteOnChangedRule();
    await renderChanges();

    await pressButton('With my notes');

    await waitFor(() => expect(getListedRefs()).toEqual([CHANGED_RULE]));
  });

  it('lists nothing "With my notes" for a user without notes', async () => {
    await renderChanges();

    await pressButton('With my notes');

    expect(await screen.findByText('No changes match')).toBeVisible();
  });
});

describe('the CSV export', () => {
  it('shares the server’s file, with one byte order mark', async () => {
    const url = `/revisions/${currentDocument.currentRevision.id}/changes.csv`;
    const { data: expectedBytes } = await account.api.get(url, { responseType: 'arraybuffer' });
    await renderChanges();

    await pressButton('Export as CSV');

    expect(await findExportedFile(/Part-ORO-changes-\w+-\d+\.csv$/)).toBe(expectedBytes.toString());
  });

  it('keeps to the filters', async () => {
    await postNoteOnChangedRule();
    await renderChanges();
    await pressButton('With my notes');
    await waitFor(() => expect(getListedRefs()).toEqual([CHANGED_RULE]));

    await pressButton('Export as CSV');

    expect((await findExportedFile(/\.csv$/)).match(/^"ORO[^"]+"/gm)).toEqual([
      `"${CHANGED_RULE}"`,
    ]);
  });

  it('reports that it needs a connection', async () => {
    await renderChanges();
    setAirplaneMode(true);

    await pressButton('Export as CSV');

    expect(await screen.findByText(/^Could not export/)).toBeVisible();
  });
});

describe('a filter with more section keys than one request takes', () => {
  let revisionId, filter;

  beforeEach(() => {
    setCredentials({ token: account.token });
    const [firstKey, ...otherKeys] = changes.map(({ sectionKey }) => sectionKey);
    const unknownKeys = Array.from({ length: 250 }, () => randomUUID());
    revisionId = currentDocument.currentRevision.id;
    filter = { sectionKeys: [firstKey, ...unknownKeys, ...otherKeys] };
  });

  it('lists every change in order', async () => {
    expect(await updateService.fetchChanges(revisionId, filter, {})).toEqual(changes);
  });

  it('exports one file with one header', async () => {
    const expectedCsv = await updateService.fetchChangesCsv(revisionId, {});

    expect(await updateService.fetchChangesCsv(revisionId, filter)).toBe(expectedCsv);
  });
});
