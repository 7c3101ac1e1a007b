import { MAX_BPM, MIN_BPM } from '../../music/tempo';
import { findChild, findChildren, getAttribute, getChildText, getText } from './xml';

export const NOTE_TYPE_BEATS = new Map([
  ['breve', 8],
  ['whole', 4],
  ['half', 2],
  ['quarter', 1],
  ['eighth', 0.5],
  ['16th', 0.25],
  ['32nd', 0.125],
  ['64th', 0.0625],
]);

const MAX_PASS_COUNT = 16;

const MARKS_BY_SOUND_ATTRIBUTE = Object.entries({
  segno: 'segno',
  coda: 'coda',
  tocoda: 'toCoda',
  fine: 'fine',
  dacapo: 'daCapo',
  dalsegno: 'dalSegno',
});

// Many editors print a jump without the `sound` element that would make it play.
const MARKS_BY_WORDS = [
  [/\bD\. ?C\b|^DC\b|\bda capo\b/i, 'daCapo'],
  [/\bD\. ?S\b|^DS\b|\bdal segno\b/i, 'dalSegno'],
  [/^(to|al|alla) coda\b/i, 'toCoda'],
  [/^\(?fine[.)]*$/i, 'fine'],
  [/^coda\.?$/i, 'coda'],
];

// Pulses a minute, for a score with no metronome mark.
const PULSE_RATES_BY_WORDS = [
  [/\b(grave|largo|lento|lent|langsam)\b/i, 50],
  [/\b(adagio|larghetto|slow|slowly)\b/i, 60],
  [/\b(andante|andantino)\b/i, 80],
  [/\b(moderato|moderate|moderately|mässig|mäßig)\b/i, 100],
  [/\ballegretto\b/i, 108],
  [/\b(allegro|fast|schnell|lebhaft)\b/i, 126],
  [/\b(vivace|vivo|presto|prestissimo)\b/i, 152],
];

function addTempo(measure, offsetBeats, bpm) {
  if (bpm >= MIN_BPM && bpm <= MAX_BPM) measure.tempos.push({ offsetBeats, bpm });
}

function readMetronomeBpm(metronome) {
  const unitBeats = NOTE_TYPE_BEATS.get(getChildText(metronome, 'beat-unit'));
  const dotFactor = findChild(metronome, 'beat-unit-dot') ? 1.5 : 1;
  const perMinute = /\d+(\.\d+)?/.exec(getChildText(metronome, 'per-minute'))?.[0];
  return unitBeats * dotFactor * Number(perMinute);
}

function readWordMarks(words) {
  const mark = MARKS_BY_WORDS.find(([pattern]) => pattern.test(words))?.[1];
  return mark ? [mark] : [];
}

/** Applies the tempo and the jumps of a `sound` element. Returns true if it has a jump mark. */
export function readSound(sound, measure, offsetBeats) {
  addTempo(measure, offsetBeats, Number(getAttribute(sound, 'tempo')));
  const marks = MARKS_BY_SOUND_ATTRIBUTE.filter(
    ([attribute]) => (getAttribute(sound, attribute) ?? 'no') !== 'no'
  ).map(([, mark]) => mark);
  measure.marks.push(...marks);
  return marks.length > 0;
}

/** Applies the tempo and the jumps of a `direction` element at `offsetBeats` in `measure`. */
export function readDirection(direction, measure, offsetBeats) {
  const types = findChildren(direction, 'direction-type');
  const findInTypes = (name) => types.flatMap((type) => findChildren(type, name));
  const words = findInTypes('words').map(getText).join(' ').replace(/\s+/g, ' ');

  // A `sound` tempo is added last, so it replaces the printed one.
  const [metronome] = findInTypes('metronome');
  if (metronome) addTempo(measure, offsetBeats, readMetronomeBpm(metronome));
  if (words) measure.pulseRate ??= PULSE_RATES_BY_WORDS.find(([word]) => word.test(words))?.[1];

  const sound = findChild(direction, 'sound');
  if (sound && readSound(sound, measure, offsetBeats)) return;
  const wordMarks = words ? readWordMarks(words) : [];
  const signMarks = ['segno', 'coda'].filter((name) => findInTypes(name).length > 0);
  measure.marks.push(...(wordMarks.length > 0 ? wordMarks : signMarks));
}

/** Parses ending numbers such as "1, 2" or "1-3". */
function parsePassNumbers(text) {
  const passes = [];
  for (const range of text.match(/\d+(\s*[-–]\s*\d+)?/g) ?? []) {
    const [firstPass, lastPass = firstPass] = range.match(/\d+/g).map(Number);
    for (let pass = firstPass; pass <= Math.min(lastPass, MAX_PASS_COUNT); pass++) {
      if (pass > 0) passes.push(pass);
    }
  }
  return passes;
}

/** Applies the repeat signs and endings of a `barline` element. */
export function readBarline(barline, measure) {
  const location = getAttribute(barline, 'location');
  const repeat = findChild(barline, 'repeat');
  if (getAttribute(repeat, 'direction') === 'forward') {
    measure[location === 'right' ? 'isBeforeRepeatStart' : 'repeatStart'] = true;
  } else if (repeat) {
    measure[location === 'left' ? 'isAfterRepeatEnd' : 'repeatEnd'] = true;
    const repeatCount = Math.round(Number(getAttribute(repeat, 'times')));
    if (repeatCount > 2) measure.repeatCount = Math.min(repeatCount, MAX_PASS_COUNT);
  }

  const ending = findChild(barline, 'ending');
  if (getAttribute(ending, 'type') === 'start') {
    const passes = parsePassNumbers(getAttribute(ending, 'number')?.trim() || getText(ending));
    if (passes.length > 0) measure.endingPasses = passes;
  } else if (ending) {
    measure.isEndingStop = true;
  }
  measure.marks.push(...['segno', 'coda'].filter((name) => findChild(barline, name)));
}
