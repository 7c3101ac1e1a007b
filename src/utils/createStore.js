import { createEmitter } from './createEmitter';

/** Immutable state with change notification. `setState` merges a patch, or a function's patch. */
export function createStore(initialState) {
  let state = initialState;
  const changes = createEmitter();

  return {
    getState: () => state,
    setState(patch) {
      state = { ...state, ...(typeof patch === 'function' ? patch(state) : patch) };
      changes.emit(state);
    },
    subscribe: changes.subscribe,
  };
}
