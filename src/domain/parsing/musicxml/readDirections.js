import { MAX_BPM, MIN_BPM } from '../../music/tempo';
import { NOTE_TYPE_BEATS } from './noteTypes';
import { findChild, findChildren, getAttribute, getChildText, getText } from './xml';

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
