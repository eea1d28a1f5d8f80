const zustand = jest.requireActual('zustand');
const stores: any[] = [];

export const { createStore, useStore } = zustand;

export function create(initialise?: unknown) {
  if (!initialise) return create;

  const store = zustand.create(initialise);
  stores.push(store);
  return store;
}

/** Empties the app's memory, as closing it does. */
export async function resetStores() {
  await Promise.all(stores.map(store => store.setState(store.getInitialState(), true)));
}
