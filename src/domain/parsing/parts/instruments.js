const KEYBOARD_NAME = /pian|klavier|clavi|keyboard|cembalo|harpsichord|flügel|\borg(an|el|ue)|pno/i;
const VOICE_NAME =
  /voice|vocal|\bvox\b|\bvoix\b|\bvoce\b|canto|singer|singstimme|gesang|soprano|choir/i;
const RIGHT_HAND_NAME = /\b(right|r\.?h|rechts?|rechte|droite|destra|derecha|treble|upper|up)\b/i;
const LEFT_HAND_NAME = /\b(left|l\.?h|links|linke|gauche|sinistra|izquierda|lower|down)\b/i;

// General MIDI programs, counted from 0.
const LAST_PIANO_PROGRAM = 7;
const BASS_PROGRAMS = [32, 39];
const VOICE_PROGRAMS = [52, 54];
const FIRST_EFFECT_PROGRAM = 115;

function hasProgramIn(part, [firstProgram, lastProgram]) {
  return part.program !== null && part.program >= firstProgram && part.program <= lastProgram;
}

export function isNamedVoice(part) {
  return VOICE_NAME.test(part.name ?? '');
}

export function isVoice(part) {
  return isNamedVoice(part) || hasProgramIn(part, VOICE_PROGRAMS);
}

export function isNamedKeyboard(part) {
  return KEYBOARD_NAME.test(part.name ?? '');
}

export function isPiano(part) {
  if (isVoice(part)) return false;
  if (part.program === null) return part.name === null || isNamedKeyboard(part);
  return part.program <= LAST_PIANO_PROGRAM;
}

export function isBassInstrument(part) {
  return hasProgramIn(part, BASS_PROGRAMS);
}

/** True for drums and sound effects on a pitched channel. */
export function isEffect(part) {
  return hasProgramIn(part, [FIRST_EFFECT_PROGRAM, 127]);
}

/** Returns the hand in a name such as "Piano right" or "LH", or undefined. */
export function getNamedHand(part) {
  const name = (part.name ?? '').replace(/[_\d]/g, ' ');
  const isRight = RIGHT_HAND_NAME.test(name);
  if (isRight === LEFT_HAND_NAME.test(name)) return undefined;
  return isRight ? 'R' : 'L';
}

/** Returns the part written on a grand staff, preferring a piano to a harp or a choir. */
export function findKeyboardPart(parts) {
  const grandStaffParts = parts.filter((part) => part.staffCount > 1);
  return (
    grandStaffParts.find(isNamedKeyboard) ??
    grandStaffParts.find(isPiano) ??
    (grandStaffParts.length === 1 ? grandStaffParts[0] : undefined)
  );
}
