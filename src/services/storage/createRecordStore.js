import { createStore } from '../../utils/createStore';
import { createTaskQueue } from '../../utils/createTaskQueue';

/** A store that is kept in one record. Every field of `format.schema` has a default. */
export function createRecordStore({ records, toasts }, key, format) {
  const store = createStore(format.schema.parse({}));
  const enqueue = createTaskQueue();

  async function load() {
    store.setState(await records.read(key, format));
  }

  /** Applies `patch` at once and saves it. A failed save shows a toast and does not reject. */
  function update(patch) {
    store.setState(patch);
    return enqueue(() => records.write(key, format, store.getState())).catch(toasts.showSaveError);
  }

  return { store, load, update };
}
