import { createStore } from '../utils/createStore';
import { createServices } from './createServices';
import { SONGS_DIRECTORY } from './songs/createSongFiles';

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
    try {
      await container.services.records.removeAll('');
      await adapters.files.remove(SONGS_DIRECTORY);
    } finally {
      await start();
    }
  }

  return { store, started: start(), restart, dispose: () => container.dispose() };
}
