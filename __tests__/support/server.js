// Importing this module gives the test file its worker's dev server, behind a proxy.
import path from 'node:path';

import { createApiClient, createTestAccount, readCode } from '../../dev/testAccounts';
import { START_TIMEOUT_MS, ensureTestServer, getTestDatabaseUrl } from '../../dev/testServer';
import { NetworkProxy } from './network';

const SERVER_DIRECTORY = path.join(process.env.TEST_RUN_DIRECTORY, process.env.JEST_WORKER_ID);
// Short enough for a test to wait for the `timeout` fault.
const SERVER_ENVIRONMENT = { ANSWER_TIMEOUT_SECONDS: '8' };

export const network = new NetworkProxy();
export const devApi = createApiClient();

/** Returns `{email, token, user, api}`. Its `api` bypasses the proxy, like a second device. */
export const createAccount = (email) => createTestAccount(devApi.defaults.baseURL, email);

export const readSignInCode = (email) => readCode(devApi.defaults.baseURL, email);

export const getDatabaseUrl = () =>
  process.env.TEST_API_DATABASE_URL ?? getTestDatabaseUrl(SERVER_DIRECTORY);

export const setFaults = (faults) => devApi.put('/dev/faults', faults);

beforeAll(async () => {
  const serverUrl =
    process.env.TEST_API_URL ?? (await ensureTestServer(SERVER_DIRECTORY, SERVER_ENVIRONMENT));
  devApi.defaults.baseURL = serverUrl;
  process.env.EXPO_PUBLIC_API_URL = await network.start(serverUrl);
}, START_TIMEOUT_MS);

beforeEach(() => network.reset());

afterEach(() => setFaults({}));

afterAll(() => network.stop());
