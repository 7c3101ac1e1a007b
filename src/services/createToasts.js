import { createStore } from '../utils/createStore';

export const SAVE_ERROR_MESSAGE = 'We couldn’t save that. Free up some space and try again.';

/** Holds the one toast on screen. */
export function createToasts() {
  const store = createStore({ toast: null });

  /**
   * @param {string} message
   * @param {{tone?: 'info'|'success'|'danger', action?: {label: string, onPress: () => void}}} options
   */
  function show(message, { tone = 'info', action } = {}) {
    store.setState({ toast: { message, tone, action } });
  }

  return {
    store,
    show,
    dismiss: () => store.setState({ toast: null }),
    showSaveError: () => show(SAVE_ERROR_MESSAGE, { tone: 'danger' }),
  };
}
