import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { findDocumentRow, renderCategory } from '../library/libraryScreen';
import {
  createAccount,
  findDocument,
  openTab,
  pressButton,
  renderSignedInApp,
  restartApp,
  setAirplaneMode,
} from '../support';
import { expectRevisionAt, followDocuments } from '../support/library';
import { expectReaderAt, publishEdition } from '../support/reader';

const UPDATES_URL = 'readback://updates';

/** Publishes an edition, and returns it with the "Sep 2025 to Oct 2025" of its event. */
async function publishEvent(account) {
  const previousLabel = (await findDocument(account, 'Part-ORO')).currentRevision.label;
  const { currentRevision: revision } = await publishEdition(account);
  return { revision, span: `${previousLabel} to ${revision.label}` };
}

async function renderEvent(...followedCodes) {
  const account = await createAccount();
  await followDocuments(account, ...followedCodes);
  const event = await publishEvent(account);
  await renderSignedInApp({ account, url: UPDATES_URL });
  await screen.findByText(event.span);
  return { account, ...event };
}

describe('acceptance check 10', () => {
  let span;

  beforeEach(async () => {
    const account = await renderCategory();
    await pressButton('Follow Part-ORO');
    await screen.findByText('Following Part-ORO');
    ({ span } = await publishEvent(account));
  });

  it('shows the event in Updates', async () => {
    await openTab('Updates');

    expect(await screen.findByText(span)).toBeVisible();
  });

  it('shows the "Updated" badge in the Library', async () => {
    await waitFor(async () =>
      expect(await findDocumentRow('Part-ORO')).toHaveTextContent(/Updated/),
    );
  });

  it('clears the badge when the document is opened', async () => {
    fireEvent.press(await screen.findByText('Updated'));
    await expectReaderAt('Part-ORO', 1);

    await pressButton('Back');

    await screen.findByText('Continue reading');
    expect(screen.queryByText('Updated')).toBeNull();
  });
});

describe('an event', () => {
  it('has the summary and the counts', async () => {
    const { account } = await renderEvent();
    const [update] = (await account.api.get('/updates')).data;

    expect(screen.getByText(update.summary)).toBeVisible();
    expect(screen.getByText(`${update.addedCount} added`)).toBeVisible();
    expect(screen.getByText(`${update.changedCount} changed`)).toBeVisible();
    expect(screen.getByText(`${update.removedCount} removed`)).toBeVisible();
  });

  it('opens the Reader at its revision, even after a later one', async () => {
    const { account, revision, span } = await renderEvent();
    await screen.findByText((await publishEvent(account)).span);

    fireEvent.press(screen.getByText(span));

    await expectRevisionAt(revision.label, 1);
  });

  it('opens its changes', async () => {
    await renderEvent();

    await pressButton(/^See changes to Part-ORO/);

    expect(await screen.findByRole('heading', { name: 'Part-ORO changes' })).toBeOnTheScreen();
  });

  it('stays listed after an offline restart', async () => {
    const { span } = await renderEvent();
    setAirplaneMode(true);

    await restartApp({ url: UPDATES_URL });

    expect(await screen.findByText(span)).toBeVisible();
  });

  it('is listed on request if it is older than the account', async () => {
    const { span } = await publishEvent(await createAccount());
    await renderSignedInApp({ url: UPDATES_URL });
    await screen.findByText('No revisions since you joined');

    await pressButton('Show earlier revisions');

    expect(await screen.findByText(span)).toBeVisible();
  });
});

describe('the followed filter', () => {
  it('keeps the events of followed documents', async () => {
    const { span } = await renderEvent('Part-ORO');

    await pressButton('Followed');

    await screen.findByRole('button', { name: 'Followed', selected: true });
    expect(await screen.findByText(span)).toBeVisible();
  });

  it('hides the events of other documents', async () => {
    await renderEvent('Part-145');

    await pressButton('Followed');

    expect(await screen.findByText('No revisions since you joined')).toBeVisible();
  });

  it('says when no document is followed', async () => {
    await renderEvent();

    await pressButton('Followed');

    expect(await screen.findByText('You follow no documents yet')).toBeVisible();
  });
});
