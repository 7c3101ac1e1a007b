import { arrange, createScore, formatHand } from '../../../dev/testing/writtenScore';

const SCORE = createScore({ right: 'E5:1 D5 C5 G4', left: 'E3+G3+C4:2 E3+G3+C4' });
const findId = (pitch) => SCORE.notes.findIndex((note) => note.pitch === pitch);
const D5_ID = findId(74);
const arrangeCorrected = (corrections, adjustments) => arrange(SCORE, { corrections, adjustments });

test('a corrected pitch appears at every level, spelled in the key', () => {
  const { easy, medium, pro } = arrangeCorrected([{ type: 'pitch', noteId: D5_ID, semitones: 4 }]);
  for (const notes of [easy, medium, pro]) expect(formatHand(notes, 'R')).toBe('E5 F♯5 C5 G4');
});

test('a deleted note leaves every level', () => {
  const { easy, pro } = arrangeCorrected([{ type: 'delete', noteId: D5_ID }]);
  for (const notes of [easy, pro]) expect(formatHand(notes, 'R')).toBe('E5 C5 G4');
});

test('a note moves to the other hand', () => {
  const { pro } = arrangeCorrected([{ type: 'hand', noteId: findId(60), hand: 'R' }]);
  expect(formatHand(pro, 'R')).toBe('C4+E5 D5 C5 G4');
});

test('an added note joins the chord, and can itself be corrected', () => {
  const addition = { type: 'add', noteId: D5_ID, semitones: -3 };
  const addedNote = arrangeCorrected([addition]).pro.find((note) => note.id < 0);
  expect(addedNote).toMatchObject({ pitch: 71, startBeat: 1, durationBeats: 1, hand: 'R' });

  const { pro } = arrangeCorrected([
    addition,
    { type: 'pitch', noteId: addedNote.id, semitones: -4 },
  ]);
  expect(formatHand(pro, 'R')).toBe('E5 G4+D5 C5 G4');
});

test('a corrected finger holds at its own level only', () => {
  const getFinger = (notes) => notes.find((note) => note.id === D5_ID).finger;
  const { easy, pro } = arrangeCorrected([
    { type: 'finger', noteId: D5_ID, level: 'easy', finger: 1 },
  ]);
  expect(getFinger(easy)).toBe(1);
  expect(getFinger(pro)).toBe(getFinger(arrangeCorrected([]).pro));
});

test('a root that only Easy has can be corrected without changing Pro', () => {
  const root = arrangeCorrected([]).easy.find((note) => note.hand === 'L');
  const { easy, pro } = arrangeCorrected([{ type: 'pitch', noteId: root.id, semitones: 4 }]);
  expect(easy.find((note) => note.hand === 'L').pitch).toBe(root.pitch + 4);
  expect(pro).toEqual(arrangeCorrected([]).pro);
});

test('corrections survive a transposition and a new meter', () => {
  const corrections = [
    { type: 'pitch', noteId: D5_ID, semitones: 3 },
    { type: 'delete', noteId: findId(67) },
  ];
  const { pro } = arrangeCorrected(corrections, { transposeSemitones: 2, timeSig: '2/4' });
  expect(formatHand(pro, 'R')).toBe('F♯5 G5 D5');
});

test('a correction of a note that is gone is ignored', () => {
  const deletion = { type: 'delete', noteId: D5_ID };
  const { pro } = arrangeCorrected([deletion, { type: 'pitch', noteId: D5_ID, semitones: 1 }]);
  expect(pro).toEqual(arrangeCorrected([deletion]).pro);
});

test('deleting every note fails with no_notes', () => {
  const corrections = SCORE.notes.map((_, noteId) => ({ type: 'delete', noteId }));
  expect(() => arrangeCorrected(corrections)).toThrow(
    expect.objectContaining({ errorCode: 'no_notes' })
  );
});
