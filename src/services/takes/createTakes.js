import { createEmitter } from '../../utils/createEmitter';
import { createStore } from '../../utils/createStore';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { decodeTake, encodeTake, TAKE_PAGE_FORMAT, TAKE_SUMMARY_FORMAT } from './takeFormat';

const TAKES_PER_PAGE = 50;
const SUMMARY_KEY_PREFIX = 'takeSummary:';

const getPagePrefix = (songId) => `takes:${songId}:`;

function addToSummary(summary, take) {
  const best = { ...summary?.best };
  const { level, accuracy, tempoPct, waitMode } = take;
  const countsAsBest = take.isComplete && take.hands === 'both';
  if (countsAsBest && accuracy >= (best[level]?.accuracy ?? 0)) {
    best[level] = { accuracy, tempoPct, waitMode };
  }
  return {
    songId: take.songId,
    takeCount: (summary?.takeCount ?? 0) + 1,
    lastPractisedAt: take.startedAt,
    lastLevel: level,
    lastAccuracy: accuracy,
    resumeBar: take.resumeBar,
    resumeDisplayNumber: take.resumeDisplayNumber ?? take.resumeBar,
    best,
  };
}

/** Practice history. `store.summaries` maps a song id to its summary; takes load on demand. */
export function createTakes({ records, songs }) {
  const store = createStore({ summaries: {} });
  const savedTakes = createEmitter();
  const enqueue = createTaskQueue();

  async function load() {
    const summaries = await records.readAll(SUMMARY_KEY_PREFIX, TAKE_SUMMARY_FORMAT);
    store.setState({
      summaries: Object.fromEntries(summaries.map((summary) => [summary.songId, summary])),
    });
  }

  async function appendTake(take) {
    const previousSummary = store.getState().summaries[take.songId];
    const summary = addToSummary(previousSummary, take);
    const pageIndex = Math.floor((summary.takeCount - 1) / TAKES_PER_PAGE);
    const pageKey = getPagePrefix(take.songId) + pageIndex;
    const rows = (await records.read(pageKey, TAKE_PAGE_FORMAT)) ?? [];
    await records.writeMany([
      [pageKey, TAKE_PAGE_FORMAT, [...rows, encodeTake(take)]],
      [SUMMARY_KEY_PREFIX + take.songId, TAKE_SUMMARY_FORMAT, summary],
    ]);
    store.setState(({ summaries }) => ({ summaries: { ...summaries, [take.songId]: summary } }));
    return previousSummary?.best[take.level] ?? null;
  }

  /** Saves `take`, awaits the `onSaved` listeners, and resolves to the level's best before it. */
  async function saveTake(take) {
    const previousBest = await enqueue(() => appendTake(take));
    await Promise.all(savedTakes.emit(take));
    return { previousBest };
  }

  /** Resolves to the song's latest takes, at most `limit`, oldest first. */
  async function listTakes(songId, { limit = Infinity } = {}) {
    const takeCount = store.getState().summaries[songId]?.takeCount ?? 0;
    const firstPageIndex = Math.floor(Math.max(0, takeCount - limit) / TAKES_PER_PAGE);
    const pageKeys = [];
    for (let pageIndex = firstPageIndex; pageIndex * TAKES_PER_PAGE < takeCount; pageIndex++) {
      pageKeys.push(getPagePrefix(songId) + pageIndex);
    }
    const rows = (await records.readMany(pageKeys, TAKE_PAGE_FORMAT)).flat();
    return rows.slice(-limit).map((row) => decodeTake(row, songId));
  }

  async function removeTakes(songId) {
    await records.removeAll(getPagePrefix(songId));
    await records.remove(SUMMARY_KEY_PREFIX + songId);
    const { [songId]: removedSummary, ...summaries } = store.getState().summaries;
    store.setState({ summaries });
  }

  songs.onRemove((song) => enqueue(() => removeTakes(song.id)));

  return { store, load, saveTake, listTakes, onSaved: savedTakes.subscribe };
}
