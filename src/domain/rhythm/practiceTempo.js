import { roundBeats } from '../music/notes';
import { MAX_BPM, MIN_BPM, normaliseTempoMap } from '../music/tempo';
import { getMedian, getRelativeChange } from './statistics';

// A sequencer writes rubato as many tempo events a bar; a score has a few tempo marks.
const MAX_MARKS_PER_BAR = 0.25;
const MAX_MARK_COUNT_IN_SHORT_PIECE = 6;
const MIN_SECTION_BAR_COUNT = 6;
const MIN_SECTION_CHANGE = 0.2;
const REFERENCE_BAR_COUNT = 16;

function isSectionStart(barBpms, index, sectionIndex) {
  if (Math.min(index - sectionIndex, barBpms.length - index) < MIN_SECTION_BAR_COUNT) return false;
  const previousBpms = barBpms.slice(Math.max(sectionIndex, index - REFERENCE_BAR_COUNT), index);
  const sectionBpm = getMedian(previousBpms);
  const changes = barBpms
    .slice(index, index + MIN_SECTION_BAR_COUNT)
    .map((bpm) => getRelativeChange(bpm, sectionBpm));
  return changes.every((change) => change * Math.sign(changes[0]) > MIN_SECTION_CHANGE);
}

/** One tempo for each run of bars, changing only where the music stays faster or slower. */
function buildSteadyTempoMap(bars, timeMap) {
  const barBpms = bars.map(({ startBeat, durationBeats }) => {
    const barSec = timeMap.toSeconds(startBeat + durationBeats) - timeMap.toSeconds(startBeat);
    return (durationBeats * 60) / barSec;
  });
  const sectionIndexes = [0];
  for (let index = 1; index < bars.length; index++) {
    const sectionIndex = sectionIndexes[sectionIndexes.length - 1];
    if (isSectionStart(barBpms, index, sectionIndex)) sectionIndexes.push(index);
  }
  return sectionIndexes.map((barIndex, index) => ({
    startBeat: bars[barIndex].startBeat,
    bpm: Math.round(getMedian(barBpms.slice(barIndex, sectionIndexes[index + 1]))),
  }));
}

/** Returns the tempo map to practise with, in beats from the start of the first of `bars`. */
export function buildPracticeTempoMap(bars, { timeMap, declaredTempoMap }) {
  const maxMarkCount = Math.max(MAX_MARK_COUNT_IN_SHORT_PIECE, bars.length * MAX_MARKS_PER_BAR);
  const isMarked = declaredTempoMap !== undefined && declaredTempoMap.length <= maxMarkCount;
  const tempos = isMarked ? declaredTempoMap : buildSteadyTempoMap(bars, timeMap);
  return normaliseTempoMap(
    tempos.map(({ startBeat, bpm }) => ({
      startBeat: Math.max(0, roundBeats(startBeat - bars[0].startBeat)),
      bpm: Math.min(MAX_BPM, Math.max(MIN_BPM, Math.round(bpm * 100) / 100)),
    }))
  );
}
