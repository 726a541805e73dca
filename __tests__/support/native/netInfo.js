const listeners = new Set();
let state = { isConnected: true };

export function setConnected(isConnected) {
  state = { isConnected };
  for (const listener of listeners) listener(state);
}

export default {
  configure: () => {},
  fetch: async () => state,
  addEventListener(listener) {
    listeners.add(listener);
    listener(state);
    return () => listeners.delete(listener);
  },
};
