// Replaces `zustand` in tests, as its testing guide advises, so that no state outlives a test.
import type * as Zustand from 'zustand';

const zustand = jest.requireActual<typeof Zustand>('zustand');
const storeResetters = new Set<() => void>();

function createResettableStore<State>(initializer: Zustand.StateCreator<State>) {
  const store = zustand.create(initializer);
  storeResetters.add(() => store.setState(store.getInitialState(), true));
  return store;
}

export function create<State>(initializer?: Zustand.StateCreator<State>) {
  return initializer ? createResettableStore(initializer) : createResettableStore;
}

export function resetStores() {
  storeResetters.forEach((resetStore) => resetStore());
}
