// How well a second note stands for a whole chord, by its distance in semitones from the kept
// note: thirds and sixths name the harmony, and seconds sound like mistakes on their own.
const RANK_BY_SEMITONES = [0, 0, 0, 9, 9, 5, 6, 7, 8, 8, 4, 0, 3];
const MIN_OCTAVE_SEC = 0.7;
// The low interval limit: below this pitch, the notes of a third are hard to tell apart.
const LOW_INTERVAL_LIMIT_PITCH = 45;

function rankPartner(note, keptNote) {
  const semitones = Math.abs(note.pitch - keptNote.pitch);
  if (semitones > 12 || (semitones === 12 && keptNote.durationSec < MIN_OCTAVE_SEC)) return 0;
  const isBelowIntervalLimit =
    semitones < 7 && Math.min(note.pitch, keptNote.pitch) < LOW_INTERVAL_LIMIT_PITCH;
  return isBelowIntervalLimit
    ? Math.min(1, RANK_BY_SEMITONES[semitones])
    : RANK_BY_SEMITONES[semitones];
}

/**
 * Chooses the note that joins `keptNote` when `chord` is reduced to two, or returns null. The two
 * span at most an octave, and an octave only where there is time to reach it.
 */
export function choosePartner(chord, keptNote) {
  let partner = null;
  let bestRank = 0;
  for (const note of chord) {
    const rank = note.hand === keptNote.hand ? rankPartner(note, keptNote) : 0;
    if (rank > bestRank) {
      bestRank = rank;
      partner = note;
    }
  }
  return partner;
}
