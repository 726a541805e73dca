import { HttpStatusCode, create, isCancel } from 'axios';

import { getApiUrl } from '../config/api';

const REQUEST_TIMEOUT_MS = 20_000;

/** A refused or unanswered request. `status` is undefined when no reply arrived. */
export class ApiError extends Error {
  constructor(status, body) {
    super(status ? `API replied with status ${status}` : 'API did not reply');
    this.name = 'ApiError';
    this.status = status;
    this.body = body;
    this.code = body?.code;
    this.isNetworkError = !status;
  }
}

let credentials = null;

/** @param {{token: string, onExpired: () => void} | null} nextCredentials */
export function setCredentials(nextCredentials) {
  credentials = nextCredentials;
}

export function getAuthHeaders() {
  return credentials ? { Authorization: `Bearer ${credentials.token}` } : {};
}

/** Ends the session after a 401, unless the refused header belongs to an earlier session. */
export function reportUnauthorized(authorizationHeader) {
  if (credentials && authorizationHeader === getAuthHeaders().Authorization) {
    credentials.onExpired();
  }
}

export const httpClient = create({ timeout: REQUEST_TIMEOUT_MS });

httpClient.interceptors.request.use(
  (request) => {
    request.baseURL = getApiUrl();
    request.headers.set(getAuthHeaders(), false);
    return request;
  },
  null,
  // Binds a request to the account that was signed in when it was made.
  { synchronous: true },
);

httpClient.interceptors.response.use(null, (error) => {
  if (isCancel(error)) throw error;
  if (error.response?.status === HttpStatusCode.Unauthorized) {
    reportUnauthorized(error.config.headers.Authorization);
  }
  throw new ApiError(error.response?.status, error.response?.data);
});
