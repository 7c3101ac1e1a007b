import { changeAdjustments } from '../../domain/arrangement/adjustments';
import { createStore } from '../../utils/createStore';

/**
 * Edits one song's adjustments. Each change shows in the store at once and is saved in the
 * background; changes made during a rebuild are saved together by the next one.
 *
 * `history` holds the earlier adjustments, oldest first. `status` is 'loading', 'loadFailed',
 * 'saved', 'saving' or 'saveFailed'. A failed save restores the last saved state.
 */
export function createAdjustmentEditor({ songs, songId }) {
  const store = createStore({ status: 'loading', parts: [], adjustments: {}, history: [] });
  let corrections = [];
  let savedState = null;

  async function load() {
    store.setState({ status: 'loading' });
    try {
      const [source, edits] = await Promise.all([
        songs.loadSource(songId),
        songs.loadEdits(songId),
      ]);
      corrections = edits.corrections;
      savedState = { adjustments: edits.adjustments, history: [] };
      store.setState({ ...savedState, parts: source.parts, status: 'saved' });
    } catch {
      store.setState({ status: 'loadFailed' });
    }
  }

  async function saveChanges() {
    try {
      while (store.getState().adjustments !== savedState.adjustments) {
        const { adjustments, history } = store.getState();
        await songs.applyEdits(songId, { adjustments, corrections });
        savedState = { adjustments, history };
      }
      store.setState({ status: 'saved' });
    } catch {
      store.setState({ ...savedState, status: 'saveFailed' });
    }
  }

  function setAdjustments(adjustments, history) {
    const wasSaving = store.getState().status === 'saving';
    store.setState({ adjustments, history, status: 'saving' });
    if (!wasSaving) saveChanges();
  }

  function pushAdjustments(nextAdjustments) {
    const { adjustments, history } = store.getState();
    if (JSON.stringify(nextAdjustments) === JSON.stringify(adjustments)) return;
    setAdjustments(nextAdjustments, [...history, adjustments]);
  }

  function undo() {
    const { history } = store.getState();
    if (history.length > 0) setAdjustments(history[history.length - 1], history.slice(0, -1));
  }

  return {
    store,
    load,
    undo,
    change: (changes) => pushAdjustments(changeAdjustments(store.getState().adjustments, changes)),
    reset: () => pushAdjustments({}),
  };
}
