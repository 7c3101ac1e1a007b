import { arrange, createScore, formatHand, parseVoice } from '../../../dev/testing/writtenScore';
import { changeAdjustments, stepPickup, togglePart } from './adjustments';

const PARTS = [
  { id: 'flute', name: 'Flute', isDefault: false },
  { id: 'P1', name: 'Piano', isDefault: true },
];
const SCORE = createScore({
  parts: PARTS,
  keyFifths: 1,
  right: 'G4(3):1 F♯4 G4 B4 D5:4',
  left: 'G3:4 B3',
  notes: parseVoice('D6:8', { partId: 'flute' }),
});
const arrangeAdjusted = (adjustments) => arrange(SCORE, { adjustments });

describe('buildLesson', () => {
  test('arranges the default parts unless others are chosen', () => {
    expect(formatHand(arrangeAdjusted({}).pro, 'R')).toBe('G4 F♯4 G4 B4 D5');
    expect(formatHand(arrangeAdjusted({ partIds: ['flute'] }).pro, 'R')).toBe('D6');
  });

  test('swaps the hands', () => {
    expect(formatHand(arrangeAdjusted({ swapHands: true }).pro, 'R')).toBe('G3 B3');
  });

  test('gives the right hand every note from the split upwards', () => {
    expect(formatHand(arrangeAdjusted({ splitPitch: 67 }).pro, 'L')).toBe('G3 F♯4 B3');
  });

  test('bars the notes in a new meter with a pickup', () => {
    const { song, pro } = arrangeAdjusted({ timeSig: '3/4', pickupBeats: 1 });
    expect(song.timeSig).toBe('3/4');
    expect(formatHand(pro, 'R', (note) => note.bar)).toBe('1 2 2 2 3');
  });

  test('doubles the note values with the tempo', () => {
    const { song, pro } = arrangeAdjusted({ tempoFactor: 2 });
    expect(song.bpm).toBe(200);
    expect(formatHand(pro, 'R', (note) => note.durationBeats)).toBe('2 2 2 2 8');
  });

  test('respells the notes and the key when it transposes', () => {
    const { song, pro } = arrangeAdjusted({ transposeSemitones: 1 });
    expect(song).toMatchObject({ keySig: 'A♭ major', barTable: [{ keyFifths: -4 }, {}] });
    expect(formatHand(pro, 'R')).toBe('A♭4 G4 A♭4 C5 E♭5');
  });

  test('keeps printed fingers over an octave’s transposition only', () => {
    const source = createScore({ right: 'C4(5) D4 E4 F4 G4' });
    const getFinger = (transposeSemitones) =>
      arrange(source, { adjustments: { transposeSemitones } }).pro[0].finger;
    expect(getFinger(12)).toBe(5);
    expect(getFinger(7)).toBe(1);
  });

  test('moves a note that is transposed off the keyboard back by an octave', () => {
    const adjustments = { transposeSemitones: 2 };
    expect(formatHand(arrange(createScore({ right: 'C8' }), { adjustments }).pro, 'R')).toBe('D7');
  });
});

describe('changeAdjustments', () => {
  test('removes a field that is back at its neutral value', () => {
    const adjustments = { swapHands: true, transposeSemitones: 1 };
    expect(changeAdjustments(adjustments, { transposeSemitones: 0 })).toEqual({ swapHands: true });
  });

  test('keeps a pickup of 0, which removes the file’s own pickup', () => {
    expect(changeAdjustments({}, { pickupBeats: 0 })).toEqual({ pickupBeats: 0 });
  });

  test('clears the pickup with a new meter', () => {
    expect(changeAdjustments({ pickupBeats: 3 }, { timeSig: '2/4' })).toEqual({ timeSig: '2/4' });
  });
});

test('togglePart returns undefined once the defaults are restored', () => {
  expect(togglePart(PARTS, undefined, 'flute')).toEqual(['flute', 'P1']);
  expect(togglePart(PARTS, ['flute', 'P1'], 'flute')).toBeUndefined();
});

test.each([
  [0, '4/4', 1, 0.5],
  [0, '6/8', 1, 0.25],
  [0.75, '4/4', -1, 0.5],
  [0, '4/4', -1, null],
  [2.5, '3/4', 1, null],
])('stepPickup(%p, %p, %p) is %p', (pickupBeats, timeSig, direction, expectedBeats) => {
  expect(stepPickup(pickupBeats, timeSig, direction)).toBe(expectedBeats);
});
