import { createStore } from '../../src/utils/createStore';

/** The `network` adapter. It starts online. */
export function createMemoryNetwork() {
  const store = createStore({ isOnline: true });

  return {
    subscribe(listener) {
      listener(store.getState().isOnline);
      return store.subscribe(({ isOnline }) => listener(isOnline));
    },
    isOnline: () => store.getState().isOnline,
    setOnline: (isOnline) => store.setState({ isOnline }),
  };
}
