import { runSteps } from '../../domain/steps';
import { mixCues } from './mixCues';
import { RELEASE_MS } from './samples';
import { readWavSamples, SAMPLE_RATE } from './wav';

const createSine = (frequency, amplitude) =>
  Int16Array.from(
    { length: SAMPLE_RATE },
    (_, index) => amplitude * Math.sin((2 * Math.PI * frequency * index) / SAMPLE_RATE)
  );
const SAMPLES = new Map([
  ['click', Int16Array.of(1000, 0)],
  ['piano69', createSine(440, 30000)],
]);

const mixSamples = (cues) => readWavSamples(runSteps(mixCues(cues, 5000, SAMPLES)).bytes);
const createNote = (pitch, durationMs) => ({
  kind: 'note',
  timeMs: 5000,
  pitch,
  durationMs,
  velocity: 127,
});
const getPeak = (samples) => Math.max(...samples.map(Math.abs));

test('puts each click on its exact sample', () => {
  const samples = mixSamples([5000, 5500, 7000].map((timeMs) => ({ kind: 'click', timeMs })));
  const clickIndexes = [...samples.keys()].filter((index) => samples[index] !== 0);
  expect(clickIndexes).toEqual([0, SAMPLE_RATE / 2, SAMPLE_RATE * 2]);
});

test.each([
  [68, 415.3],
  [70, 466.2],
])('tunes pitch %d to %d Hz from its neighbour’s sample', (pitch, frequency) => {
  const samples = mixSamples([createNote(pitch, 800)]).slice(0, SAMPLE_RATE / 2);
  const cycleCount = samples.filter((value, index) => value >= 0 && samples[index - 1] < 0).length;
  expect(Math.abs(cycleCount - frequency / 2)).toBeLessThanOrEqual(1);
});

test('fades a note out after its duration', () => {
  const samples = mixSamples([createNote(69, 200)]);
  expect(samples.length / SAMPLE_RATE).toBeCloseTo((200 + RELEASE_MS) / 1000, 3);
  expect(getPeak(samples.slice(-30))).toBeLessThan(400);
});

test('clamps a loud chord instead of overflowing', () => {
  const single = mixSamples([createNote(69, 50)]);
  const chord = mixSamples([createNote(69, 50), createNote(69, 50)]);
  expect(chord.every((value, index) => value * single[index] >= 0)).toBe(true);
});
