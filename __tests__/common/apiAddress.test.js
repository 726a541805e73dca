import Constants from 'expo-constants';

import { getApiUrl } from '../../config/api';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

beforeEach(() => {
  process.env.EXPO_PUBLIC_API_URL = '';
  process.env.EXPO_PUBLIC_API_PORT = '8000';
  Constants.expoConfig.hostUri = undefined;
});

it('finds the dev server on the computer that serves the bundle', () => {
  Constants.expoConfig.hostUri = 'laptop.test:8081';

  expect(getApiUrl()).toBe('http://laptop.test:8000');
});

it('prefers the configured address, without its trailing slash', () => {
  Constants.expoConfig.hostUri = 'laptop.test:8081';
  process.env.EXPO_PUBLIC_API_URL = 'https://api.test/';

  expect(getApiUrl()).toBe('https://api.test');
});

it('names the setting that a release build lacks', () => {
  expect(getApiUrl).toThrow('EXPO_PUBLIC_API_URL');
});
