import { createTouchTracker } from './touchTracker';

function createRecordingTracker() {
  const events = [];
  const tracker = createTouchTracker({
    onKeyDown: (pitch) => events.push(`+${pitch}`),
    onKeyUp: (pitch) => events.push(`-${pitch}`),
  });
  return { ...tracker, getEvents: () => events.join(' ') };
}

test('releases every key when three fingers slide and lift', () => {
  const { moveTouch, getEvents } = createRecordingTracker();
  for (const pitches of [
    [60, 64, 67],
    [62, 65, 69],
    [null, null, null],
  ]) {
    pitches.forEach((pitch, touchId) => moveTouch(touchId, pitch));
  }
  expect(getEvents()).toBe('+60 +64 +67 -60 +62 -64 +65 -67 +69 -62 -65 -69');
});

test('releases every key when the gesture is cancelled', () => {
  const { moveTouch, releaseAll, getEvents } = createRecordingTracker();
  [60, 64].forEach((pitch, touchId) => moveTouch(touchId, pitch));
  releaseAll();
  expect(getEvents()).toBe('+60 +64 -60 -64');
});

test('holds a key until its last finger lifts', () => {
  const { moveTouch, getEvents } = createRecordingTracker();
  moveTouch(0, 60);
  moveTouch(1, 60);
  moveTouch(0, null);
  expect(getEvents()).toBe('+60');
});
