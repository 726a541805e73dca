import { getApiUrl } from '../config/api';
import { getRetryDelay } from '../utils/backoff';
import { reportUnauthorized } from './httpClient';

const UNAUTHORIZED_CLOSE_CODE = 4401;

/** Connects to the API's /live WebSocket, and again whenever the connection drops. */
export function openLiveSocket(token, { onNotesChange, onLibraryChange }) {
  let socket = null;
  let failureCount = 0;
  let retryTimer;

  function handleMessage(event) {
    const { topic } = JSON.parse(event.data);
    // The server does not replay what changed while the socket was down.
    if (topic === 'notes' || topic === 'ready') onNotesChange();
    if (topic === 'library' || (topic === 'ready' && failureCount > 0)) onLibraryChange();
    failureCount = 0;
  }

  function close() {
    clearTimeout(retryTimer);
    if (socket === null) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function reconnect() {
    close();
    socket = new WebSocket(`${getApiUrl().replace(/^http/, 'ws')}/live`);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = handleMessage;
    // A close event follows every error.
    socket.onerror = () => {};
    socket.onclose = ({ code }) => {
      if (code === UNAUTHORIZED_CLOSE_CODE) reportUnauthorized(`Bearer ${token}`);
      failureCount += 1;
      retryTimer = setTimeout(reconnect, getRetryDelay(failureCount));
    };
  }

  reconnect();
  return { reconnect, close };
}
