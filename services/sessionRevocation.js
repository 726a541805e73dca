/** Tokens of sessions that the device has signed out of, kept until the server has ended them. */
import { Mutex } from 'async-mutex';
import { HttpStatusCode } from 'axios';

import { isOnline } from './connectivity';
import { httpClient } from './httpClient';
import { deleteSecret, readSecret, writeSecret } from './secretStorage';

const PENDING_TOKENS_KEY = 'readback.pendingRevocations.v1';

const storageMutex = new Mutex();

const readPendingTokens = async () => JSON.parse((await readSecret(PENDING_TOKENS_KEY)) ?? '[]');

function updatePendingTokens(update) {
  return storageMutex.runExclusive(async () => {
    const tokens = update(await readPendingTokens());
    if (tokens.length === 0) await deleteSecret(PENDING_TOKENS_KEY);
    else await writeSecret(PENDING_TOKENS_KEY, JSON.stringify(tokens));
  });
}

async function revokeSession(token) {
  await httpClient.post('/auth/sign-out', undefined, {
    headers: { Authorization: `Bearer ${token}` },
    // A 401 means that the session has already ended. A captive portal answers 200.
    validateStatus: (code) =>
      [HttpStatusCode.NoContent, HttpStatusCode.Unauthorized].includes(code),
  });
}

export function queueRevocation(token) {
  return updatePendingTokens((tokens) => [...tokens, token]);
}

export async function sendPendingRevocations() {
  if (!isOnline()) return;
  for (const token of await readPendingTokens()) {
    await revokeSession(token);
    await updatePendingTokens((tokens) => tokens.filter((pending) => pending !== token));
  }
}
