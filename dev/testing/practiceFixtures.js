import { findBar, getBarBeats } from '../../src/domain/music/meter';
import { compareNotes } from '../../src/domain/music/notes';

/**
 * Builds `{song, arrangement}` for a test.
 *
 * @param {Array} notes Each is `[pitch, startBeat, durationBeats = 1, hand = 'R']`.
 * @param {{barCount?: number, timeSig?: string, bpm?: number, pickupBeats?: number}} fields Any other
 *   field, such as `playOrder` or `tempoMap`, overrides the song's.
 */
export function buildTestLesson(
  notes,
  { barCount = 2, timeSig = '4/4', bpm = 60, pickupBeats = 0, ...songFields } = {}
) {
  let nextBeat = 0;
  const barTable = Array.from({ length: barCount }, (_, index) => {
    const startBeat = nextBeat;
    const durationBeats = (index === 0 && pickupBeats) || getBarBeats(timeSig);
    nextBeat += durationBeats;
    const displayNumber = pickupBeats ? index : index + 1;
    return { startBeat, durationBeats, timeSig, keyFifths: 0, displayNumber };
  });
  const song = {
    id: 'song',
    title: 'Test piece',
    bpm,
    barTable,
    tempoMap: [{ startBeat: 0, bpm }],
    playOrder: barTable.map((_, index) => index + 1),
    ...songFields,
  };
  const arrangedNotes = notes
    .map(([pitch, startBeat, durationBeats = 1, hand = 'R'], id) => ({
      id,
      pitch,
      startBeat,
      durationBeats,
      hand,
      finger: (id % 5) + 1,
      bar: findBar(barTable, startBeat),
    }))
    .sort(compareNotes);
  return { song, arrangement: { id: 'song:pro', level: 'pro', notes: arrangedNotes } };
}
