import { getPitchClass, isBlackKey, MAX_PITCH, MIDDLE_C, MIN_PITCH } from '../music/pitch';

/** The lowest and highest pitch of the usual keyboard of each size. */
export const KEYBOARD_RANGES = {
  25: [48, 72],
  37: [48, 84],
  49: [36, 84],
  61: [36, 96],
  76: [28, 103],
  88: [MIN_PITCH, MAX_PITCH],
};

export const MIN_TOUCH_KEY_WIDTH = 36;
export const BLACK_KEY_HEIGHT_RATIO = 0.6;

const BLACK_KEY_WIDTH_RATIO = 0.62;
const OCTAVE_WHITE_INDEXES = [0, 0, 1, 1, 2, 3, 3, 4, 4, 5, 5, 6];
const WHITE_SEMITONES = [0, 2, 4, 5, 7, 9, 11];

/** Returns the index of the white key at or below `pitch`, counted from pitch 0. */
export function getWhiteIndex(pitch) {
  return Math.floor(pitch / 12) * 7 + OCTAVE_WHITE_INDEXES[getPitchClass(pitch)];
}

const WHITE_INDEXES = Array.from({ length: MAX_PITCH + 1 }, (_, pitch) => getWhiteIndex(pitch));

export function getWhitePitch(whiteIndex) {
  return Math.floor(whiteIndex / 7) * 12 + WHITE_SEMITONES[whiteIndex % 7];
}

/** Returns the lowest and highest pitch of `notes`, or middle C if there is none. */
export function getPitchRange(notes) {
  if (notes.length === 0) return [MIDDLE_C, MIDDLE_C];
  let lowPitch = MAX_PITCH;
  let highPitch = MIN_PITCH;
  for (let index = 0; index < notes.length; index += 1) {
    const { pitch } = notes[index];
    if (pitch < lowPitch) lowPitch = pitch;
    if (pitch > highPitch) highPitch = pitch;
  }
  return [lowPitch, highPitch];
}

/** Returns white key indexes that hold `pitchRange`, widened evenly to `minWhiteCount` keys. */
function widenRange([lowPitch, highPitch], minWhiteCount) {
  const lowestIndex = getWhiteIndex(MIN_PITCH);
  const highestIndex = getWhiteIndex(MAX_PITCH);
  const lowIndex = getWhiteIndex(lowPitch);
  const highIndex = getWhiteIndex(isBlackKey(highPitch) ? highPitch + 1 : highPitch);
  const neededCount = highIndex - lowIndex + 1;
  const count = Math.min(highestIndex - lowestIndex + 1, Math.max(neededCount, minWhiteCount));
  const centredIndex = lowIndex - Math.floor((count - neededCount) / 2);
  const firstIndex = Math.max(lowestIndex, Math.min(centredIndex, highestIndex - count + 1));
  return [firstIndex, firstIndex + count - 1];
}

/**
 * Lays out the keys that cover `pitchRange` in `viewportWidth`. White keys are between `minKeyWidth` and
 * `maxKeyWidth` wide, so the keyboard may gain keys or be wider than the viewport.
 *
 * @returns {{keys: {pitch: number, x: number, width: number, isBlack: boolean}[], lowPitch: number,
 *   highPitch: number, whiteKeyWidth: number, width: number, viewportWidth: number}}
 */
export function layOutKeyboard({ pitchRange, viewportWidth, minKeyWidth = 0, maxKeyWidth }) {
  const [firstIndex, lastIndex] = widenRange(pitchRange, Math.ceil(viewportWidth / maxKeyWidth));
  const whiteCount = lastIndex - firstIndex + 1;
  const visibleCount = Math.max(1, Math.min(whiteCount, Math.floor(viewportWidth / minKeyWidth)));
  const whiteKeyWidth = viewportWidth / visibleCount;
  const blackKeyWidth = whiteKeyWidth * BLACK_KEY_WIDTH_RATIO;
  const lowPitch = getWhitePitch(firstIndex);
  const highPitch = getWhitePitch(lastIndex);

  const keys = [];
  for (let pitch = lowPitch; pitch <= highPitch; pitch += 1) {
    const x = (getWhiteIndex(pitch) - firstIndex) * whiteKeyWidth;
    keys.push(
      isBlackKey(pitch)
        ? { pitch, x: x + whiteKeyWidth - blackKeyWidth / 2, width: blackKeyWidth, isBlack: true }
        : { pitch, x, width: whiteKeyWidth, isBlack: false }
    );
  }
  const width = visibleCount === whiteCount ? viewportWidth : whiteCount * whiteKeyWidth;
  return { keys, lowPitch, highPitch, whiteKeyWidth, width, viewportWidth };
}

/** Returns the key of `pitch`, or `undefined` if the keyboard lacks it. */
export function getKey(layout, pitch) {
  return layout.keys[pitch - layout.lowPitch];
}

/** Returns the pitch at `x`, and at `yRatio` of the keys' height, or `null` outside the keys. */
export function findPitchAt(layout, x, yRatio) {
  if (yRatio < 0 || yRatio > 1) return null;
  const keys = layout.keys.filter((key) => x >= key.x && x < key.x + key.width);
  const blackKey = yRatio <= BLACK_KEY_HEIGHT_RATIO ? keys.find((key) => key.isBlack) : undefined;
  return (blackKey ?? keys.find((key) => !key.isBlack))?.pitch ?? null;
}

/**
 * Returns the scroll offset that shows as many of `pitches` as fit, taken in order. The keyboard stays at
 * `currentOffset` while they are in view there, because a moving key is hard to hit.
 */
export function findScrollOffset(layout, pitches, currentOffset) {
  const maxOffset = layout.width - layout.viewportWidth;
  let left = Infinity;
  let right = -Infinity;
  for (const pitch of pitches) {
    const key = getKey(layout, pitch);
    if (!key) continue;
    const nextLeft = Math.min(left, key.x);
    const nextRight = Math.max(right, key.x + key.width);
    if (nextRight - nextLeft > layout.viewportWidth + 0.5) break;
    left = nextLeft;
    right = nextRight;
  }
  const offset = Math.min(currentOffset, maxOffset);
  if (left >= offset - 0.5 && right <= offset + layout.viewportWidth + 0.5) return offset;
  const centredOffset = (left + right - layout.viewportWidth) / 2;
  const alignedOffset = Math.round(centredOffset / layout.whiteKeyWidth) * layout.whiteKeyWidth;
  const showingOffset = Math.min(left, Math.max(right - layout.viewportWidth, alignedOffset));
  return Math.max(0, Math.min(maxOffset, showingOffset));
}

/** Returns the most white keys that any chord of `notes`, sorted by `startBeat`, spans. */
export function getWidestChordSpan(notes) {
  let widestSpan = 0;
  let lowNote = notes[0];
  for (let index = 0; index < notes.length; index += 1) {
    const note = notes[index];
    if (note.startBeat !== lowNote.startBeat) lowNote = note;
    const span = WHITE_INDEXES[note.pitch] - WHITE_INDEXES[lowNote.pitch] + 1;
    if (span > widestSpan) widestSpan = span;
  }
  return widestSpan;
}

/** Returns the distinct pitches of `notes`, most frequent first. */
export function listPitchesByFrequency(notes) {
  const counts = new Uint32Array(MAX_PITCH + 1);
  for (let index = 0; index < notes.length; index += 1) counts[notes[index].pitch] += 1;
  return [...counts.keys()]
    .filter((pitch) => counts[pitch] > 0)
    .sort((a, b) => counts[b] - counts[a]);
}
