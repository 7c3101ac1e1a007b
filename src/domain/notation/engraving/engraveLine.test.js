import * as fc from 'fast-check';
import {
  countFingerCollisions,
  fillsBar,
  listGlyphs,
  listUndrawnNotes,
} from '../../../../dev/testing/engravingFaults';
import {
  createBarTable,
  createQuarterNoteLesson,
  createScoreLesson,
} from '../../../../dev/testing/notationFixtures';
import { createSystemSpec } from '../layout/breakSystems';
import { createNotation } from '../model/createNotation';
import { engraveLine } from './engraveLine';

function engraveBars({ song, arrangement }, firstBar = 1, lastBar = song.barTable.length) {
  const notation = createNotation(song, arrangement.notes);
  return engraveLine(notation, createSystemSpec(notation, firstBar, lastBar), { width: 900 });
}

const readText = (line, role) =>
  listGlyphs([line], role)
    .map(({ glyph }) => glyph.character)
    .join('');

const arbitraryBar = fc.record({
  timeSig: fc.constantFrom(
    '4/4',
    '3/4',
    '2/2',
    '3/8',
    '6/8',
    '12/8',
    '5/4',
    '7/8',
    '9/16',
    '1/4',
    '4/2'
  ),
  keyFifths: fc.integer({ min: -7, max: 7 }),
  durationBeats: fc.constantFrom(undefined, undefined, undefined, 0.25, 1 / 3, 1.5, 9),
  repeatStart: fc.boolean(),
  repeatEnd: fc.boolean(),
});
const arbitraryNote = fc.record({
  pitch: fc.integer({ min: 21, max: 108 }),
  hand: fc.constantFrom('L', 'R'),
  division: fc.constantFrom(1, 2, 2, 4, 4, 3, 6, 8, 5, 7, 480),
  startStep: fc.nat(10000),
  lengthSteps: fc.integer({ min: 1, max: 14 }),
  graceNotes: fc.option(
    fc.array(fc.record({ pitch: fc.integer({ min: 55, max: 80 }) }), { maxLength: 3 }),
    { nil: undefined, freq: 2 }
  ),
});
const arbitraryLesson = fc
  .tuple(
    fc.array(arbitraryBar, { minLength: 1, maxLength: 3 }),
    fc.array(arbitraryNote, { maxLength: 40, size: 'max' })
  )
  .map(([bars, notes]) => {
    const endBeat = createBarTable(bars).reduce((sum, bar) => sum + bar.durationBeats, 0);
    const noteRows = notes.map(({ pitch, division, startStep, lengthSteps, ...fields }) => {
      const startBeat = (startStep % Math.ceil(endBeat * division - 1e-6)) / division;
      return [pitch, startBeat, lengthSteps / division, fields];
    });
    return createScoreLesson(bars, noteRows);
  });

function assertForAnyLesson(check) {
  fc.assert(fc.property(arbitraryLesson, check), { seed: 5, numRuns: 80 });
}

function listStaves({ song, arrangement }) {
  const notation = createNotation(song, arrangement.notes);
  return song.barTable.flatMap((_, index) => {
    const { staves, span } = notation.getBar(index + 1);
    return staves.map(({ voices }) => ({ voices, span }));
  });
}

describe('in any music', () => {
  test('each voice fills its bar', () => {
    assertForAnyLesson((lesson) =>
      listStaves(lesson).every(({ voices, span }) =>
        voices.every(({ events }) => fillsBar(events, span))
      )
    );
  });

  test('a staff has two voices at most', () => {
    assertForAnyLesson((lesson) => listStaves(lesson).every(({ voices }) => voices.length <= 2));
  });

  test('every note is drawn', () => {
    assertForAnyLesson((lesson) => {
      expect(listUndrawnNotes([engraveBars(lesson)], lesson.arrangement.notes)).toEqual([]);
    });
  });

  test('no finger number touches other ink', () => {
    assertForAnyLesson((lesson) => countFingerCollisions(engraveBars(lesson)) === 0);
  });

  test('a line has a positive height', () => {
    assertForAnyLesson((lesson) => engraveBars(lesson).height > 0);
  });
});

test('a system fills its width', () => {
  expect(engraveBars(createQuarterNoteLesson(3)).width).toBeCloseTo(900, 0);
});

test('notes that start together in both hands are aligned', () => {
  const noteRows = [
    [73, 0, 2],
    [74, 2, 2],
    [48, 0, 1, { hand: 'L' }],
    [49, 2, 1, { hand: 'L' }],
  ];
  const heads = listGlyphs([engraveBars(createScoreLesson([{}], noteRows))], 'head');
  const getX = (noteId) => heads.find(({ noteIds }) => noteIds.includes(noteId)).x;
  expect([getX(0), getX(1)]).toEqual([getX(2), getX(3)]);
});

test('a note has the ledger lines of its own pitch, whichever pitch was engraved first', () => {
  const countLedgerLines = (pitch) =>
    engraveBars(createScoreLesson([{}], [[pitch, 0, 4]])).layers[1].lines.length;
  expect([71, 81, 84, 60].map(countLedgerLines)).toEqual([0, 1, 2, 1]);
});

test('a tie over a system break is drawn on both systems', () => {
  const lesson = createScoreLesson([{}, {}], [[67, 0, 8]]);
  const countCurves = (bar) => engraveBars(lesson, bar, bar).layers[1].shapes.length;
  expect([countCurves(1), countCurves(2)]).toEqual([1, 1]);
});

test.each([
  ['tempo', 1, /=100$/],
  ['volta', 1, /^1\.2\.$/],
  ['mark', 1, /^FineD\.C\.alFine$/],
  ['barNumber', 2, /^2$/],
])('the %s text of a system from bar %i matches %s', (role, firstBar, expectedText) => {
  const bars = [
    { marks: ['fine'] },
    { volta: [1], repeatEnd: true },
    { volta: [2], marks: ['daCapo'] },
  ];
  expect(readText(engraveBars(createScoreLesson(bars, []), firstBar), role)).toMatch(expectedText);
});

test('a key change is announced at the end of the system before it', () => {
  const line = engraveBars(createScoreLesson([{}, { keyFifths: 3 }], []), 1, 1);
  expect(line.layers[1].glyphs.filter(({ x }) => x > line.bars[0].right)).toHaveLength(3);
});
