import { chooseBandParts } from './chooseBandParts';
import {
  findKeyboardPart,
  getNamedHand,
  isEffect,
  isNamedKeyboard,
  isPiano,
  isVoice,
} from './instruments';
import { measurePart } from './measurePart';

const MAX_CONSORT_PART_COUNT = 4;
const MAX_LINE_NOTES_PER_CHORD = 1.3;
const MIN_SUNG_LYRIC_SHARE = 0.5;
const MIN_HAND_OVERLAP = 0.5;

function measureParts(parts) {
  const measuredParts = parts.map((part) => ({ ...part, ...measurePart(part.notes) }));
  const allWindows = new Set(measuredParts.flatMap((part) => [...part.activeWindows]));
  return measuredParts.map((part) => ({
    ...part,
    coverage: part.activeWindows.size / allWindows.size,
  }));
}

/** True if two parts play together and each is within the reach of one hand. */
function isHandPair([first, second]) {
  const sharedCount = [...first.activeWindows].filter((key) =>
    second.activeWindows.has(key)
  ).length;
  const shorterCount = Math.min(first.activeWindows.size, second.activeWindows.size);
  return first.fitsOneHand && second.fitsOneHand && sharedCount >= MIN_HAND_OVERLAP * shorterCount;
}

/** Chooses all of `parts`, with the hands that their names, registers or clefs give. */
function chooseAll(parts) {
  if (parts.length === 2 && !parts.every(getNamedHand) && isHandPair(parts)) {
    const [upper, lower] = [...parts].sort((left, right) => right.meanPitch - left.meanPitch);
    return [
      { part: upper, hand: 'R' },
      { part: lower, hand: 'L' },
    ];
  }
  const isSolo = parts.length === 1;
  return parts.map((part) => ({
    part,
    hand: part.fitsOneHand && isSolo ? (part.clefHand ?? getNamedHand(part)) : getNamedHand(part),
  }));
}

/** True for singers with a piano. In a chorale on piano sounds, "Soprano" is only a line's name. */
function isSong(parts, pianoParts) {
  const voiceParts = parts.filter(isVoice);
  const isOtherInstrument = (part) =>
    isNamedKeyboard(part) || voiceParts.every((voice) => voice.program !== part.program);
  return (
    voiceParts.length > 0 &&
    pianoParts.length > 0 &&
    voiceParts.length + pianoParts.length === parts.length &&
    pianoParts.every(isOtherInstrument)
  );
}

/** True for one instrument on several tracks, or a few single lines: two hands can take it all. */
function isPlayableWhole(parts, pianoParts) {
  const [{ program }] = parts;
  const isSingleLine = (part) => part.notesPerChord <= MAX_LINE_NOTES_PER_CHORD;
  return (
    pianoParts.length === parts.length ||
    (program !== null && parts.every((part) => part.program === program)) ||
    (parts.length <= MAX_CONSORT_PART_COUNT && parts.every(isSingleLine))
  );
}

function selectParts(parts, hasDrums) {
  const keyboardPart = findKeyboardPart(parts);
  if (keyboardPart) return [{ part: keyboardPart }];
  if (parts.length === 1) return chooseAll(parts);

  const pianoParts = parts.filter(isPiano);
  const isBand = hasDrums || parts.some((part) => part.lyricShare > MIN_SUNG_LYRIC_SHARE);
  if (!isBand && isSong(parts, pianoParts)) return chooseAll(pianoParts);
  if (!isBand && isPlayableWhole(parts, pianoParts)) return chooseAll(parts);

  const handParts = ['R', 'L'].map((hand) =>
    pianoParts.find((part) => getNamedHand(part) === hand)
  );
  return handParts.every(Boolean) ? chooseAll(handParts) : chooseBandParts(parts);
}

/** Returns display names, numbered where they would be equal. */
function getDisplayNames(parts) {
  const names = parts.map((part) => part.name ?? part.instrumentName ?? 'Piano');
  return names.map((name, index) => {
    if (names.indexOf(name) === names.lastIndexOf(name)) return name;
    return `${name} ${names.slice(0, index + 1).filter((other) => other === name).length}`;
  });
}

/**
 * Returns the `parts` of a source, and sets `hand` on the notes of each part that one hand plays.
 *
 * @param {{id: string, name: ?string, program: ?number, notes: object[], staffCount?: number,
 *   clefHand?: string, instrumentName?: string, lyricShare?: number}[]} parts Each has at least one
 *   note, and its notes are sorted by `startBeat`.
 */
export function chooseParts(parts, { hasDrums = false } = {}) {
  const tonalParts = parts.filter((part) => !isEffect(part));
  const choices = selectParts(measureParts(tonalParts.length > 0 ? tonalParts : parts), hasDrums);
  for (const { part, hand } of choices) {
    if (hand) part.notes.forEach((note) => (note.hand ??= hand));
  }
  const names = getDisplayNames(parts);
  return parts.map(({ id }, index) => {
    const choice = choices.find(({ part }) => part.id === id);
    const role = choice?.role ? { role: choice.role } : {};
    return { id, name: names[index], isDefault: Boolean(choice), ...role };
  });
}
