import { createSnippet } from './createSnippet';

const createScale = (hand, pitches) =>
  pitches.map((pitch, startBeat) => ({ pitch, startBeat, durationBeats: 1, hand }));

test('a snippet with no time signature is one bar on the staff of its hand', () => {
  const notation = createSnippet({ notes: createScale('L', [48, 50, 52, 53, 55]) });
  expect(notation.barCount).toBe(1);
  expect(notation.getBar(1).staves).toMatchObject([{ hand: 'L', startClef: 'bass' }]);
});

test('a snippet keeps the usual clef of a hand, however high its notes are', () => {
  const notation = createSnippet({ notes: createScale('L', [72, 74, 76, 77]), timeSig: '2/4' });
  expect(notation.getBar(2).staves[0].startClef).toBe('bass');
});

test('a snippet may open with a pickup', () => {
  const notation = createSnippet({
    notes: createScale('R', [62, 67, 67, 71]),
    timeSig: '3/4',
    pickupBeats: 1,
  });
  expect(notation.barTable.map((bar) => bar.durationBeats)).toEqual([1, 3]);
});
