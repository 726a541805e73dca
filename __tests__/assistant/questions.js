import { screen } from '@testing-library/react-native';

import { pressButton, typeInto } from '../support';

export const FDP_QUESTION = 'What is the maximum daily FDP?';
const FDP_CHIP = /Part-ORO · ORO\.FTL\.205.* · p\.\s\d+/;
export const QUESTION_REQUEST = /^POST \/conversations\/.+\/messages/;

export async function askQuestion(text) {
  await typeInto('Question', text);
  await pressButton('Send');
  await screen.findByRole('heading', { name: 'Answer' });
}

export async function askFollowUp(text) {
  await typeInto('Follow-up question', text);
  await pressButton('Send');
}

export const findFdpChip = async () =>
  (await screen.findAllByRole('button', { name: FDP_CHIP }))[0];

export const waitForAnswer = () => screen.findByRole('button', { name: 'Copy answer' });

export async function getRemainingCount({ api }) {
  return (await api.get('/me/quota')).data.remaining;
}
