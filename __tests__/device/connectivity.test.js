import { screen, waitFor } from '@testing-library/react-native';

import { changeAppState, renderSignedInApp, setAirplaneMode } from '../support';
import { setConnectedSilently } from '../support/native/netInfo';

it('notices a connection that returned while the app was in the background', async () => {
  await renderSignedInApp();
  setAirplaneMode(true);
  await screen.findByText('Offline');
  changeAppState('background');
  setConnectedSilently(true);

  changeAppState('active');

  await waitFor(() => expect(screen.queryByText('Offline')).toBeNull());
});
