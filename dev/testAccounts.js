// Test logins, through the dev server's outbox.
const { randomUUID } = require('node:crypto');
const { Agent } = require('node:http');
const { create } = require('axios');

/** Returns an axios client that talks to the server directly, whatever the app's network does. */
function createApiClient(baseURL, token) {
  return create({
    baseURL,
    adapter: 'http',
    proxy: false,
    httpAgent: new Agent({ keepAlive: false }),
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
}

const createEmail = () => `pilot-${randomUUID().slice(0, 8)}@example.org`;

async function readCode(serverUrl, email) {
  return (await createApiClient(serverUrl).get('/dev/outbox', { params: { email } })).data.code;
}

/** Signs in and accepts the notice. The same `email` again gives a second session. */
async function createTestAccount(serverUrl, email = createEmail()) {
  const anonymousApi = createApiClient(serverUrl);
  await anonymousApi.post('/auth/code', { email });
  const code = await readCode(serverUrl, email);
  const { token } = (await anonymousApi.post('/auth/verify', { email, code })).data;
  const api = createApiClient(serverUrl, token);
  const user = (await api.post('/me/disclaimer')).data;
  return { email, token, user, api };
}

/** Asks a question as `account`, and returns the id of its conversation. */
async function createConversation({ api }, text) {
  const { id } = (await api.post('/conversations', {})).data;
  await api.post(`/conversations/${id}/messages`, { id: randomUUID(), text });
  return id;
}

async function findDocument({ api }, code) {
  return (await api.get('/documents')).data.find((document) => document.code === code);
}

module.exports = {
  createApiClient,
  createConversation,
  createEmail,
  createTestAccount,
  findDocument,
  readCode,
};
