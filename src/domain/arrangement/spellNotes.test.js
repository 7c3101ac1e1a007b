import { arrange, createScore, formatHand } from '../../../dev/testing/writtenScore';

test.each([
  ['a rising chromatic note as a sharp', 'D4 D♯4 E4', {}],
  ['a falling chromatic note as a flat', 'A4 A♭4 G4', {}],
  ['any other chromatic note by the key', 'C4 E♭4 G4', {}],
  ['a falling leading note as a sharp', 'A4 G♯4 G4', { keyMode: 'minor' }],
  ['the notes of a flat key as flats', 'B♭4 E♭5 A♭5', { keyFifths: -3 }],
])('spells %s', (_, right, key) => {
  const score = createScore({ right, ...key });
  const notes = score.notes.map(({ spelling, ...note }) => note);
  expect(formatHand(arrange({ ...score, notes }).pro, 'R')).toBe(right);
});
