import { buildLesson } from '../../src/domain/arrangement/buildLesson';
import { groupByOnset } from '../../src/domain/arrangement/onsetGroups';
import { getBarBeats } from '../../src/domain/music/meter';
import { compareNotes, roundBeats } from '../../src/domain/music/notes';
import { getPitch, getPitchName } from '../../src/domain/music/pitch';
import { runSteps } from '../../src/domain/steps';

const ALTERS = { '♭': -1, '': 0, '♯': 1 };

function parseKey(text) {
  const [, step, accidental, octave, finger] = text.match(/^([A-G])([♭♯]?)(\d)(?:\((\d)\))?$/);
  const spelling = { step, alter: ALTERS[accidental] };
  const note = { pitch: getPitch(spelling, Number(octave)), spelling };
  return finger ? { ...note, finger: Number(finger) } : note;
}

/**
 * Parses one voice, such as 'C4:0.5 D4(2) r:1/3 C4+E4:2'. A length in beats follows the colon and
 * holds until the next one, `r` is a rest, and a printed finger is in brackets.
 */
export function parseVoice(text, fields = {}) {
  let beat = 0;
  let durationBeats = 1;
  return text.split(' ').flatMap((token) => {
    const [keys, length] = token.split(':');
    if (length)
      durationBeats = length.split('/').reduce((dividend, divisor) => dividend / divisor) * 1;
    const timing = { startBeat: roundBeats(beat), durationBeats: roundBeats(durationBeats) };
    beat += durationBeats;
    if (keys === 'r') return [];
    return keys.split('+').map((key) => ({ partId: 'P1', ...parseKey(key), ...timing, ...fields }));
  });
}

/** Creates a Score. `right` and `left` are one voice or a list of them; `notes` are added as given. */
export function createScore({
  right = [],
  left = [],
  notes: otherNotes = [],
  timeSig = '4/4',
  pickupBeats = 0,
  keyFifths = 0,
  bpm = 100,
  ...fields
}) {
  const parseHand = (voices, hand) =>
    [voices].flat().flatMap((voice) => parseVoice(voice, { hand }));
  const notes = [...parseHand(right, 'R'), ...parseHand(left, 'L'), ...otherNotes];
  const endBeat = Math.max(...notes.map((note) => note.startBeat + note.durationBeats));
  const barTable = [];
  for (let startBeat = 0; startBeat < endBeat - 0.01;) {
    const durationBeats = (startBeat === 0 && pickupBeats) || getBarBeats(timeSig);
    const displayNumber = barTable.length + (pickupBeats ? 0 : 1);
    barTable.push({ startBeat, durationBeats, timeSig, keyFifths, displayNumber });
    startBeat += durationBeats;
  }
  const getBar = (note) => barTable.filter((bar) => bar.startBeat <= note.startBeat).length;
  return {
    kind: 'score',
    title: 'Study',
    composer: null,
    parts: [{ id: 'P1', name: 'Piano', isDefault: true }],
    notes: notes.map((note) => ({ ...note, bar: getBar(note) })).sort(compareNotes),
    barTable,
    tempoMap: [{ startBeat: 0, bpm }],
    playOrder: barTable.map((_, index) => index + 1),
    keyMode: 'major',
    ...fields,
  };
}

/** Runs `buildLesson`, and returns `{song, easy, medium, pro}` with each level's notes. */
export function arrange(source, edits) {
  const { song, arrangements } = runSteps(buildLesson(source, edits));
  const [easy, medium, pro] = arrangements.map(({ notes }) => notes);
  return { song, easy, medium, pro, difficulties: arrangements.map((each) => each.difficulty) };
}

/** Writes the chords of one hand as text, such as 'C4 E4+G4', with `formatNote` for each note. */
export function formatHand(
  notes,
  hand,
  formatNote = (note) => getPitchName(note.pitch, note.spelling)
) {
  return groupByOnset(notes.filter((note) => note.hand === hand))
    .map((chord) => chord.map(formatNote).join('+'))
    .join(' ');
}
