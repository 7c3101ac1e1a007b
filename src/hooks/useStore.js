import { useSyncExternalStore } from 'react';

const selectAll = (state) => state;

/** Subscribes to `store`. `selector` returns a part of the state, never a new object or array. */
export function useStore(store, selector = selectAll) {
  return useSyncExternalStore(store.subscribe, () => selector(store.getState()));
}
