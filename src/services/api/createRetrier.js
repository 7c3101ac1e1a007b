import { createEmitter } from '../../utils/createEmitter';
import { createStore } from '../../utils/createStore';

const FIRST_DELAY_MS = 2000;
const MAX_DELAY_MS = 60000;

/** The jitter spreads the clients' retries after an outage. */
function computeBackoffMs(failureCount) {
  return Math.min(FIRST_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS) * (0.5 + Math.random() / 2);
}

/**
 * Repeats API work until it succeeds. In `store`, `isOnline` is the phone's connection, and
 * `backoffCount` is the number of tasks that wait after a failure.
 */
export function createRetrier({ network, appState }) {
  const store = createStore({ isOnline: true, backoffCount: 0 });
  const resumptions = createEmitter();
  let subscriptions = [];

  function load() {
    subscriptions = [
      network.subscribe((isOnline) => {
        if (isOnline === store.getState().isOnline) return;
        store.setState({ isOnline });
        if (isOnline) resumptions.emit();
      }),
      appState.subscribe((isActive) => isActive && resumptions.emit()),
    ];
  }

  /** Resolves on reconnection, on return to the foreground, on `signal`, or after `timeoutMs`. */
  function waitForResumption(signal, timeoutMs) {
    return new Promise((resolve) => {
      const timeoutId = timeoutMs && setTimeout(endWait, timeoutMs);
      const unsubscribe = resumptions.subscribe(endWait);
      signal.addEventListener('abort', endWait);
      function endWait() {
        clearTimeout(timeoutId);
        unsubscribe();
        signal.removeEventListener('abort', endWait);
        resolve();
      }
    });
  }

  async function backOff(signal, failureCount) {
    store.setState(({ backoffCount }) => ({ backoffCount: backoffCount + 1 }));
    await waitForResumption(signal, computeBackoffMs(failureCount));
    store.setState(({ backoffCount }) => ({ backoffCount: backoffCount - 1 }));
  }

  /** Resolves once `task` succeeds or `signal` aborts. Rejects with an error that is not retryable. */
  async function runUntilDone(task, signal) {
    let failureCount = 0;
    while (!signal.aborted) {
      if (!store.getState().isOnline) {
        await waitForResumption(signal);
        continue;
      }
      try {
        return await task();
      } catch (error) {
        if (signal.aborted) return;
        if (!error.isRetryable) throw error;
        await backOff(signal, failureCount++);
      }
    }
  }

  return {
    store,
    load,
    dispose: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
    runUntilDone,
    onResume: resumptions.subscribe,
  };
}
