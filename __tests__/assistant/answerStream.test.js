// Streams that the real server never sends, from a loopback server.
import { createServer } from 'node:http';

import { STREAM_TIMEOUT_MS, streamAnswer } from '../../services/answerStream';

const REQUEST = { conversationId: 'conversation', requestId: 'request', question: 'Fuel?' };
let server;

async function startServer(status, body) {
  server = createServer((request, response) =>
    response.writeHead(status, { Connection: 'close' }).end(body),
  );
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  process.env.EXPO_PUBLIC_API_URL = `http://127.0.0.1:${server.address().port}`;
}

afterEach(async () => {
  jest.useRealTimers();
  await new Promise((resolve) => server.close(resolve));
});

it('times out when the stream ends without its last event', async () => {
  await startServer(200, 'event: token\r\ndata: {"text": "Fuel"}\r\n\r\n');
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });

  const answer = streamAnswer({
    ...REQUEST,
    onToken: () => jest.advanceTimersByTime(STREAM_TIMEOUT_MS),
  });

  await expect(answer).rejects.toMatchObject({ isTimeout: true });
});

it('reports the status of an error page that is not JSON', async () => {
  await startServer(502, '<h1>Bad Gateway</h1>');

  await expect(streamAnswer(REQUEST)).rejects.toMatchObject({ status: 502, body: undefined });
});
