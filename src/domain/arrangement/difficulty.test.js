import { arrange, createScore } from '../../../dev/testing/writtenScore';

const repeatText = (text, count) => Array(count).fill(text).join(' ');
const ratePro = (fields) => arrange(createScore(fields)).difficulties[2];

test('a one-note exercise is 1', () => {
  expect(ratePro({ right: repeatText('C4:1', 16), bpm: 80 })).toBe(1);
});

test('fast wide figuration in both hands is 10', () => {
  const right = repeatText('C5:1/6 G5 C6 E6 C6 G5', 16);
  expect(ratePro({ right, left: repeatText('C2+C3:0.5 G3+C4+E4', 16), bpm: 116 })).toBe(10);
});

test('the same notes are harder at a faster tempo', () => {
  const right = repeatText('C4:0.5 D4 E4 F4 G4 F4 E4 D4', 4);
  expect(ratePro({ right, bpm: 160 })).toBeGreaterThan(ratePro({ right, bpm: 60 }));
});

test('the same rhythm is harder over a wider span', () => {
  const steps = ratePro({ right: repeatText('C4:0.5 D4 E4 D4', 8) });
  expect(ratePro({ right: repeatText('C4:0.5 G4 E5 G4', 8) })).toBeGreaterThan(steps);
});

test('a long rest does not make a fast passage easier', () => {
  const run = repeatText('C4:0.25 D4 E4 F4', 32);
  expect(ratePro({ right: `r:320 ${run}` })).toBe(ratePro({ right: run }));
});
