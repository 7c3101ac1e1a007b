import { findBar, getPulseBeats } from '../../music/meter';

// A sequenced file's rubato is many small, short changes, which a score does not print.
const MIN_CHANGE_RATIO = 0.12;
const MIN_BAR_COUNT = 3;

/** Returns a Map from bar to `{pulseBeats, pulsesPerMinute}`: the tempo and its lasting changes. */
export function listTempoMarks({ barTable, tempoMap = [] }) {
  const marks = new Map();
  let shownBpm = null;
  tempoMap.forEach(({ startBeat, bpm }, index) => {
    const bar = findBar(barTable, startBeat);
    const endBar = findBar(barTable, tempoMap[index + 1]?.startBeat ?? Infinity);
    const isLastingChange =
      endBar - bar >= MIN_BAR_COUNT && Math.abs(bpm / shownBpm - 1) >= MIN_CHANGE_RATIO;
    if (shownBpm !== null && !isLastingChange) return;
    const pulseBeats = getPulseBeats(barTable[bar - 1].timeSig);
    const shownPulseBeats = [0.5, 1.5, 2, 3].includes(pulseBeats) ? pulseBeats : 1;
    marks.set(bar, {
      pulseBeats: shownPulseBeats,
      pulsesPerMinute: Math.round(bpm / shownPulseBeats),
    });
    shownBpm = bpm;
  });
  return marks;
}
