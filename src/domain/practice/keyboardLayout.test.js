import { layOutFreePlay } from './freePlayLayout';
import {
  findPitchAt,
  findScrollOffset,
  getKey,
  getWidestChordSpan,
  layOutKeyboard,
  listPitchesByFrequency,
} from './keyboardLayout';

const WIDE_LAYOUT = layOutKeyboard({
  pitchRange: [21, 108],
  viewportWidth: 700,
  minKeyWidth: 36,
  maxKeyWidth: 46,
});

function isInView(pitch, offset) {
  const { x, width } = getKey(WIDE_LAYOUT, pitch);
  return x >= offset - 0.5 && x + width <= offset + WIDE_LAYOUT.viewportWidth + 0.5;
}

test('widens a narrow piece to fill the screen, around its notes', () => {
  const layout = layOutKeyboard({ pitchRange: [60, 67], viewportWidth: 700, maxKeyWidth: 50 });
  expect(layout).toMatchObject({ lowPitch: 53, highPitch: 76, whiteKeyWidth: 50, width: 700 });
});

test('keeps touch keys at least 36 dp wide, and overflows instead', () => {
  expect(WIDE_LAYOUT.whiteKeyWidth).toBeGreaterThanOrEqual(36);
  expect(WIDE_LAYOUT.width).toBeGreaterThan(700);
});

test('finds a black key above the white keys that it lies on', () => {
  const { x } = getKey(WIDE_LAYOUT, 61);
  expect([0.3, 0.9, 1.2].map((yRatio) => findPitchAt(WIDE_LAYOUT, x + 1, yRatio))).toEqual([
    61,
    60,
    null,
  ]);
});

test('scrolls to the coming notes', () => {
  const offset = findScrollOffset(WIDE_LAYOUT, [72, 84], 0);
  expect([72, 84].every((pitch) => isInView(pitch, offset))).toBe(true);
});

test('does not scroll while the coming notes are in view', () => {
  const offset = findScrollOffset(WIDE_LAYOUT, [72, 84], 0);
  expect(findScrollOffset(WIDE_LAYOUT, [76], offset)).toBe(offset);
});

test('shows the first of two notes that cannot both fit', () => {
  expect(isInView(100, findScrollOffset(WIDE_LAYOUT, [100, 30], 0))).toBe(true);
});

const NOTES = [
  [48, 0],
  [60, 0],
  [60, 1],
  [72, 2],
].map(([pitch, startBeat]) => ({ pitch, startBeat }));

test('the widest chord span counts white keys, and only within a chord', () => {
  expect(getWidestChordSpan(NOTES)).toBe(8);
});

test('lists the most frequent pitch first', () => {
  expect(listPitchesByFrequency(NOTES)).toEqual([60, 48, 72]);
});

test.each([470, 700, 1100])('Free Play reaches all 88 keys at %d dp', (width) => {
  const keys = [1, 2, 3, 4, 5, 6].flatMap((octave) => layOutFreePlay(octave, width).keys);
  expect(new Set(keys.map((key) => key.pitch)).size).toBe(88);
});
