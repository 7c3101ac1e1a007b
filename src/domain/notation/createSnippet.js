import { BEAT_EPSILON, getBarBeats } from '../music/meter';
import { compareNotes } from '../music/notes';
import { createNotation } from './model/createNotation';

/** Returns the notation of a few `notes`: on the staves of their hands, in one bar if no `timeSig`. */
export function createSnippet({ notes, timeSig, keyFifths = 0 }) {
  const endBeat = Math.max(1, ...notes.map((note) => note.startBeat + note.durationBeats));
  const meter = timeSig ?? `${Math.ceil(endBeat - BEAT_EPSILON)}/4`;
  const barBeats = getBarBeats(meter);
  const barCount = Math.ceil(endBeat / barBeats - BEAT_EPSILON);
  const barTable = Array.from({ length: barCount }, (_, index) => ({
    startBeat: index * barBeats,
    durationBeats: barBeats,
    timeSig: meter,
    keyFifths,
  }));
  const barredNotes = notes
    .map((note, id) => ({
      ...note,
      id,
      bar: Math.floor(note.startBeat / barBeats + BEAT_EPSILON) + 1,
    }))
    .sort(compareNotes);
  const hands = ['R', 'L'].filter((hand) => notes.some((note) => note.hand === hand));
  return createNotation({ barTable }, barredNotes, {
    hands: hands.length > 0 ? hands : ['R'],
    hasTimeSig: Boolean(timeSig),
    changesClef: false,
  });
}
