import { ImportError } from '../../ImportError';
import {
  findChild,
  findChildren,
  getAttribute,
  getChildNumber,
  getChildText,
  getText,
} from './xml';

const MAX_METER_NUMBER = 128;

/** Reads a meter, summing additive and composite ones: 3+2/8 with 3/4 is 11/8. Null if unmetered. */
function readTimeSig(time) {
  const denominators = findChildren(time, 'beat-type').map((element) => Number(getText(element)));
  const denominator = Math.max(...denominators);
  const numerator = findChildren(time, 'beats').reduce((total, element, index) => {
    const terms = getText(element).split('+');
    const count = terms.reduce((sum, term) => sum + Number(term), 0);
    return total + (count * denominator) / denominators[index];
  }, 0);
  const isValid = [numerator, denominator].every(
    (value) => Number.isInteger(value) && value > 0 && value <= MAX_METER_NUMBER
  );
  return isValid ? `${numerator}/${denominator}` : null;
}

function readTransposition(transpose) {
  const chromatic = Math.round(getChildNumber(transpose, 'chromatic', 0));
  const diatonic = getChildNumber(transpose, 'diatonic', null);
  const nearestDiatonic = Math.round((chromatic * 7) / 12);
  return {
    semitones: chromatic + 12 * Math.round(getChildNumber(transpose, 'octave-change', 0)),
    fifthsShift: 7 * chromatic - 12 * Math.round(diatonic ?? nearestDiatonic),
  };
}

function readKey(key, fifthsShift) {
  let keyFifths = Math.round(getChildNumber(key, 'fifths', 0)) + fifthsShift;
  if (Math.abs(keyFifths) > 7) keyFifths -= 12 * Math.round(keyFifths / 12);
  // Editors write "major" by default, so only "minor" is information.
  return { keyFifths, keyMode: getChildText(key, 'mode') === 'minor' ? 'minor' : null };
}

/** Applies an `attributes` element to the running state of `part` and to the current `measure`. */
export function readAttributes(attributes, part, measure) {
  part.divisions = getChildNumber(attributes, 'divisions', part.divisions);
  if (part.divisions !== null && part.divisions <= 0) {
    throw new ImportError('unreadable', `divisions must be positive, got ${part.divisions}`);
  }
  part.staffCount = Math.max(part.staffCount, getChildNumber(attributes, 'staves', 1));

  const transpose = findChild(attributes, 'transpose');
  if (transpose) part.transposition = readTransposition(transpose);

  const key = findChild(attributes, 'key');
  if (key) measure.key ??= readKey(key, part.transposition.fifthsShift);

  const time = findChild(attributes, 'time');
  if (time) measure.timeSig ??= readTimeSig(time);

  for (const clef of findChildren(attributes, 'clef')) {
    part.clefSigns[getAttribute(clef, 'number') ?? 1] = getChildText(clef, 'sign');
  }
}
