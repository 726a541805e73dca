import { Platform } from 'react-native';

const NUMERIC_READER_PARAMS = { page: Number, blockIndex: Number };
const isTrue = (text) => text === 'true';

export const linking = {
  prefixes: ['readback://'],
  config: {
    // The API's routes own the root, so the portal stands under `experiments.baseUrl` of app.json.
    path: Platform.OS === 'web' ? 'app' : undefined,
    // A deep link opens above the tabs, so that Back stays inside the app.
    initialRouteName: 'Tabs',
    screens: {
      SignIn: 'sign-in',
      Tabs: {
        screens: {
          Library: 'library',
          Search: 'search',
          Ask: 'ask',
          Notes: 'notes',
          Updates: 'updates',
        },
      },
      Answer: 'answers/:conversationId',
      Reader: { path: 'documents/:documentId', parse: NUMERIC_READER_PARAMS },
      Changes: { path: 'changes/:revisionId', parse: { rulesOnly: isTrue, withNotes: isTrue } },
      Settings: 'settings',
    },
  },
};
