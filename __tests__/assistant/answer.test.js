import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Share } from 'react-native';

import { SHORT_INDEPENDENCE_NOTICE } from '../../utils/notice';
import {
  createAccount,
  createConversation,
  devApi,
  network,
  pressButton,
  renderSignedInApp,
  setAirplaneMode,
  setFaults,
} from '../support';
import { expectReaderAt } from '../support/reader';
import {
  findFdpChip,
  FDP_QUESTION,
  QUESTION_REQUEST,
  askFollowUp,
  askQuestion,
  getRemainingCount,
  waitForAnswer,
} from './questions';

async function openFdpAnswer() {
  const account = await createAccount();
  const conversationId = await createConversation(account, FDP_QUESTION);
  const { messages } = (await account.api.get(`/conversations/${conversationId}`)).data;
  await renderSignedInApp({ account, url: `readback://answers/${conversationId}` });
  await waitForAnswer();
  return { account, citation: messages[1].citations[0] };
}

const pressFirstButton = (name) => fireEvent.press(screen.getAllByRole('button', { name })[0]);

describe('a cited answer', () => {
  it('acceptance check 2: streams with a chip that names an ORO section', async () => {
    await renderSignedInApp();

    await askQuestion(FDP_QUESTION);

    expect(await findFdpChip()).toBeOnTheScreen();
  });

  it('acceptance check 3: opens the Reader at the cited document and page', async () => {
    const { citation } = await openFdpAnswer();

    fireEvent.press(await findFdpChip());

    await expectReaderAt('Part-ORO', citation.page);
  });

  it('shows the edition of its quote', async () => {
    const { citation } = await openFdpAnswer();

    expect(screen.getAllByText(new RegExp(`^${citation.revisionLabel} edition`))[0]).toBeVisible();
  });

  it('shows the table that the clause refers to', async () => {
    await openFdpAnswer();

    expect(screen.getAllByText('13:00')[0]).toBeOnTheScreen();
  });

  it('explains the legal weight of its label', async () => {
    await openFdpAnswer();

    pressFirstButton('Rule: explain its legal weight');

    expect(await screen.findByText('Binding law')).toBeOnTheScreen();
  });

  it('copies a quote with its book, edition, rule and printed page', async () => {
    const { citation } = await openFdpAnswer();

    pressFirstButton('Copy quote');

    await screen.findByText('Copied');
    const source = (await Clipboard.getStringAsync()).split('\n').at(-1);
    expect(source).toContain(`${citation.bookTitle}, ${citation.revisionLabel} edition, Part-ORO`);
    expect(source).toMatch(new RegExp(`ORO\\.FTL\\.205.*, page ${citation.bookPage}$`));
  });

  it('shares the question with its cited quotes', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    await openFdpAnswer();

    await pressButton('Share conversation');

    expect(share).toHaveBeenCalledWith({
      message: expect.stringMatching(/^What is the maximum.*Source: .*ORO\.FTL\.205/s),
    });
  });

  it('is saved as a note on the cited page', async () => {
    const { account, citation } = await openFdpAnswer();

    await pressButton('Save as note');

    await waitFor(async () =>
      expect((await account.api.get('/notes')).data.notes).toContainEqual(
        expect.objectContaining({
          revisionId: citation.revisionId,
          page: citation.page,
          text: expect.stringContaining(FDP_QUESTION),
        }),
      ),
    );
  });

  it('says when its revision has been superseded', async () => {
    await openFdpAnswer();

    await devApi.post('/dev/editions');

    expect((await screen.findAllByText('This edition has been superseded'))[0]).toBeOnTheScreen();
  });
});

describe('no source', () => {
  beforeEach(async () => {
    await renderSignedInApp();
    await askQuestion('Best pizza in Rome?');
    await screen.findByText('No supporting rule found');
  });

  it('acceptance check 4: shows no answer text and no citation', () => {
    expect(screen.queryByText(/edition/)).toBeNull();
    expect(screen.queryByRole('button', { name: /· p\./ })).toBeNull();
  });

  it('does not read as a permission', () => {
    expect(screen.getByText(/does not mean that it is allowed/)).toBeOnTheScreen();
  });

  it('keeps the notice on the screen', () => {
    expect(screen.getByText(SHORT_INDEPENDENCE_NOTICE)).toBeOnTheScreen();
  });

  it('leads to Search', async () => {
    await pressButton('Search the library');

    expect(await screen.findByRole('tab', { name: 'Search' })).toBeSelected();
  });
});

describe('the stream', () => {
  it('takes one POST and one question of the quota', async () => {
    const account = await renderSignedInApp();

    await askQuestion(FDP_QUESTION);
    await waitForAnswer();

    expect(network.getRequests(QUESTION_REQUEST)).toHaveLength(1);
    expect(await getRemainingCount(account)).toBe(49);
  });

  it('replays the same answer after a dropped connection, at no further cost', async () => {
    const account = await renderSignedInApp();
    network.dropNextResponse(QUESTION_REQUEST);

    await askQuestion(FDP_QUESTION);
    await waitForAnswer();

    expect(network.getRequests(QUESTION_REQUEST)).toHaveLength(2);
    expect(await getRemainingCount(account)).toBe(49);
  });

  it('resumes an interrupted answer when the connection returns', async () => {
    await openFdpAnswer();
    network.setReachable(false);
    await askFollowUp('Best pizza in Rome?');
    await screen.findByText('The answer did not arrive');

    setAirplaneMode(true);
    setAirplaneMode(false);

    expect(await screen.findByText('No supporting rule found')).toBeOnTheScreen();
  });

  it('is pending until the server times out, and then fails', async () => {
    await renderSignedInApp();
    await setFaults({ timeout: true });

    await askQuestion(FDP_QUESTION);

    expect(screen.getByLabelText('Finding the rule')).toBeOnTheScreen();
    expect(await screen.findByText('The assistant could not answer')).toBeOnTheScreen();
  });

  it('replaces a failed answer with its retry', async () => {
    await renderSignedInApp();
    await setFaults({ answerError: true });
    await askQuestion(FDP_QUESTION);
    await screen.findByText('The assistant could not answer');
    await setFaults({});

    await pressButton('Retry');

    await waitForAnswer();
    expect(screen.queryByText('The assistant could not answer')).toBeNull();
  });

  it('does not repeat a question that the quota refused', async () => {
    await renderSignedInApp();
    await setFaults({ questionLimit: true });

    await askQuestion(FDP_QUESTION);

    await screen.findByText('Daily question limit reached');
    expect(network.getRequests(QUESTION_REQUEST)).toHaveLength(1);
  });

  it('ends the session on a 401', async () => {
    await openFdpAnswer();
    await setFaults({ unauthorized: true });

    await askFollowUp('And with an extension?');

    expect(await screen.findByText('Your session expired')).toBeOnTheScreen();
  });
});

describe('a conversation', () => {
  it('continues with a follow-up', async () => {
    const { account } = await openFdpAnswer();

    await askFollowUp('Best pizza in Rome?');

    await screen.findByText('No supporting rule found');
    expect(await findFdpChip()).toBeOnTheScreen();
    expect((await account.api.get('/conversations')).data).toHaveLength(1);
  });

  it('disables follow-ups offline', async () => {
    await openFdpAnswer();

    setAirplaneMode(true);

    await waitFor(() => expect(screen.getByLabelText('Follow-up question')).toBeDisabled());
  });

  it('is deleted from its own screen', async () => {
    await openFdpAnswer();

    await pressButton('Delete conversation');
    await pressButton('Delete');

    expect(await screen.findByText('Ask your first question')).toBeOnTheScreen();
  });

  it('of another account is not found', async () => {
    const conversationId = await createConversation(await createAccount(), FDP_QUESTION);

    await renderSignedInApp({ url: `readback://answers/${conversationId}` });

    expect(await screen.findByText('Conversation not found')).toBeOnTheScreen();
  });
});
