import { resolveOptions } from './practiceOptions';

const LESSON = { bars: new Array(8), noteCounts: { L: 0, R: 10 } };
const REMEMBERED = { tempoPct: 70, hands: 'R', waitMode: false, metronome: true, loop: [3, 4] };

test('opens with the remembered options, under those that were requested', () => {
  expect(resolveOptions(LESSON, REMEMBERED, { tempoPct: 55 })).toEqual({
    ...REMEMBERED,
    tempoPct: 55,
  });
});

test.each([{ startBar: 6 }, { lessonId: 'lesson' }, { loop: null }])(
  'drops the remembered loop for %j',
  (requested) => expect(resolveOptions(LESSON, REMEMBERED, requested).loop).toBeNull()
);

test('fits a loop and a hand to a song that has changed', () => {
  const options = resolveOptions(LESSON, { ...REMEMBERED, hands: 'L', loop: [7, 12] }, {});
  expect(options).toMatchObject({ hands: 'both', loop: [7, 8] });
});
