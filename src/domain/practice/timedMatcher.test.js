import { createTimedMatcher } from './timedMatcher';

/** `notes` are `[pitch, startMs, isScored]`, and `presses` `[pitch, positionMs]`. */
function matchPresses(notes, presses) {
  const results = [];
  const extras = [];
  const matcher = createTimedMatcher({
    onJudgement: ({ note, result }) => (results[note.index] = result),
    onExtra: ({ reason }) => extras.push(reason),
  });
  notes.forEach(([pitch, startMs, isScored = true], index) =>
    matcher.addNote({ index, pitch, startMs, isScored })
  );
  presses.forEach(([pitch, positionMs]) => matcher.pressKey(pitch, positionMs));
  matcher.expireNotes(Infinity);
  return { results, extras };
}

test('matches a press to one note at most: the nearest', () => {
  expect(
    matchPresses(
      [
        [60, 0],
        [60, 100],
      ],
      [[60, 70]]
    ).results
  ).toEqual(['missed', 'hit']);
});

test('counts a second press of a note as an extra', () => {
  expect(
    matchPresses(
      [[60, 0]],
      [
        [60, 0],
        [60, 50],
      ]
    ).extras
  ).toHaveLength(1);
});

test('lets a note that was first played too early still be hit', () => {
  expect(
    matchPresses(
      [[60, 0]],
      [
        [60, -300],
        [60, 0],
      ]
    )
  ).toEqual({ results: ['hit'], extras: ['early'] });
});

test('attributes a wrong key to the nearest note of a chord', () => {
  expect(
    matchPresses(
      [
        [48, 0],
        [64, 0],
      ],
      [[65, 0]]
    ).results
  ).toEqual(['missed', 'wrongKey']);
});

test('neither scores an unscored note nor counts it as an extra', () => {
  expect(matchPresses([[48, 0, false]], [[48, 200]])).toEqual({ results: [], extras: [] });
});
