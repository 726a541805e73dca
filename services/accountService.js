import { httpClient } from './httpClient';

/** @returns {Promise<{resendAfterSeconds: number}>} */
export async function requestCode(email) {
  return (await httpClient.post('/auth/code', { email })).data;
}

/** @returns {Promise<{token: string, user: object}>} */
export async function verifyCode({ email, code }) {
  return (await httpClient.post('/auth/verify', { email, code })).data;
}

export async function fetchProfile() {
  return (await httpClient.get('/me')).data;
}

export async function updateProfile(changes) {
  return (await httpClient.patch('/me', changes)).data;
}

export async function acceptNotice() {
  return (await httpClient.post('/me/disclaimer')).data;
}

export async function fetchQuota() {
  return (await httpClient.get('/me/quota')).data;
}

export async function deleteAccount() {
  await httpClient.delete('/me');
}
