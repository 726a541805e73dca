import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { streamAnswer } from '../services/answerStream';
import { isOnline } from '../services/connectivity';

const MAX_REPLAY_COUNT = 2;
const REPLAY_DELAY_MS = 700;

/** The exchanges that this device has started, by conversation id. They outlive the screen. */
export const useAnswerStore = create(() => ({ exchangesByConversation: {} }));

function updateExchanges(conversationId, update) {
  useAnswerStore.setState(({ exchangesByConversation }) => ({
    exchangesByConversation: {
      ...exchangesByConversation,
      [conversationId]: update(exchangesByConversation[conversationId] ?? []),
    },
  }));
}

function updateExchange({ conversationId, requestId }, getChanges) {
  updateExchanges(conversationId, (exchanges) =>
    exchanges.map((exchange) =>
      exchange.requestId === requestId ? { ...exchange, ...getChanges(exchange) } : exchange,
    ),
  );
}

/** Streams the answer, and replays it from its start when the connection drops. */
async function receiveAnswer(request, replayCount = 0) {
  updateExchange(request, () => ({ status: 'pending', citations: [], streamedText: '' }));
  try {
    return await streamAnswer({
      ...request,
      onToken: (text) =>
        updateExchange(request, ({ streamedText }) => ({
          status: 'streaming',
          streamedText: streamedText + text,
        })),
      onCitation: (citation) =>
        updateExchange(request, ({ citations }) => ({
          citations: [...citations, citation],
          streamedText: '',
        })),
    });
  } catch (error) {
    const isDropped = error.isNetworkError && !error.isTimeout && isOnline();
    if (!isDropped || replayCount === MAX_REPLAY_COUNT) throw error;
    await new Promise((resolve) => setTimeout(resolve, REPLAY_DELAY_MS));
    return receiveAnswer(request, replayCount + 1);
  }
}

function describeFailure(error) {
  if (error.code === 'question_limit') return { status: 'limited', resetAt: error.body.resetAt };
  // The server may hold the answer, so a retry must replay it and not ask again.
  return { status: 'interrupted', error };
}

/** Asks a question, or with an earlier `requestId` replays it. Resolves to the exchange. */
export async function askQuestion({ conversationId, question, requestId = randomUUID() }) {
  const request = { conversationId, question, requestId };
  // An unanswered exchange is the last one, and the new request replaces it.
  updateExchanges(conversationId, (exchanges) => [
    ...exchanges.filter(({ status }) => status !== 'limited' && status !== 'interrupted'),
    { requestId, question, status: 'pending', citations: [] },
  ]);
  const outcome = await receiveAnswer(request).catch(describeFailure);
  updateExchange(request, () => outcome);
  const exchanges = useAnswerStore.getState().exchangesByConversation[conversationId];
  return exchanges.find((exchange) => exchange.requestId === requestId);
}

export function clearExchanges(conversationId) {
  updateExchanges(conversationId, () => []);
}

export function clearAllExchanges() {
  useAnswerStore.setState({ exchangesByConversation: {} });
}
