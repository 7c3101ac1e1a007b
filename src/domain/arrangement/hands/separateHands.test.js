import { arrange, createScore, formatHand, parseVoice } from '../../../../dev/testing/writtenScore';

function removeHands(score, keepsHand = () => false) {
  const notes = score.notes.map((note) => (keepsHand(note) ? note : { ...note, hand: undefined }));
  return { ...score, notes };
}

test.each([
  [
    'an Alberti bass above middle C',
    {
      right: 'C5:2 E5:1 G5 B4:1.5 C5:0.25 D5 C5:2',
      left: 'C4:0.5 G4 E4 G4 C4 G4 E4 G4 D4 G4 F4 G4 C4 G4 E4 G4',
    },
  ],
  ['a melody below middle C', { right: 'E4:1 C4 B3 A3 G3 A3 B3 C4', left: 'C2+G2:4 G1+G2' }],
  [
    'a stride bass',
    { right: 'E5:0.5 G5:1 E5:0.5 C5:1 D5', left: 'C2+C3:1 G3+C4+E4 G1+G2 G3+B3+F4' },
  ],
  [
    'repeated chords close under a slow melody',
    { right: 'B4:3 C5:1 B4:4', left: `G3+B3+E4:0.5${' G3+B3+E4'.repeat(15)}` },
  ],
  [
    'a broken chord that opens the piece alone',
    { right: 'r:4 G5:2 F5', left: 'C3:0.5 G3 E♭3 G3 B♭2 F3 D3 F3 C3 G3 E♭3 G3 B♭2 F3 D3 F3' },
  ],
])('recovers the hands of %s', (_, voices) => {
  const score = createScore(voices);
  const { pro } = arrange(removeHands(score));
  expect(formatHand(pro, 'L')).toBe(formatHand(score.notes, 'L'));
});

test.each([
  ['R', { right: 'C4:1 C4 G4 G4 A4 A4 G4:2 F4:1 F4 E4 E4 D4 D4 C4:2' }],
  ['R', { right: 'G3:1 C4 C4 D4 E4 C4 B3 G3 A3 B3 C4:2' }],
  ['R', { right: 'C4:0.5 D4 E4 F4 G4 A4 B4 C5 D5 E5 F5 G5 A5 B5 C6' }],
  ['R', { right: 'C4:1' }],
  ['L', { left: 'C3:1 E3 G3 E3 F2 A2 C3:2' }],
])('keeps an unaccompanied line in hand %s', (hand, voices) => {
  const { pro } = arrange(removeHands(createScore(voices)));
  expect(pro.map((note) => note.hand)).toEqual(pro.map(() => hand));
});

test('keeps the hands that the source gives, and infers only the others', () => {
  const score = createScore({ right: 'C3:1 D3 E3 F3', left: 'C2:4' });
  const { pro } = arrange(removeHands(score, (note) => note.hand === 'R'));
  expect(formatHand(pro, 'R')).toBe('C3 D3 E3 F3');
  expect(formatHand(pro, 'L')).toBe('C2');
});

test('shares a chord of more than five notes between the hands', () => {
  const { pro } = arrange(removeHands(createScore({ right: 'C4+D4+E4+F4+G4+A4+B4' })));
  const leftCount = pro.filter((note) => note.hand === 'L').length;
  expect(Math.max(leftCount, pro.length - leftCount)).toBeLessThanOrEqual(5);
});

test('leaves out a band’s accompaniment note that neither hand can reach', () => {
  const score = createScore({
    parts: [
      { id: 'P1', name: 'Flute and bass', isDefault: true },
      { id: 'guitar', name: 'Guitar', isDefault: true, role: 'accompaniment' },
    ],
    right: 'C6:4',
    left: 'C2:4',
    notes: parseVoice('G2+C4+E5:4', { partId: 'guitar' }),
  });
  expect(arrange(score).pro.map((note) => note.pitch)).toEqual([36, 43, 76, 84]);
});
