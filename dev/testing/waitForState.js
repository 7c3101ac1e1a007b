/** Resolves once `predicate(state)` holds for `store`. */
export function waitForState(store, predicate) {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(checkState);
    function checkState(state) {
      if (!predicate(state)) return;
      unsubscribe();
      resolve(state);
    }
    checkState(store.getState());
  });
}
