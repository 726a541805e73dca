import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PAGE_SIZE } from '../../hooks/queryConfig';
import {
  createAccount,
  createConversation,
  network,
  pressButton,
  renderSignedInApp,
  restartApp,
  setAirplaneMode,
  typeInto,
} from '../support';
import { findFdpChip, FDP_QUESTION, askQuestion, waitForAnswer } from './questions';

async function createAccountWithQuestions(questions) {
  const account = await createAccount();
  for (const question of questions) await createConversation(account, question);
  return account;
}

const listQuestions = (count) => Array.from({ length: count }, (_, index) => `Pizza ${index + 1}?`);

describe('question box', () => {
  it('acceptance check 12: is disabled in airplane mode', async () => {
    await renderSignedInApp();

    setAirplaneMode(true);

    expect(await screen.findByPlaceholderText('Assistant needs a connection')).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('keeps typed text and says why it is disabled when the connection goes', async () => {
    await renderSignedInApp();
    await typeInto('Question', FDP_QUESTION);

    setAirplaneMode(true);

    expect(await screen.findByText('Assistant needs a connection')).toBeOnTheScreen();
    expect(screen.getByLabelText('Question')).toHaveDisplayValue(FDP_QUESTION);
  });

  it('refuses a question of two characters', async () => {
    await renderSignedInApp();

    await typeInto('Question', ' ab ');
    await pressButton('Send');

    expect(await screen.findByText('Type at least 3 characters')).toBeOnTheScreen();
  });

  it('refuses a question of 1,001 characters without cutting it', async () => {
    const question = 'a'.repeat(1001);
    await renderSignedInApp();

    await typeInto('Question', question);

    expect(await screen.findByText('1 character too long. The limit is 1,000.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Question')).toHaveDisplayValue(question);
  });

  it('keeps the question when the server is unreachable', async () => {
    await renderSignedInApp();
    await screen.findByText('Ask your first question');
    network.setReachable(false);

    await typeInto('Question', FDP_QUESTION);
    await pressButton('Send');

    expect(await screen.findByText(/cannot reach its server/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Question')).toHaveDisplayValue(FDP_QUESTION);
  });

  it('is filled by a link that carries a question', async () => {
    await renderSignedInApp({ url: 'readback://ask?question=night%20rating' });

    expect(await screen.findByDisplayValue('night rating')).toBeOnTheScreen();
  });

  it('asks an example question with one tap', async () => {
    await renderSignedInApp();

    await pressButton(/maximum daily FDP/);

    expect(await findFdpChip()).toBeOnTheScreen();
  });
});

describe('quota', () => {
  it('acceptance check 11: after 50 questions, another shows the limit and its reset time', async () => {
    const account = await renderSignedInApp();
    await screen.findByText('Ask your first question');
    for (const question of listQuestions(50)) await createConversation(account, question);

    await askQuestion(FDP_QUESTION);

    expect(await screen.findByText('Daily question limit reached')).toBeOnTheScreen();
    expect(screen.getByText(/You can ask again .*at \d\d:\d\d/)).toBeOnTheScreen();
  });

  it('disables the box once the last question is used', async () => {
    await renderSignedInApp({ account: await createAccountWithQuestions(listQuestions(49)) });
    await screen.findByText('1 question left');
    await askQuestion(FDP_QUESTION);
    await waitForAnswer();

    await pressButton('Back');

    await waitFor(() => expect(screen.getByLabelText('Question')).toBeDisabled());
    expect(screen.getByText('Daily question limit reached')).toBeOnTheScreen();
  });
});

describe('scope chips', () => {
  it('leaves a removed scope out of the question, and in the profile', async () => {
    const account = await createAccount();
    await account.api.patch('/me', { scopes: ['private', 'helicopter'] });
    await renderSignedInApp({ account });

    await pressButton('Remove preference: Helicopters');
    await askQuestion(FDP_QUESTION);

    expect(await screen.findByText('For: Private flying')).toBeOnTheScreen();
    expect((await account.api.get('/me')).data.scopes).toEqual(['private', 'helicopter']);
  });
});

describe('conversation list', () => {
  it('shows a new conversation under Today, with its document', async () => {
    await renderSignedInApp();
    await askQuestion(FDP_QUESTION);
    await waitForAnswer();

    await pressButton('Back');

    expect(await screen.findByText(/^Part-ORO · \d\d:\d\d$/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('lists the newest conversation first', async () => {
    await renderSignedInApp({ account: await createAccountWithQuestions(listQuestions(2)) });

    const titles = await screen.findAllByText(/^Pizza/);

    expect(titles.map(({ props }) => props.children)).toEqual(['Pizza 2?', 'Pizza 1?']);
  });

  it('loads the next page at the end of the list', async () => {
    const account = await createAccountWithQuestions(listQuestions(PAGE_SIZE + 1));
    await renderSignedInApp({ account });

    fireEvent(await screen.findByText(`Pizza ${PAGE_SIZE}?`), 'endReached');

    await waitFor(() =>
      expect(
        network.getRequests(new RegExp(`^GET /conversations.*offset=${PAGE_SIZE}`)),
      ).toHaveLength(1),
    );
  });

  it('deletes a conversation after a long press and a confirmation', async () => {
    const account = await createAccountWithQuestions(['Pizza?']);
    await renderSignedInApp({ account });

    fireEvent(await screen.findByText('Pizza?'), 'longPress');
    await pressButton('Delete');

    expect(await screen.findByText('Ask your first question')).toBeOnTheScreen();
    expect((await account.api.get('/conversations')).data).toEqual([]);
  });

  it('loads after a retry when the server was unreachable', async () => {
    const account = await createAccountWithQuestions(['Pizza?']);
    network.setReachable(false);
    await renderSignedInApp({ account });
    await screen.findByText('Could not load your conversations');

    network.setReachable(true);
    await pressButton('Retry');

    expect(await screen.findByText('Pizza?')).toBeOnTheScreen();
  });

  it('opens an answer offline after a restart, though it was only streamed', async () => {
    network.dropResponses(/^GET \/conversations\/./);
    await renderSignedInApp();
    await askQuestion(FDP_QUESTION);
    await waitForAnswer();
    await pressButton('Back');
    await screen.findByText('Today');
    setAirplaneMode(true);
    await restartApp();

    await pressButton(/maximum daily FDP/);

    expect(await findFdpChip()).toBeOnTheScreen();
  });
});
