import { STAFF_HEIGHT } from '../engraving/glyphs';
import { estimateStaffPosition } from '../model/planClefs';

const STEP_HEIGHT = 5;
const HEAD_EXTENT = 8;
const STEM_EXTENT = 37;
const MAX_OUTWARD_STEM_POSITION = 2;
const OVERLAP_TOLERANCE = 0.02;
const FINGER_HEIGHT = 12;
const FINGER_PADDING = 5;
const OCTAVE_LINE_HEIGHT = 20;
const MIN_LABELLED_GAP = 84;
const MARGIN_RANGE = { min: 40, max: 74 };
const GAP_RANGE = { min: 54, max: 88 };
// The share of bars whose finger numbers must fit. One tall chord should not shrink the piece.
const FINGERED_SHARE = 0.9;
// Up to this margin, every bar's finger numbers fit.
const MAX_GUARANTEED_MARGIN = 60;

function clamp(value, { min, max }) {
  return Math.min(max, Math.max(min, value));
}

/** Returns how far notes up to `position` steps outwards reach past the staff, stems included. */
function getExtent(position, hasOtherVoice) {
  const stemPosition = hasOtherVoice ? position : Math.min(position, MAX_OUTWARD_STEM_POSITION);
  return (
    Math.max(position * STEP_HEIGHT + HEAD_EXTENT, stemPosition * STEP_HEIGHT + STEM_EXTENT) -
    STAFF_HEIGHT / 2
  );
}

/** Summarises each run of notes that share a bar and a register. */
function listRuns({ notes, clefPlan }) {
  const runs = [];
  let run = null;
  let planIndex = 0;
  let chordStart = -1;
  let chordSize = 0;
  let soundingEnd = 0;
  for (const { bar, pitch, startBeat, durationBeats } of notes) {
    if (startBeat !== chordStart) {
      while (clefPlan[planIndex + 1]?.startBeat <= startBeat) planIndex++;
      const register = clefPlan[planIndex];
      if (run?.bar !== bar || run.register !== register) {
        run = {
          bar,
          register,
          lowPitch: pitch,
          highPitch: pitch,
          chordSize: 1,
          hasOtherVoice: false,
        };
        runs.push(run);
      }
      if (soundingEnd > startBeat + OVERLAP_TOLERANCE) run.hasOtherVoice = true;
      chordStart = startBeat;
      chordSize = 0;
    }
    if (++chordSize > run.chordSize) run.chordSize = chordSize;
    if (pitch < run.lowPitch) run.lowPitch = pitch;
    if (pitch > run.highPitch) run.highPitch = pitch;
    if (startBeat + durationBeats > soundingEnd) soundingEnd = startBeat + durationBeats;
  }
  return runs;
}

function measureHand(part, barCount) {
  const runs = listRuns(part);
  const innerExtents = new Float32Array(barCount + 1);
  const fingeredExtents = new Float32Array(runs.length);
  let noteExtent = 0;
  runs.forEach(({ bar, register, lowPitch, highPitch, chordSize, hasOtherVoice }, index) => {
    const upward = getExtent(estimateStaffPosition(highPitch, register), hasOtherVoice);
    const downward = getExtent(-estimateStaffPosition(lowPitch, register), hasOtherVoice);
    const isUpper = part.hand === 'R';
    const outerExtent =
      (isUpper ? upward : downward) + Math.abs(register.octaveShift) * OCTAVE_LINE_HEIGHT;
    noteExtent = Math.max(noteExtent, outerExtent);
    fingeredExtents[index] = outerExtent + chordSize * FINGER_HEIGHT + FINGER_PADDING;
    innerExtents[bar] = Math.max(innerExtents[bar], isUpper ? downward : upward);
  });
  const fingeredExtent = fingeredExtents.sort()[Math.floor(runs.length * FINGERED_SHARE)] ?? 0;
  const guaranteedExtent = Math.min(fingeredExtents[runs.length - 1] ?? 0, MAX_GUARANTEED_MARGIN);
  return {
    margin: clamp(Math.max(noteExtent, fingeredExtent, guaranteedExtent), MARGIN_RANGE),
    innerExtents,
  };
}

/**
 * Returns one `{above, staffDistance, below}` for a whole piece, from its pitches alone, so that a
 * scrolling score keeps its size without engraving every bar first.
 */
export function estimateVerticalFrame(notation, hasLabels) {
  const [upper, lower] = notation.parts.map((part) => measureHand(part, notation.barCount));
  const gap = upper.innerExtents.reduce(
    (maxGap, extent, bar) => Math.max(maxGap, extent + lower.innerExtents[bar] + 4),
    0
  );
  return {
    above: upper.margin,
    staffDistance: STAFF_HEIGHT + Math.max(clamp(gap, GAP_RANGE), hasLabels ? MIN_LABELLED_GAP : 0),
    below: lower.margin,
  };
}

export function getFrameHeight({ above, staffDistance, below }) {
  return above + staffDistance + STAFF_HEIGHT + below;
}
