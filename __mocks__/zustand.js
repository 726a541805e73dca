// The real zustand, with a record of its stores, so that a test can restart the app.
const zustand = jest.requireActual('zustand');

const stores = [];

function create(initializer) {
  if (!initializer) return create;
  const store = zustand.create(initializer);
  stores.push(store);
  return store;
}

function resetStores() {
  for (const store of stores) store.setState(store.getInitialState(), true);
}

module.exports = { ...zustand, create, resetStores };
