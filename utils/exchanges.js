import { formatQuote } from './citations';

/**
 * A question with its answer.
 * @typedef {object} Exchange
 * @property {string} requestId
 * @property {string} question
 * @property {import('../services/schema').MessageOut['status'] | 'interrupted' | 'limited'} status
 *   `interrupted` (no complete reply) and `limited` (refused by the quota) exist on the device only.
 * @property {import('../services/schema').CitationOut[]} citations
 * @property {string} [streamedText] The clause whose citation has not arrived yet.
 * @property {boolean} [isWeakMatch]
 * @property {string | null} [missingPart]
 * @property {string} [resetAt] When a `limited` question can be asked again.
 */

export const WEAK_MATCH_TITLE = 'Closest rule found';
export const WEAK_MATCH_MESSAGE =
  'It may not settle your question. Read it in context before you rely on it.';

export const isAnswering = ({ status }) => status === 'pending' || status === 'streaming';

function pairMessages(messages) {
  const questions = new Map(
    messages.filter(({ role }) => role === 'user').map(({ requestId, text }) => [requestId, text]),
  );
  return messages
    .filter(({ role }) => role === 'assistant')
    .map((answer) => ({ ...answer, question: questions.get(answer.requestId) }));
}

export const isStoredOnServer = ({ status }) => ['done', 'no_source', 'failed'].includes(status);

/** Returns `messages` with the question and the answer of `exchange` at the end. */
export function appendExchange(messages, { question, ...answer }) {
  const { requestId } = answer;
  return [
    ...messages.filter((message) => message.requestId !== requestId),
    { requestId, role: 'user', status: 'done', text: question },
    { ...answer, role: 'assistant' },
  ];
}

/**
 * Merges the server's messages with the exchanges that this device has streamed. A finished stored
 * answer wins, since only it knows whether its revision has been superseded.
 * @returns {Exchange[]}
 */
export function mergeExchanges(messages, liveExchanges) {
  const exchangesById = new Map(pairMessages(messages).map((stored) => [stored.requestId, stored]));
  for (const live of liveExchanges) {
    const stored = exchangesById.get(live.requestId);
    if (!stored || isAnswering(stored)) exchangesById.set(live.requestId, live);
  }
  const exchanges = [...exchangesById.values()];
  const isRetried = ({ status, question }, index) =>
    status === 'failed' && exchanges[index + 1]?.question === question;
  return exchanges.filter((exchange, index) => !isRetried(exchange, index));
}

/** Returns the question and its quotes as plain text, each quote with its full citation. */
export function formatExchange({ question, citations, isWeakMatch }) {
  const caveats = isWeakMatch ? [`${WEAK_MATCH_TITLE}. ${WEAK_MATCH_MESSAGE}`] : [];
  return [question, ...caveats, ...citations.map(formatQuote)].join('\n\n');
}
