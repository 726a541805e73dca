import { HttpStatusCode } from 'axios';
import EventSource from 'react-native-sse';

import { getApiUrl } from '../config/api';
import { ApiError, getAuthHeaders, reportUnauthorized } from './httpClient';

// The server fails an answer after 45 s. The library reports nothing when a stream stalls or ends
// early, so the client keeps its own deadline.
export const STREAM_TIMEOUT_MS = 50_000;

function parseErrorBody(text) {
  try {
    return JSON.parse(text);
  } catch {
    // A proxy's error page is not JSON.
    return undefined;
  }
}

/**
 * Sends a question in one POST and streams its answer. The same `requestId` again replays the
 * stored answer and costs no quota.
 * @returns {Promise<import('./schema').AnswerOutcome>} Rejects with an ApiError.
 */
export function streamAnswer({ conversationId, requestId, question, onToken, onCitation }) {
  const authHeaders = getAuthHeaders();
  const source = new EventSource(`${getApiUrl()}/conversations/${conversationId}/messages`, {
    method: 'POST',
    headers: { ...authHeaders, 'Content-Type': 'application/json' },
    body: JSON.stringify({ id: requestId, text: question }),
    // The defaults wait before the POST and repeat it every 5 s.
    pollingInterval: 0,
    timeoutBeforeConnection: 0,
    // The server's line ending. Detection warns whenever the headers arrive before the first event.
    lineEndingCharacter: '\r\n',
  });
  let timer;

  return new Promise((resolve, reject) => {
    timer = setTimeout(
      () => reject(Object.assign(new ApiError(), { isTimeout: true })),
      STREAM_TIMEOUT_MS,
    );
    source.addEventListener('token', ({ data }) => onToken(JSON.parse(data).text));
    source.addEventListener('citation', ({ data }) => onCitation(JSON.parse(data)));
    source.addEventListener('done', ({ data }) => resolve(JSON.parse(data)));
    source.addEventListener('error', ({ xhrStatus, xhrState, message }) => {
      // A refusal is reported twice, and only the last report holds the whole body.
      if (xhrState === XMLHttpRequest.LOADING) return;
      if (xhrStatus === HttpStatusCode.Unauthorized) reportUnauthorized(authHeaders.Authorization);
      const isRefused = xhrStatus >= HttpStatusCode.BadRequest;
      reject(isRefused ? new ApiError(xhrStatus, parseErrorBody(message)) : new ApiError());
    });
  }).finally(() => {
    clearTimeout(timer);
    source.removeAllEventListeners();
    source.close();
  });
}
