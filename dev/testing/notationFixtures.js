import { findBar, getBarBeats } from '../../src/domain/music/meter';
import { compareNotes } from '../../src/domain/music/notes';

/** Returns a bar table from one `{timeSig?, keyFifths?, durationBeats?, ...marks}` for each bar. */
export function createBarTable(bars) {
  let startBeat = 0;
  return bars.map(({ timeSig = '4/4', durationBeats = getBarBeats(timeSig), ...fields }, index) => {
    const entry = {
      startBeat,
      durationBeats,
      timeSig,
      keyFifths: 0,
      displayNumber: index + 1,
      ...fields,
    };
    startBeat += durationBeats;
    return entry;
  });
}

/** Returns `{song, arrangement}` from `bars` and notes `[pitch, startBeat, durationBeats, fields?]`. */
export function createScoreLesson(bars, noteRows, songFields = {}) {
  const barTable = createBarTable(bars);
  const notes = noteRows
    .map(([pitch, startBeat, durationBeats, fields], id) => ({
      id,
      pitch,
      startBeat,
      durationBeats,
      bar: findBar(barTable, startBeat),
      hand: 'R',
      finger: (id % 5) + 1,
      ...fields,
    }))
    .sort(compareNotes);
  const tempoMap = [{ startBeat: 0, bpm: 100 }];
  return {
    song: { title: 'Study', composer: null, keySig: 'C major', barTable, tempoMap, ...songFields },
    arrangement: { level: 'pro', notes },
  };
}

/** Returns `barCount` bars of 4/4 with four rising quarter notes in each. */
export function createQuarterNoteLesson(barCount, songFields) {
  const noteRows = Array.from({ length: barCount * 4 }, (_, beat) => [
    [64, 65, 67, 69][beat % 4],
    beat,
    1,
  ]);
  return createScoreLesson(Array(barCount).fill({}), noteRows, songFields);
}
