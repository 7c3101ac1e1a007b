import { BEAT_EPSILON, getBarBeats } from '../../music/meter';
import { buildStaff } from './buildStaff';
import { createHandPart } from './createHandPart';
import { listTempoMarks } from './listTempoMarks';
import { createBarNode } from './meterTree';

/** True for a short bar that leads into the next: the first, or the rest of a divided bar. */
function isUpbeat(barTable, bar) {
  const { timeSig, durationBeats, repeatStart } = barTable[bar - 1];
  const missingBeats = getBarBeats(timeSig) - durationBeats;
  if (missingBeats < BEAT_EPSILON || bar === barTable.length) return false;
  if (bar === 1 || repeatStart) return true;
  return Math.abs(barTable[bar - 2].durationBeats - missingBeats) < BEAT_EPSILON && bar > 2;
}

function buildBar(barTable, parts, bar) {
  const entry = barTable[bar - 1];
  const barNode = createBarNode(entry.timeSig, entry.durationBeats);
  const start = isUpbeat(barTable, bar) ? Math.max(0, barNode.end - entry.durationBeats) : 0;
  const barModel = { ...entry, bar, barNode, span: { start, end: start + entry.durationBeats } };
  return { ...barModel, staves: parts.map((part) => buildStaff(part, barModel)) };
}

/**
 * Returns the written form of `notes`. Only the note index and the clef plan cover the whole
 * piece; `getBar` builds a bar on first use, so the cost of a view does not grow with the song.
 */
export function createNotation(song, notes, options = {}) {
  const { hands = ['R', 'L'], hasTimeSig = true, changesClef = true } = options;
  const { barTable } = song;
  const keyMode = song.keySig?.endsWith('minor') ? 'minor' : 'major';
  const parts = hands.map((hand) =>
    createHandPart(notes, hand, { barTable, keyMode, changesClef })
  );
  const bars = [];
  return {
    barTable,
    barCount: barTable.length,
    hasTimeSig,
    parts,
    tempoMarks: listTempoMarks(song),
    getBar: (bar) => (bars[bar] ??= buildBar(barTable, parts, bar)),
  };
}
