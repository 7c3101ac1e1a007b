import { MIDDLE_C } from '../../music/pitch';

// Costs that depend only on where one onset's notes are split between the hands.

const CONTEXT_SEC = 1;
const MAX_CONTEXT_ONSETS = 8;
const MAX_COUNTED_DISTANCE = 18;
// The range around an onset always includes E3 to F4, so that an accompaniment or a tune on its own
// is not divided between the hands.
const CONTEXT_LOW_PITCH = 52;
const CONTEXT_HIGH_PITCH = 65;
const HIGHEST_LEFT_CHORD_PITCH = 64; // E4
const MIN_HELD_SEC = 0.08;
const IMPOSSIBLE_COST = 50;
const FORBIDDEN_COST = 1000;

/** Returns 0 for equal values, rising towards 1 as they differ. `slack` mutes small values. */
export function getMismatch(value, otherValue, slack) {
  return (
    (value > otherValue ? value - otherValue : otherValue - value) / (value + otherValue + slack)
  );
}

/** Returns the pitch range around an onset, and that of the earlier notes which still sound. */
function describeContext(onsets, index) {
  const { onsetSec } = onsets[index];
  const context = {
    lowPitch: CONTEXT_LOW_PITCH,
    highPitch: CONTEXT_HIGH_PITCH,
    heldLowPitch: 127,
    heldHighPitch: 0,
  };
  const end = Math.min(onsets.length, index + MAX_CONTEXT_ONSETS + 1);
  for (let other = Math.max(0, index - MAX_CONTEXT_ONSETS); other < end; other++) {
    const { notes, onsetSec: otherSec } = onsets[other];
    const lowNote = notes[0];
    const highNote = notes[notes.length - 1];
    const isLowHeld = other < index && otherSec + lowNote.durationSec > onsetSec + MIN_HELD_SEC;
    const isHighHeld = other < index && otherSec + highNote.durationSec > onsetSec + MIN_HELD_SEC;
    const isNear = otherSec - onsetSec <= CONTEXT_SEC && onsetSec - otherSec <= CONTEXT_SEC;
    if ((isNear || isLowHeld) && lowNote.pitch < context.lowPitch) context.lowPitch = lowNote.pitch;
    if ((isNear || isHighHeld) && highNote.pitch > context.highPitch)
      context.highPitch = highNote.pitch;
    if (isLowHeld && lowNote.pitch < context.heldLowPitch) context.heldLowPitch = lowNote.pitch;
    if (isHighHeld && highNote.pitch > context.heldHighPitch)
      context.heldHighPitch = highNote.pitch;
  }
  return context;
}

function limitDistance(semitones) {
  return semitones > MAX_COUNTED_DISTANCE ? MAX_COUNTED_DISTANCE : semitones;
}

/** Returns the cost of `note` in the left hand minus its cost in the right hand. */
function getLeftPreference({ pitch, hand }, context, weights) {
  if (hand !== undefined) return 0;
  const fromPivot = pitch - MIDDLE_C;
  return (
    (fromPivot > 0 ? limitDistance(fromPivot) : -limitDistance(-fromPivot)) * weights.register +
    limitDistance(pitch - context.lowPitch) * weights.aboveLocalBottom -
    limitDistance(context.highPitch - pitch) * weights.belowLocalTop +
    (pitch > context.heldLowPitch ? weights.overHeldNote : 0) -
    (pitch < context.heldHighPitch ? weights.underHeldNote : 0) +
    weights.leftNote
  );
}

function getChordCost(notes, start, end, chordNoteWeight, weights) {
  const count = end - start;
  if (count < 2) return 0;
  const span = notes[end - 1].pitch - notes[start].pitch;
  let cost = (count - 1) * chordNoteWeight;
  if (count > 3) cost += (count - 3) * weights.fourthNote;
  if (count > 5) cost += (count - 5) * IMPOSSIBLE_COST;
  if (span === 12) cost -= weights.octaveBonus;
  if (span > 9) cost += (span - 9) * weights.beyondSixth;
  if (span > 12) cost += weights.ninth + (span - 12) * weights.beyondOctave;
  for (let index = start + 1; index < end; index++) {
    const note = notes[index];
    const below = notes[index - 1];
    const gap = note.pitch - below.pitch;
    if (gap > 5) cost += (gap - 5) * (count > 2 ? weights.innerGap : weights.dyadGap);
    cost +=
      getMismatch(note.durationSec, below.durationSec, weights.durationSlackSec) *
      weights.mixedDurations;
    if (note.velocity)
      cost += getMismatch(note.velocity, below.velocity, 0) * weights.mixedVelocities;
  }
  return cost;
}

function getHighLeftChordCost(notes, split, weights) {
  const semitones = split > 1 ? notes[split - 1].pitch - HIGHEST_LEFT_CHORD_PITCH : 0;
  return semitones > 0 ? semitones * weights.highLeftChord : 0;
}

function getBoundaryCost(notes, split, weights) {
  if (notes.length === 1) return 0;
  if (split === 0 || split === notes.length) return weights.oneHandedChord;
  const below = notes[split - 1];
  const above = notes[split];
  const gap = above.pitch - below.pitch;
  return (
    (gap < 7 ? (7 - gap) * weights.narrowBoundary : 0) +
    (gap < 3 ? weights.secondAtBoundary : 0) +
    (getMismatch(below.durationSec, above.durationSec, 0) < 0.1 ? weights.equalDurationBoundary : 0)
  );
}

/** Summarises the notes from `start` to `end` that one hand strikes, or returns null for none. */
function createStroke({ notes, onsetSec }, start, end) {
  if (start === end) return null;
  let longestNote = notes[start];
  let shortestSec = longestNote.durationSec;
  for (let index = start + 1; index < end; index++) {
    const note = notes[index];
    if (note.durationSec > longestNote.durationSec) longestNote = note;
    if (note.durationSec < shortestSec) shortestSec = note.durationSec;
  }
  return {
    onsetSec,
    lowPitch: notes[start].pitch,
    highPitch: notes[end - 1].pitch,
    noteCount: end - start,
    durationSec: shortestSec,
    heldPitch: longestNote.pitch,
    releaseSec: onsetSec + longestNote.durationSec,
  };
}

/**
 * Lists the plausible splits of an onset, as `{split, cost, left, right}`: the `split` lowest
 * notes go to the left hand, and `left` and `right` are the two hands' strokes.
 */
export function listSplits(onsets, index, weights, costMargin) {
  const onset = onsets[index];
  const { notes } = onset;
  const context = describeContext(onsets, index);
  const costs = [];
  let noteCost = 0;
  let lowestCost = Infinity;
  for (let split = 0; split <= notes.length; split++) {
    if (split > 0) {
      const note = notes[split - 1];
      noteCost += getLeftPreference(note, context, weights);
      if (note.hand !== undefined) noteCost += note.hand === 'L' ? -FORBIDDEN_COST : FORBIDDEN_COST;
    }
    const cost =
      noteCost +
      getChordCost(notes, 0, split, weights.leftChordNote, weights) +
      getChordCost(notes, split, notes.length, weights.rightChordNote, weights) +
      getHighLeftChordCost(notes, split, weights) +
      getBoundaryCost(notes, split, weights);
    costs.push(cost);
    if (cost < lowestCost) lowestCost = cost;
  }
  const splits = [];
  for (let split = 0; split <= notes.length; split++) {
    if (costs[split] > lowestCost + costMargin) continue;
    splits.push({
      split,
      cost: costs[split] - lowestCost,
      left: createStroke(onset, 0, split),
      right: createStroke(onset, split, notes.length),
    });
  }
  return splits;
}
