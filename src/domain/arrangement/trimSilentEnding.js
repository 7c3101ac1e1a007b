import { BEAT_EPSILON, findBar } from '../music/meter';
import { getEndBeat } from './onsetGroups';

// One closing bar of rest may be written on purpose.
const MIN_TRIMMED_BAR_COUNT = 2;

function affectsPlayOrder(bar) {
  return Boolean(bar.repeatEnd || bar.volta || bar.marks);
}

/**
 * Removes the bars after the last note of a Score, such as the unused bars of an editor's blank
 * page, which a learner would have to wait through to complete a take.
 */
export function trimSilentEnding(score) {
  const { notes, barTable, tempoMap, playOrder } = score;
  const endBeat = notes.reduce((latest, note) => Math.max(latest, getEndBeat(note)), 0);
  const barCount = Math.max(
    findBar(barTable, endBeat - 2 * BEAT_EPSILON),
    barTable.map(affectsPlayOrder).lastIndexOf(true) + 1
  );
  if (barTable.length - barCount < MIN_TRIMMED_BAR_COUNT) return score;
  return {
    ...score,
    barTable: barTable.slice(0, barCount),
    tempoMap: tempoMap.filter((tempo) => tempo.startBeat < barTable[barCount].startBeat),
    playOrder: playOrder.filter((bar) => bar <= barCount),
  };
}
