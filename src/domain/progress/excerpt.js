import { getBarBeats } from '../music/meter';

/**
 * Returns the notes that illustrate a lesson, with their meter and key: its `illustratedBars`, for
 * `illustratedHand` or both. Beat 0 is the first downbeat, so a pickup follows its bar's rests.
 */
export function getExcerpt({ song, arrangement }, { illustratedBars, illustratedHand }) {
  const [firstBar, lastBar] = illustratedBars;
  const { startBeat, durationBeats, timeSig, keyFifths } = song.barTable[firstBar - 1];
  const downbeat = startBeat + durationBeats - getBarBeats(timeSig);
  const notes = arrangement.notes
    .filter((note) => note.bar >= firstBar && note.bar <= lastBar)
    .filter((note) => !illustratedHand || note.hand === illustratedHand)
    .map((note) => ({ ...note, startBeat: note.startBeat - downbeat }));
  return { notes, timeSig, keyFifths };
}
