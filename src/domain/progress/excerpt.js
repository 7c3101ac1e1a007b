import { getPickupBeats } from '../music/meter';

/**
 * Returns the notes that illustrate a lesson, moved to start at beat 0, with their meter, key and
 * pickup: its `illustratedBars`, for `illustratedHand` or both.
 */
export function getExcerpt({ song, arrangement }, { illustratedBars, illustratedHand }) {
  const [firstBar, lastBar] = illustratedBars;
  const { startBeat, timeSig, keyFifths } = song.barTable[firstBar - 1];
  const notes = arrangement.notes
    .filter((note) => note.bar >= firstBar && note.bar <= lastBar)
    .filter((note) => !illustratedHand || note.hand === illustratedHand)
    .map((note) => ({ ...note, startBeat: note.startBeat - startBeat }));
  const pickupBeats = firstBar === 1 ? getPickupBeats(song.barTable) : 0;
  return { notes, timeSig, keyFifths, pickupBeats };
}
