import { estimateKey } from '../music/estimateKey';
import { resolvePlayOrder } from '../music/playOrder';
import { createTimeMap } from '../music/tempo';
import { buildScore } from '../rhythm/buildScore';
import { rebarScore } from '../rhythm/rebarScore';
import { scaleProgress } from '../steps';
import { getSelectedPartIds } from './adjustments';
import { mapInSteps } from './mapInSteps';
import { getEndBeat, sortNotes } from './onsetGroups';
import { trimSilentEnding } from './trimSilentEnding';
import { createWorkingNote } from './workingNotes';

function selectParts(notes, parts, partIds) {
  if (parts.length <= 1) return notes;
  const selectedPartIds = new Set(getSelectedPartIds(parts, partIds));
  return notes.filter((note) => selectedPartIds.has(note.partId));
}

/** Returns a function that converts a Score's note to a working note. */
function createNoteConverter(tempoMap, parts) {
  const rolesByPartId = new Map(parts.map((part) => [part.id, part.role]));
  const { toSeconds } = createTimeMap(tempoMap);
  return (note) => {
    const onsetSec = toSeconds(note.startBeat);
    const workingNote = createWorkingNote(note, onsetSec, toSeconds(getEndBeat(note)) - onsetSec);
    const role = rolesByPartId.get(note.partId);
    workingNote.isInMelodyPart = role === 'melody';
    workingNote.isInAccompanimentPart = role === 'accompaniment';
    return workingNote;
  };
}

function* readScore(source, { timeSig, pickupBeats, tempoFactor }) {
  const rhythmAdjustments = { timeSig, pickupBeats, tempoFactor };
  if (source.kind === 'performance') return yield* buildScore(source, rhythmAdjustments);
  const notes = yield* mapInSteps(source.notes, (note, id) =>
    note.id === id ? note : { ...note, id }
  );
  return rebarScore({ ...source, notes }, rhythmAdjustments);
}

/**
 * Applies the rhythm and part adjustments to a source. Returns a Score of sorted working notes
 * with a known `keyMode` and `playOrder`, and `performedNotes` if the source is a Performance.
 */
export function* prepareScore(source, adjustments) {
  const score = yield* scaleProgress(readScore(source, adjustments), 0, 0.9);
  const { barTable, tempoMap } = score;
  const parts = source.parts ?? [];
  const selectedNotes = sortNotes(selectParts(score.notes, parts, adjustments.partIds));
  const notes = yield* scaleProgress(
    mapInSteps(selectedNotes, createNoteConverter(tempoMap, parts)),
    0.9,
    1
  );
  return trimSilentEnding({
    notes,
    barTable,
    tempoMap,
    playOrder: score.playOrder?.length > 0 ? score.playOrder : resolvePlayOrder(barTable),
    keyMode: score.keyMode ?? estimateKey(notes, barTable[0].keyFifths).keyMode,
    performedNotes: source.kind === 'performance' ? source.notes : null,
  });
}
