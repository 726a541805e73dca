// Replaces the native modules, and nothing else.
import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { WebSocket } from 'ws';
import XMLHttpRequest from 'xhr2';

import { resetFileSystem } from './native/fileSystem';
import { setConnected } from './native/netInfo';
import { resetPushDevice } from './native/notifications';
import { secrets } from './native/secureStore';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => ({
  ...require('react-native-keyboard-controller/jest'),
  // Named host components, so that a test can find them among an element's ancestors.
  KeyboardAvoidingView: 'KeyboardAvoidingView',
  KeyboardStickyView: 'KeyboardStickyView',
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('./native/netInfo'));
jest.mock('expo-secure-store', () => require('./native/secureStore'));
jest.mock('expo-clipboard', () => require('./native/clipboard'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-notifications', () => require('./native/notifications'));
jest.mock('expo-file-system', () => require('./native/fileSystem'));
jest.mock('react-native-pdf', () => require('./native/pdf'));

// FlashList asks the native views for their sizes.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// Importing @react-navigation/stack prints this in every test file. Other warnings still show.
const IGNORED_WARNING_PATTERN = /^InteractionManager has been deprecated/;
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!IGNORED_WARNING_PATTERN.test(message)) printWarning(message, ...details);
};

globalThis.XMLHttpRequest = XMLHttpRequest;
globalThis.WebSocket = WebSocket;

beforeEach(async () => {
  await AsyncStorage.clear();
  secrets.clear();
  resetFileSystem();
  resetPushDevice();
  setConnected(true);
});
