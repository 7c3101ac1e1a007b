import { createStore } from '../utils/createStore';
import { createServices } from './createServices';
import { SONGS_DIRECTORY } from './songs/createSongFiles';

const DELETION_ERROR_MESSAGE = 'We couldn’t delete all of your data. Try again from Settings.';

/** Owns the services' life cycle. `store` is `{services, status: 'loading'|'ready'|'failed'}`. */
export function createRuntime(adapters) {
  const store = createStore({ services: null, status: 'loading' });
  let container = null;

  async function start() {
    container = createServices(adapters, { deleteLocalData });
    store.setState({ services: container.services, status: 'loading' });
    try {
      await container.load();
      store.setState({ status: 'ready' });
    } catch (error) {
      console.error('Loading the services failed', error);
      store.setState({ status: 'failed' });
    }
  }

  function restart() {
    container.dispose();
    return start();
  }

  /** Erases every record and song on this device, and starts again as a new install. */
  async function deleteLocalData() {
    container.dispose();
    let hasFailed = false;
    try {
      await container.services.records.removeAll('');
      await adapters.files.remove(SONGS_DIRECTORY);
    } catch (error) {
      console.warn('Deleting the local data failed', error);
      hasFailed = true;
    }
    await start();
    if (hasFailed) container.services.toasts.show(DELETION_ERROR_MESSAGE, { tone: 'danger' });
  }

  return { store, started: start(), restart, dispose: () => container.dispose() };
}
