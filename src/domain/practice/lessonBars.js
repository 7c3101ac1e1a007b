import { createTimeMap } from '../music/tempo';

/**
 * Indexes an arrangement by written bar, once per lesson. All `Ms` values here and in a timeline are
 * score time: milliseconds at 100% tempo.
 */
export function indexLesson(song, arrangement) {
  const timeMap = createTimeMap(song.tempoMap);
  const convertBeatToMs = (beat) => timeMap.toSeconds(beat) * 1000;

  const bars = song.barTable.map(({ startBeat, durationBeats, timeSig }) => {
    const startMs = convertBeatToMs(startBeat);
    const durationMs = convertBeatToMs(startBeat + durationBeats) - startMs;
    return { startBeat, durationBeats, timeSig, startMs, durationMs, notes: [] };
  });
  const noteCounts = { L: 0, R: 0 };
  for (let index = 0, { notes } = arrangement; index < notes.length; index += 1) {
    const note = notes[index];
    bars[note.bar - 1].notes.push(note);
    noteCounts[note.hand] += 1;
  }

  return { bars, playOrder: song.playOrder, noteCounts, convertBeatToMs };
}
