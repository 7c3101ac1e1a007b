import { STAFF_HEIGHT } from '../engraving/glyphs';
import { estimateStaffPosition } from '../model/planClefs';

const STEP_HEIGHT = 5;
const HEAD_EXTENT = 8;
const STEM_EXTENT = 37;
const FINGER_HEIGHT = 12;
const OCTAVE_LINE_HEIGHT = 20;
const LABEL_HEIGHT = 26;
const MARGIN_RANGE = { min: 40, max: 82 };
const GAP_RANGE = { min: 54, max: 100 };
// The share of chords whose finger numbers must fit. One tall chord should not shrink the piece.
const FINGERED_SHARE = 0.97;

function clamp(value, { min, max }) {
  return Math.min(max, Math.max(min, value));
}

/** Returns how far a note `position` steps outwards reaches past the staff, with a likely stem. */
function getExtent(position, hasOtherVoice) {
  const hasStem = position <= 2 || hasOtherVoice;
  return (position - 4) * STEP_HEIGHT + (hasStem ? STEM_EXTENT : HEAD_EXTENT);
}

function measureHand({ hand, notes, getRegister }, barCount) {
  const sign = hand === 'R' ? 1 : -1;
  const innerExtents = new Float32Array(barCount + 1);
  const fingeredExtents = [];
  let noteExtent = 0;
  let soundingEnd = 0;
  for (let first = 0, last = 0; first < notes.length; first = ++last) {
    const { startBeat, bar } = notes[first];
    while (notes[last + 1]?.startBeat === startBeat) last++;
    const hasOtherVoice = soundingEnd > startBeat + 0.02;
    soundingEnd = Math.max(soundingEnd, startBeat + notes[last].durationBeats);
    const register = getRegister(startBeat);
    const low = sign * estimateStaffPosition(notes[first].pitch, register);
    const high = sign * estimateStaffPosition(notes[last].pitch, register);
    const outerExtent =
      getExtent(Math.max(low, high), hasOtherVoice) +
      Math.abs(register.octaveShift) * OCTAVE_LINE_HEIGHT;
    noteExtent = Math.max(noteExtent, outerExtent);
    fingeredExtents.push(outerExtent + (last - first + 1) * FINGER_HEIGHT + 5);
    innerExtents[bar] = Math.max(innerExtents[bar], getExtent(-Math.min(low, high), hasOtherVoice));
  }
  const fingeredExtent =
    Float32Array.from(fingeredExtents).sort()[Math.floor(fingeredExtents.length * FINGERED_SHARE)];
  return { margin: clamp(Math.max(noteExtent, fingeredExtent ?? 0), MARGIN_RANGE), innerExtents };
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
    staffDistance: STAFF_HEIGHT + clamp(gap, GAP_RANGE) + (hasLabels ? LABEL_HEIGHT : 0),
    below: lower.margin,
  };
}

export function getFrameHeight({ above, staffDistance, below }) {
  return above + staffDistance + STAFF_HEIGHT + below;
}
