import { buildTestLesson } from '../../../dev/testing/practiceFixtures';
import { indexLesson } from './lessonBars';
import { createTimeline } from './timeline';

function createTestTimeline(notes, songFields, loop) {
  const { song, arrangement } = buildTestLesson(notes, { barCount: 4, ...songFields });
  return createTimeline(indexLesson(song, arrangement), loop);
}

const listBars = (timeline, count) =>
  Array.from({ length: count }, (_, index) => timeline.getPlayedBar(index)?.bar);

test('follows the play order, then ends', () => {
  const timeline = createTestTimeline([], { playOrder: [1, 2, 1, 3] });
  expect(listBars(timeline, 5)).toEqual([1, 2, 1, 3, undefined]);
});

test('repeats a loop without end', () => {
  const timeline = createTestTimeline([], {}, [3, 4]);
  expect(listBars(timeline, 5)).toEqual([3, 4, 3, 4, 3]);
  expect(timeline.findBarIndex(8000 * 1000 + 4001)).toBe(2001);
});

test('times notes through a tempo change inside a bar', () => {
  const tempoMap = [
    { startBeat: 0, bpm: 60 },
    { startBeat: 2, bpm: 120 },
  ];
  const timeline = createTestTimeline([[60, 1, 2]], { tempoMap });
  expect(timeline.listNotes(timeline.getPlayedBar(0))).toMatchObject([
    { startMs: 1000, endMs: 2500 },
  ]);
});

test('does not sound a tie into a first ending on into the second', () => {
  const timeline = createTestTimeline([[60, 3, 3]], { playOrder: [1, 2, 1, 3] });
  const durations = [0, 2].map((barIndex) => {
    const [{ startMs, endMs }] = timeline.listNotes(timeline.getPlayedBar(barIndex));
    return endMs - startMs;
  });
  expect(durations).toEqual([3000, 1000]);
});
