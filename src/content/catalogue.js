import packedScores from './generated/scores.generated.json';
import summaries from './generated/summaries.generated.json';
import { unpackScore } from './packedScore';

/** Summaries of the bundled songs, each with `collection`: `'classics'` or `'course'`. */
export const BUILTIN_SONGS = summaries;

/** Returns the Score of a bundled song. */
export function getBuiltinSource(songId) {
  const packedScore = packedScores[songId];
  if (!packedScore) throw new Error(`Unknown built-in songId "${songId}"`);
  return unpackScore(packedScore);
}
