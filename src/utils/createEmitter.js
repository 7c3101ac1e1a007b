/** A list of listeners. `subscribe` returns its unsubscribe function; `emit`, the listeners' results. */
export function createEmitter() {
  let listeners = [];

  return {
    subscribe(listener) {
      listeners = [...listeners, listener];
      return () => {
        listeners = listeners.filter((other) => other !== listener);
      };
    },
    emit: (event) => listeners.map((listener) => listener(event)),
  };
}
