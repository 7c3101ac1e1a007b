import { BEAT_EPSILON } from '../../music/meter';
import { MAX_PITCH } from '../../music/pitch';
import { getBeatLengths } from './meterTree';

/** The diatonic index (7 × octave + step) of each clef's middle line. */
const MIDDLE_LINES = { treble: 34, bass: 22 };
const DIATONIC_STEPS = [0, 0, 1, 2, 2, 3, 3, 4, 4, 5, 6, 6];
const DEFAULT_CLEFS = { R: 'treble', L: 'bass' };

/** A register is a clef with an octave line: `octaveShift` is 1 under 8va and -1 over 8vb. */
const REGISTERS = [
  { clef: 'treble', octaveShift: 0 },
  { clef: 'bass', octaveShift: 0 },
  { clef: 'treble', octaveShift: 1 },
  { clef: 'bass', octaveShift: -1 },
];

// Cost of a note by its number of ledger lines, away from and towards the other staff.
const OUTER_LEDGER_COSTS = [0, 0, 0, 0.15, 0.9, 3, 9, 16];
const INNER_LEDGER_COSTS = [0, 0, 0.15, 1.1, 3.5, 8, 14, 22];
const COSTS = {
  otherClefNote: 0.3,
  octaveLineNote: 0.45,
  otherClefAtStart: 2,
  clefAtBarLine: 5,
  clefInBar: 7,
  octaveLine: 2.5,
  underHeldNote: 15,
};

/** Returns the steps above the middle line at which `diatonicIndex` is written in `register`. */
export function getStaffPosition(diatonicIndex, { clef, octaveShift }) {
  return diatonicIndex - MIDDLE_LINES[clef] - 7 * octaveShift;
}

/** Returns the staff position of `pitch` without its spelling, correct to within one step. */
export function estimateStaffPosition(pitch, register) {
  return getStaffPosition(7 * (Math.floor(pitch / 12) - 1) + DIATONIC_STEPS[pitch % 12], register);
}

function getNoteCost(pitch, register, hand) {
  const position = estimateStaffPosition(pitch, register);
  const ledgerCount = Math.max(0, Math.floor((Math.abs(position) - 4) / 2));
  const isOuter = position > 0 === (register.clef === 'treble');
  const ledgerCosts = isOuter ? OUTER_LEDGER_COSTS : INNER_LEDGER_COSTS;
  return (
    (ledgerCosts[ledgerCount] ?? 4 * ledgerCount) +
    (register.clef === DEFAULT_CLEFS[hand] ? 0 : COSTS.otherClefNote) +
    Math.abs(register.octaveShift) * COSTS.octaveLineNote
  );
}

function tabulateNoteCosts(hand) {
  return Array.from({ length: MAX_PITCH + 1 }, (_, pitch) =>
    REGISTERS.map((register) => getNoteCost(pitch, register, hand))
  );
}

const NOTE_COSTS = { R: tabulateNoteCosts('R'), L: tabulateNoteCosts('L') };

/** Groups notes by beat. The register may change only where a cell starts. */
function listCells(notes, barTable, hand) {
  const cells = [];
  const beatLengths = {};
  let cell = null;
  let soundingEnd = 0;
  for (const { bar, startBeat, durationBeats, pitch } of notes) {
    if (!cell || bar !== cell.bar || startBeat > cell.endBeat - BEAT_EPSILON) {
      const { timeSig, startBeat: barStart } = barTable[bar - 1];
      beatLengths[timeSig] ??= getBeatLengths(timeSig)[0];
      const beatIndex = Math.floor((startBeat - barStart) / beatLengths[timeSig] + BEAT_EPSILON);
      const startsBar = bar !== cell?.bar && soundingEnd < barStart + BEAT_EPSILON;
      cell = {
        bar,
        changeBeat: startsBar ? barStart : startBeat,
        endBeat: barStart + (beatIndex + 1) * beatLengths[timeSig],
        clefCost: startsBar ? COSTS.clefAtBarLine : COSTS.clefInBar,
        heldCost: soundingEnd > startBeat + BEAT_EPSILON ? COSTS.underHeldNote : 0,
        costs: [0, 0, 0, 0],
      };
      cells.push(cell);
    }
    const noteCosts = NOTE_COSTS[hand][pitch];
    for (let index = 0; index < REGISTERS.length; index++) cell.costs[index] += noteCosts[index];
    if (startBeat + durationBeats > soundingEnd) soundingEnd = startBeat + durationBeats;
  }
  return cells;
}

function getChangeCost(from, to, cell) {
  return (
    cell.heldCost +
    (from.clef === to.clef ? 0 : cell.clefCost) +
    (from.octaveShift === to.octaveShift ? 0 : COSTS.octaveLine)
  );
}

/**
 * Chooses the clefs and octave lines of one hand for a whole piece, trading ledger lines against
 * changes. Returns `{startBeat, clef, octaveShift}[]`, whose first entry starts at beat 0.
 */
export function planClefs(notes, barTable, hand) {
  const paths = REGISTERS.map((register) => ({ startBeat: 0, register, previous: null }));
  const totals = REGISTERS.map(
    ({ clef, octaveShift }) =>
      (clef === DEFAULT_CLEFS[hand] ? 0 : COSTS.otherClefAtStart) +
      Math.abs(octaveShift) * COSTS.octaveLine
  );
  const findBestIndex = () => totals.indexOf(Math.min(totals[0], totals[1], totals[2], totals[3]));

  // A Viterbi search in which every change leaves from the cheapest path so far.
  listCells(notes, barTable, hand).forEach((cell, cellIndex) => {
    const bestIndex = findBestIndex();
    const best = paths[bestIndex];
    const bestTotal = totals[bestIndex];
    for (let index = 0; index < REGISTERS.length; index++) {
      const register = REGISTERS[index];
      const changedTotal = bestTotal + getChangeCost(best.register, register, cell);
      if (cellIndex > 0 && changedTotal < totals[index]) {
        totals[index] = changedTotal;
        paths[index] = { startBeat: cell.changeBeat, register, previous: best };
      }
      totals[index] += cell.costs[index];
    }
  });

  const plan = [];
  for (let path = paths[findBestIndex()]; path; path = path.previous) {
    plan.push({ startBeat: path.startBeat, ...path.register });
  }
  return plan.reverse();
}
