import { buildLesson } from '../../domain/arrangement/buildLesson';
import { runInSlices } from '../runInSlices';

/** Wraps an async function so that a call with the same `getKey` as the last reuses its result. */
function memoiseLastResult(loadValue, getKey) {
  let cached = null;
  return async (...args) => {
    const key = getKey(...args);
    if (cached?.key !== key) cached = { key, value: await loadValue(...args) };
    return cached.value;
  };
}

/**
 * Returns `readLevel(song, level)`, which resolves to `{bars, arrangement}`. The last result is kept,
 * so that a screen's components share one read, and a rename does not engrave the score again.
 */
export function createLevelReader({ songFiles, catalogue, clock }) {
  const buildBuiltinLesson = memoiseLastResult(
    (songId) => runInSlices(buildLesson(catalogue.getBuiltinSource(songId)), { clock }),
    (songId) => songId
  );

  async function readBarsAndArrangement(song, level) {
    if (song.source === 'import') {
      return Promise.all([songFiles.readBars(song), songFiles.readArrangement(song, level)]);
    }
    const { song: bars, arrangements } = await buildBuiltinLesson(song.id);
    return [bars, arrangements.find((arrangement) => arrangement.level === level)];
  }

  async function readLevel(song, level) {
    const [bars, arrangement] = await readBarsAndArrangement(song, level);
    return {
      bars: { lowConfidenceBars: [], ...bars },
      arrangement: { ...arrangement, id: `${song.id}:${level}`, songId: song.id },
    };
  }

  return memoiseLastResult(readLevel, (song, level) => `${song.id}:${song.revision}:${level}`);
}
