import { createQuarterNoteLesson } from '../../../../dev/testing/notationFixtures';
import { createNotation } from '../model/createNotation';
import { createStrip } from './createStrip';
import { estimateVerticalFrame } from './estimateVerticalFrame';

function createTestStrip(barCount = 500) {
  const { song, arrangement } = createQuarterNoteLesson(barCount);
  const notation = createNotation(song, arrangement.notes);
  const getBar = jest.spyOn(notation, 'getBar');
  const verticalFrame = estimateVerticalFrame(notation, false);
  return { getBar, strip: createStrip(notation, { width: 900, verticalFrame }) };
}

function getPosition(currentBar, fields) {
  const upcomingBars = Array.from({ length: 12 }, (_, index) => currentBar + index + 1);
  return { currentBar, upcomingBars, loop: null, ...fields };
}

const listBarsAhead = ({ tiles, currentIndex }) =>
  tiles.slice(currentIndex).map((tile) => tile.bar);
const getLeft = ({ tiles }, bar) => tiles.find((tile) => tile.bar === bar).left;

test('resuming late in a long piece builds only the bars in view', () => {
  const { strip, getBar } = createTestStrip();
  strip.getView(undefined, getPosition(400));
  expect(new Set(getBar.mock.calls.flat()).size).toBeLessThan(12);
});

test('bars keep their position as the cursor advances', () => {
  const { strip } = createTestStrip();
  const before = strip.getView(undefined, getPosition(10));
  const after = strip.getView(before, getPosition(11));
  expect([10, 11, 12].map((bar) => getLeft(after, bar))).toEqual(
    [10, 11, 12].map((bar) => getLeft(before, bar))
  );
});

test('the bars after a repeat are shown before the jump', () => {
  const { strip } = createTestStrip();
  const view = strip.getView(undefined, getPosition(8, { upcomingBars: [1, 2, 3, 4, 5, 6] }));
  expect(listBarsAhead(view).slice(0, 3)).toEqual([8, 1, 2]);
});

test('a loop that fits the screen stays still when it starts again', () => {
  const { strip } = createTestStrip();
  const atEnd = strip.getView(undefined, getPosition(4, { loop: [3, 4], upcomingBars: [3, 4, 3] }));
  const atStart = strip.getView(atEnd, getPosition(3, { loop: [3, 4], upcomingBars: [4, 3, 4] }));
  expect(atStart.isStill).toBe(true);
  expect(listBarsAhead(atStart).slice(0, 3)).toEqual([3, 4, 5]);
  expect(getLeft(atStart, 3)).toBe(getLeft(atEnd, 3));
});

test('a loop that is longer than the screen continues with its first bar', () => {
  const { strip } = createTestStrip();
  const view = strip.getView(
    undefined,
    getPosition(12, { loop: [3, 12], upcomingBars: [3, 4, 5] })
  );
  expect(listBarsAhead(view)).toEqual([12, 3, 4, 5]);
});
