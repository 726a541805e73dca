const listeners = new Set();
let state = { isConnected: true };

const notifyListeners = () => listeners.forEach((listener) => listener(state));

/** Changes the connection without an event, as iOS does while the app is in the background. */
export function setConnectedSilently(isConnected) {
  state = { isConnected };
}

export function setConnected(isConnected) {
  setConnectedSilently(isConnected);
  notifyListeners();
}

export default {
  configure: () => {},
  refresh: async () => notifyListeners(),
  addEventListener(listener) {
    listeners.add(listener);
    listener(state);
    return () => listeners.delete(listener);
  },
};
