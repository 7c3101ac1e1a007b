import { BEAT_EPSILON, findBar, getBarBeats } from '../music/meter';
import { compareNotes } from '../music/notes';
import { createNotation } from './model/createNotation';

function createBarTable(endBeat, { timeSig, keyFifths = 0, pickupBeats }) {
  const meter = timeSig ?? `${Math.ceil(endBeat - BEAT_EPSILON)}/4`;
  const barTable = [];
  for (let startBeat = 0; startBeat < endBeat - BEAT_EPSILON;) {
    const durationBeats = (startBeat === 0 && pickupBeats) || getBarBeats(meter);
    barTable.push({ startBeat, durationBeats, timeSig: meter, keyFifths });
    startBeat += durationBeats;
  }
  return barTable;
}

/**
 * Returns the notation of a few `notes`, on the staves of their hands. `meter` may hold `timeSig`,
 * `keyFifths` and `pickupBeats`; with no `timeSig` the notes share one bar.
 */
export function createSnippet({ notes, ...meter }) {
  const endBeat = Math.max(1, ...notes.map((note) => note.startBeat + note.durationBeats));
  const barTable = createBarTable(endBeat, meter);
  const barredNotes = notes
    .map((note, id) => ({ ...note, id, bar: findBar(barTable, note.startBeat) }))
    .sort(compareNotes);
  const hands = ['R', 'L'].filter((hand) => notes.some((note) => note.hand === hand));
  return createNotation({ barTable }, barredNotes, {
    hands: hands.length > 0 ? hands : ['R'],
    hasTimeSig: Boolean(meter.timeSig),
    changesClef: false,
  });
}
