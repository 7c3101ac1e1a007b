import { createScoreLesson } from '../../../../dev/testing/notationFixtures';
import { createNotation } from './createNotation';
import { DOWN, UP } from './orientVoices';

function notateBars(bars, noteRows, songFields) {
  const { song, arrangement } = createScoreLesson(bars, noteRows, songFields);
  return createNotation(song, arrangement.notes);
}

/** Formats an event as its note value: '4.' is a dotted quarter, 'r8' a rest, '~' a tie, '/3' a tuplet. */
function formatEvent({ heads, valueBeats, dotCount, tuplet }) {
  const value = `${heads.length ? '' : 'r'}${4 / valueBeats}${'.'.repeat(dotCount)}`;
  return (
    value + (tuplet ? `/${tuplet.count}` : '') + (heads.some((head) => head.isTied) ? '~' : '')
  );
}

const getVoices = (notation, bar = 1, staffIndex = 0) =>
  notation.getBar(bar).staves[staffIndex].voices;
const formatVoice = ({ events }) =>
  events
    .filter((event) => !event.isHidden)
    .map(formatEvent)
    .join(' ');
const listHeads = (notation, bar) =>
  getVoices(notation, bar)[0].events.flatMap((event) => event.heads);

function createRun(lengths, pitches = [67], fields = {}) {
  let startBeat = 0;
  return lengths.map((length, index) => {
    startBeat += length;
    return [pitches[index % pitches.length], startBeat - length, length, fields];
  });
}

describe('rhythm', () => {
  test.each([
    ['4/4', [1.5, 0.5, 2], '4. 8 2'],
    ['4/4', [1, 2, 1], '4 2 4'],
    ['4/4', [0.5, 1, 0.5, 2], '8 4 8 2'],
    ['4/4', [1.5, 1, 1.5], '4. 8~ 8 4.'],
    ['4/4', [1], '4 r4 r2'],
    ['3/4', [1, 2], '4 2'],
    ['3/4', [1], '4 r4 r4'],
    ['6/8', [2, 1], '4.~ 8 4'],
    ['6/8', [1.5], '4. r4.'],
    ['5/4', [5], '2.~ 2'],
    ['2/4', [1 / 3, 1 / 3, 1 / 3, 1], '8/3 8/3 8/3 4'],
    ['2/4', [2 / 3, 2 / 3, 2 / 3], '4/3 4/3 4/3'],
    ['4/4', [1, 2 / 3, 2 / 3, 2 / 3, 1], '4 4/3 4/3 4/3 4'],
    ['2/4', [2 / 3, 1 / 3, 1], '4/3 8/3 4'],
    ['2/4', [0.2, 0.2, 0.2, 0.2, 0.2, 1], '16/5 16/5 16/5 16/5 16/5 4'],
  ])('in %s, lengths %j are written "%s"', (timeSig, lengths, expected) => {
    expect(formatVoice(getVoices(notateBars([{ timeSig }], createRun(lengths)))[0])).toBe(expected);
  });

  test('a pickup is counted back from its bar line', () => {
    const notation = notateBars([{ durationBeats: 1.5 }, {}], createRun([0.5, 0.5, 0.5]));
    expect(getVoices(notation)[0].stemGroups.map((group) => group.length)).toEqual([3]);
    expect(formatVoice(getVoices(notation, 1, 1)[0])).toBe('r8 r4');
  });

  test('a note that crosses a bar line is tied, and struck once', () => {
    const notation = notateBars([{}, {}], [[67, 2, 4]]);
    expect([1, 2].map((bar) => formatVoice(getVoices(notation, bar)[0]))).toEqual([
      'r2 2~',
      '2 r2',
    ]);
    expect(listHeads(notation, 2)[0].isOnset).toBe(false);
  });

  test('an empty bar has one bar rest in any meter', () => {
    expect(getVoices(notateBars([{ timeSig: '9/8' }], []))[0].events).toMatchObject([
      { isBarRest: true },
    ]);
  });
});

test.each([
  ['4/4', 0.5, 8, [4, 4]],
  ['4/4', 0.25, 16, [4, 4, 4, 4]],
  ['3/4', 0.5, 6, [6]],
  ['6/8', 0.5, 6, [3, 3]],
  ['7/8', 0.5, 7, [2, 2, 3]],
  ['2/2', 1 / 3, 12, [3, 3, 3, 3]],
])('in %s, notes of %d beats are beamed by the meter', (timeSig, length, count, expected) => {
  const [voice] = getVoices(notateBars([{ timeSig }], createRun(Array(count).fill(length))));
  expect(voice.stemGroups.map((group) => group.length)).toEqual(expected);
});

describe('voices', () => {
  test('a held note over moving notes takes its own voice, with opposite stems', () => {
    const voices = getVoices(notateBars([{}], [[76, 0, 4], ...createRun([1, 1, 1, 1], [60, 64])]));
    expect(voices.map(formatVoice)).toEqual(['1', '4 4 4 4']);
    expect(voices.map(({ events }) => events[0].stemDirection)).toEqual([UP, DOWN]);
  });

  test('a voice that enters over a held bass shows the rest before it', () => {
    const voices = getVoices(
      notateBars(
        [{ timeSig: '3/4' }],
        [
          [62, 0, 3],
          [71, 1, 2],
        ]
      )
    );
    expect(voices.map(formatVoice)).toEqual(['r4 2', '2.']);
  });

  test('uneven releases of a performed chord do not make a second voice', () => {
    const voices = getVoices(
      notateBars(
        [{ timeSig: '2/4' }],
        [
          [64, 0, 0.75],
          [67, 0, 1],
          [69, 1, 1],
        ]
      )
    );
    expect(voices.map(formatVoice)).toEqual(['4 4']);
  });
});

describe('accidentals', () => {
  const listAccidentals = (notation, bar) =>
    listHeads(notation, bar).map((head) => head.accidental);

  test('follow the key signature and last to the end of the bar', () => {
    const notation = notateBars([{ keyFifths: 1 }], createRun([1, 1, 1, 1], [66, 65, 65, 66]));
    expect(listAccidentals(notation, 1)).toEqual([undefined, 0, undefined, 1]);
  });

  test('are cancelled in the next bar as a courtesy', () => {
    expect(
      listAccidentals(
        notateBars(
          [{}, {}],
          [
            [66, 0, 4],
            [65, 4, 4],
          ]
        ),
        2
      )
    ).toEqual([0]);
  });

  test('are not repeated on a tied note, but are on the note after it', () => {
    expect(
      listAccidentals(
        notateBars(
          [{}, {}],
          [
            [66, 0, 6],
            [66, 6, 2],
          ]
        ),
        2
      )
    ).toEqual([undefined, 1]);
  });

  test('keep the spelling of the source', () => {
    const notation = notateBars([{}], [[66, 0, 4, { spelling: { step: 'G', alter: -1 } }]]);
    expect(listHeads(notation, 1)).toMatchObject([{ accidental: -1, position: -2 }]);
  });
});

describe('clefs', () => {
  const repeatBar = (pitches) => [...pitches, ...pitches, ...pitches, ...pitches];

  test('the left hand takes the treble clef for a high passage, and returns', () => {
    const pitches = [
      [43, 48],
      [69, 72],
      [43, 48],
    ].flatMap(repeatBar);
    const notation = notateBars(
      [{}, {}, {}],
      createRun(Array(24).fill(0.5), pitches, { hand: 'L' })
    );
    const clefs = [1, 2, 3].map((bar) => notation.getBar(bar).staves[1].startClef);
    expect(clefs).toEqual(['bass', 'treble', 'bass']);
  });

  test('one high note does not change the clef', () => {
    const notation = notateBars([{}], createRun([1, 1, 1, 1], [48, 67, 48, 43], { hand: 'L' }));
    expect(notation.getBar(1).staves[1]).toMatchObject({ startClef: 'bass', endClef: 'bass' });
  });

  test('a very high passage is written an octave lower', () => {
    const [voice] = getVoices(notateBars([{}], createRun([1, 1, 1, 1], [96, 100])));
    expect(voice.events[0]).toMatchObject({
      register: { octaveShift: 1 },
      heads: [{ position: 8 }],
    });
  });
});

test('tempo marks count the pulse, and leave out rubato', () => {
  const tempoMap = [
    [0, 90],
    [3, 70],
    [6, 92],
    [12, 150],
  ].map(([startBeat, bpm]) => ({ startBeat, bpm }));
  const { tempoMarks } = notateBars(Array(10).fill({ timeSig: '6/8' }), [], { tempoMap });
  expect([...tempoMarks]).toEqual([
    [1, { pulseBeats: 1.5, pulsesPerMinute: 60 }],
    [5, { pulseBeats: 1.5, pulsesPerMinute: 100 }],
  ]);
});
