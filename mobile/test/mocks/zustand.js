const zustand = jest.requireActual('zustand');

const stores = [];

function create(createState) {
  const store = zustand.create(createState);
  stores.push(store);
  return store;
}

/** Returns each store of the app's modules to its initial state. */
function resetStores() {
  stores.forEach((store) => store.setState(store.getInitialState(), true));
}

module.exports = { ...zustand, create, resetStores };
