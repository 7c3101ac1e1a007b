import { arrange, createScore, formatHand } from '../../../../dev/testing/writtenScore';

function getFingers(hand, voices, level = 'pro') {
  const score = createScore(hand === 'R' ? { right: voices } : { left: voices });
  return formatHand(arrange(score)[level], hand, (note) => note.finger);
}

test.each([
  ['a five-finger tune', 'R', 'C4 D4 E4 F4 G4 F4 E4 D4 C4', '1 2 3 4 5 4 3 2 1'],
  ['a five-finger tune', 'L', 'C3 D3 E3 F3 G3 F3 E3 D3 C3', '5 4 3 2 1 2 3 4 5'],
  ['the C major scale', 'R', 'C4:0.5 D4 E4 F4 G4 A4 B4 C5', '1 2 3 1 2 3 4 5'],
  ['the C major scale', 'L', 'C3:0.5 D3 E3 F3 G3 A3 B3 C4', '5 4 3 2 1 3 2 1'],
  ['the F major scale', 'R', 'F4:0.5 G4 A4 B♭4 C5 D5 E5 F5', '1 2 3 4 1 2 3 4'],
  ['the B♭ major scale', 'R', 'B♭3:0.5 C4 D4 E♭4 F4 G4 A4 B♭4', '2 1 2 3 1 2 3 4'],
  ['the B major scale', 'L', 'B2:0.5 C♯3 D♯3 E3 F♯3 G♯3 A♯3 B3', '4 3 2 1 4 3 2 1'],
  ['A harmonic minor, falling', 'R', 'A4:0.5 G♯4 F4 E4 D4 C4 B3 A3', '5 4 3 2 1 3 2 1'],
  ['a two-octave arpeggio', 'R', 'C4:0.5 E4 G4 C5 E5 G5 C6', '1 2 3 1 2 3 5'],
  ['a two-octave arpeggio', 'L', 'C2:0.5 E2 G2 C3 E3 G3 C4', '5 4 2 1 4 2 1'],
  ['an inverted arpeggio', 'R', 'E4:0.5 G4 C5 E5 G5 C6 E6', '1 2 4 1 2 4 5'],
  ['a seventh arpeggio', 'R', 'G3:0.5 B3 D4 F4 G4 B4 D5 F5 G5', '1 2 3 4 1 2 3 4 5'],
  ['a triad', 'R', 'C4+E4+G4', '1+3+5'],
  ['a triad', 'L', 'C3+E3+G3', '5+3+1'],
  ['an octave', 'L', 'C2+C3', '5+1'],
  ['an Alberti bass', 'L', 'C3:0.5 G3 E3 G3 C3 G3 E3 G3', '5 1 3 1 5 1 3 1'],
])('fingers %s in hand %s as a method book does', (_, hand, voice, expectedFingers) => {
  expect(getFingers(hand, voice)).toBe(expectedFingers);
});

test('keeps a printed finger and fills in the rest around it', () => {
  expect(getFingers('R', 'C4(2) D4 E4 F4')).toBe('2 3 4 5');
});

test('gives a repeated figure the fingers printed on its first appearance', () => {
  const getFigure = (finger) => `G4:0.5 A4 B4${finger} A4 G4 r:1.5`;
  const fingers = getFingers('R', `${getFigure('(5)')} ${getFigure('')}`).split(' ');
  expect(fingers.slice(5)).toEqual(['3', '4', '5', '4', '3']);
});

test('does not reuse the finger that holds a key', () => {
  const { pro } = arrange(createScore({ right: ['G4:4', 'r:1 C4 D4 E4'] }));
  const [heldNote, ...movingNotes] = pro;
  expect(movingNotes.every((note) => note.finger < heldNote.finger)).toBe(true);
});

test('fingers Easy on its own, without the fingers printed for Pro’s chords', () => {
  const octaves = 'C4+C5(5) D4+D5(5) E4+E5(5) F4+F5(5) G4+G5(5)';
  expect(getFingers('R', octaves)).toBe('1+5 1+5 1+5 1+5 1+5');
  expect(getFingers('R', octaves, 'easy')).toBe('1 2 3 4 5');
});

test('lets the thumb take two keys of a six-note chord', () => {
  expect(getFingers('R', 'C4+D4+E4+G4+A4+C5')).toBe('1+1+2+3+4+5');
  expect(getFingers('L', 'C3+E3+G3+A3+B3+C4')).toBe('5+4+3+2+1+1');
});

test('overrules a printed finger that leaves none for the rest of its chord', () => {
  expect(getFingers('R', 'C4+E4+G4(1)')).toBe('1+3+5');
});
