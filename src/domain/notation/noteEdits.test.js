import { createAddCorrection, createPitchCorrection } from './noteEdits';

const createChord = (pitches) =>
  pitches.map((pitch, id) => ({ id, pitch, startBeat: 0, hand: 'R' }));

test('a pitch change steps over a key that the chord already holds', () => {
  const notes = createChord([64, 65]);
  expect(createPitchCorrection(notes, notes[0], 1)).toEqual({
    type: 'pitch',
    noteId: 0,
    semitones: 2,
  });
});

test('a pitch change stops at the end of the keyboard', () => {
  const notes = createChord([100]);
  expect(createPitchCorrection(notes, notes[0], 12)).toBeNull();
});

test('an added note is the third in the key', () => {
  const notes = createChord([69]);
  expect(
    [0, 1].map((keyFifths) => createAddCorrection(notes, notes[0], keyFifths).semitones)
  ).toEqual([-4, -3]);
});

test('an added note never doubles a key of the chord', () => {
  const notes = createChord([64, 67]);
  expect(createAddCorrection(notes, notes[1], 0).semitones).toBe(-5);
});
