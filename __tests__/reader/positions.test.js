import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createAccount,
  findDocument,
  network,
  pressButton,
  restartApp,
  setAirplaneMode,
} from '../support';
import {
  expectReaderAt,
  fetchSection,
  openReader,
  publishEdition,
  scrollPdfTo,
} from '../support/reader';

async function expectServerPage(account, page) {
  await waitFor(async () => {
    expect((await findDocument(account, 'Part-ORO')).lastView?.page).toBe(page);
  });
}

async function createAccountWithView(getPage) {
  const account = await createAccount();
  const { id, currentRevision } = await findDocument(account, 'Part-ORO');
  const page = await getPage(account, currentRevision.id);
  await account.api.put(`/documents/${id}/view`, { revisionId: currentRevision.id, page });
  return account;
}

describe('the last position', () => {
  it('reaches the server when the scrolling rests', async () => {
    const { account } = await openReader();

    await scrollPdfTo(6);

    await expectServerPage(account, 6);
  });

  it('is saved when the user leaves at once', async () => {
    const { account } = await openReader();

    await scrollPdfTo(6);
    screen.unmount();
    await openReader({ account });

    await expectReaderAt('Part-ORO', 6);
  });

  it('comes from another device', async () => {
    const account = await createAccountWithView(() => 11);

    await openReader({ account });

    await expectReaderAt('Part-ORO', 11);
  });

  it('is sent after an offline spell and a restart', async () => {
    const { account } = await openReader();
    await expectServerPage(account, 1);
    setAirplaneMode(true);
    await scrollPdfTo(6);
    await restartApp();

    setAirplaneMode(false);

    await expectServerPage(account, 6);
  });

  it('follows its rule into a new revision', async () => {
    const account = await createAccountWithView(
      async (viewer, revisionId) => (await fetchSection(viewer, revisionId, 'ORO.FTL.205')).page,
    );
    const { currentRevision } = await publishEdition(account);

    await openReader({ account });

    const { page } = await fetchSection(account, currentRevision.id, 'ORO.FTL.205');
    await expectReaderAt('Part-ORO', page);
  });

  it('is not shown to another account on the phone', async () => {
    await openReader({ page: 6 });
    screen.unmount();

    await openReader();

    await expectReaderAt('Part-ORO', 1);
  });
});

describe('revisions', () => {
  async function openAfterNewEdition(params) {
    const account = await createAccount();
    const earlierRevision = (await findDocument(account, 'Part-ORO')).currentRevision;
    const { currentRevision } = await publishEdition(account);
    await openReader({ account, ...params(earlierRevision) });
    return { account, earlierRevision, currentRevision };
  }

  async function expectRuleInRevision(account, { id, label }) {
    await screen.findByRole('button', { name: new RegExp(`${label} revision`) });
    await expectReaderAt('Part-ORO', (await fetchSection(account, id, 'ORO.FTL.205')).page);
  }

  it('clears the Updated badge on opening', async () => {
    const account = await createAccountWithView(() => 1);
    expect((await publishEdition(account)).isUpdated).toBe(true);

    await openReader({ account });

    await waitFor(async () => {
      expect((await findDocument(account, 'Part-ORO')).isUpdated).toBe(false);
    });
  });

  it('keeps the open revision when a newer one arrives', async () => {
    const { account, document } = await openReader({ page: 5 });

    await publishEdition(account);

    await screen.findByText('Earlier revision');
    expect(screen.getByText(document.currentRevision.label)).toBeOnTheScreen();
  });

  it('leads from an earlier revision to the same rule in the current one', async () => {
    const { account, currentRevision } = await openAfterNewEdition(({ id }) => ({
      revisionId: id,
      sectionRef: 'ORO.FTL.205',
    }));

    await pressButton('Open current');

    await expectRuleInRevision(account, currentRevision);
  });

  it('opens the same rule in the revision that the selector chooses', async () => {
    const { account, earlierRevision } = await openAfterNewEdition(() => ({
      sectionRef: 'ORO.FTL.205',
    }));

    await pressButton(/Choose a revision/);
    await pressButton(new RegExp(`^${earlierRevision.label}`));

    await expectRuleInRevision(account, earlierRevision);
  });

  it('says so when the requested rule is not in the revision', async () => {
    const { document } = await openReader({ sectionRef: 'ORO.XYZ.999' });

    const notice = `ORO.XYZ.999 is not in the ${document.currentRevision.label} revision`;
    expect(await screen.findByText(notice)).toBeOnTheScreen();
  });

  it('follows the document from the selector', async () => {
    const { account } = await openReader();

    await pressButton(/Choose a revision/);
    fireEvent(await screen.findByLabelText('Follow Part-ORO'), 'valueChange', true);

    await waitFor(async () => {
      expect((await findDocument(account, 'Part-ORO')).isFollowed).toBe(true);
    });
  });

  it('opens the changes of a revision from the selector', async () => {
    const { currentRevision } = await openAfterNewEdition(() => ({}));

    await pressButton(/Choose a revision/);
    fireEvent.press((await screen.findAllByText('See changes'))[0]);

    const changesRequest = new RegExp(`^GET /revisions/${currentRevision.id}/changes`);
    await waitFor(() => expect(network.getRequests(changesRequest)).not.toEqual([]));
  });
});
