import { buildTestLesson } from '../../../dev/testing/practiceFixtures';
import { indexLesson } from './lessonBars';
import { listClicks, listCountInClicks } from './metronome';
import { createTimeline } from './timeline';

function openLesson(songFields) {
  const { song, arrangement } = buildTestLesson([], songFields);
  const lesson = indexLesson(song, arrangement);
  return { lesson, getPlayedBar: createTimeline(lesson).getPlayedBar };
}

/** Formats clicks as seconds at 60 bpm, with ">" before an accent. */
const formatClicks = (clicks) =>
  clicks.map(({ startMs, isAccent }) => `${isAccent ? '>' : ''}${startMs / 1000}`).join(' ');

test.each([
  [{ timeSig: '6/8' }, '>0 1.5 >3 4.5'],
  [{ timeSig: '5/4' }, '>0 1 2 3 4 >5 6 7 8 9'],
  [{ timeSig: '3/4', pickupBeats: 1 }, '0 >1 2 3'],
  [{ timeSig: '6/8', pickupBeats: 0.5 }, '>0.5 2'],
])('the metronome follows %j', (songFields, expectedClicks) => {
  const { lesson, getPlayedBar } = openLesson(songFields);
  const clicks = [0, 1].flatMap((barIndex) => listClicks(lesson, getPlayedBar(barIndex)));
  expect(formatClicks(clicks)).toBe(expectedClicks);
});

test.each([
  [{ timeSig: '6/8' }, '>-3 -1.5'],
  [{ timeSig: '5/4', bpm: 120 }, '>-2.5 -2 -1.5 -1 -0.5'],
  [{ timeSig: '4/4', pickupBeats: 1 }, '>-3 -2 -1'],
  [{ timeSig: '3/4', pickupBeats: 2 }, '>-4 -3 -2 >-1'],
])('the count-in follows %j', (songFields, expectedClicks) => {
  const { lesson, getPlayedBar } = openLesson(songFields);
  expect(formatClicks(listCountInClicks(lesson, getPlayedBar(0), 0))).toBe(expectedClicks);
});

test('a count-in to the middle of a bar stays on that bar’s beats', () => {
  const { lesson, getPlayedBar } = openLesson({ timeSig: '4/4' });
  expect(formatClicks(listCountInClicks(lesson, getPlayedBar(1), 6400))).toBe('>4 5 6');
});
