import { createCursorTrack, findTrackBar, getCursorX } from './cursorGeometry';

const createBar = (startBeat, x) => ({
  columnBeats: [startBeat, startBeat + 1],
  columnXs: [x, x + 20],
  endBeat: startBeat + 2,
  right: x + 90,
});
const TRACK = createCursorTrack([createBar(0, 0), createBar(2, 100), createBar(0, 200)]);
const getX = (beat) => getCursorX(findTrackBar(TRACK, 1, beat), beat);

test('the cursor is on each note at its beat', () => {
  expect([2, 2.5, 3].map(getX)).toEqual([100, 110, 120]);
});

test('the cursor moves to the later copy of a repeated bar', () => {
  expect(getX(0)).toBe(200);
});
