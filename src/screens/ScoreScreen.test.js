import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { layOutScore } from '../../dev/testing/layOutScore';
import { press, renderApp } from '../../dev/testing/renderApp';
import { createMelodyFile, createWaltzFile } from '../../e2e/fixtures/songFiles';
import { BUILTIN_SONGS } from '../content/catalogue';

async function openScore(file = createWaltzFile()) {
  const app = await renderApp();
  const songId = await app.importFile(file);
  await press('Open the full score');
  await press('Pro', 'radio');
  await layOutScore('full-score', 360, 600);

  async function getOpeningNotes(level = 'pro') {
    const { arrangement } = await app.services.songs.loadLesson(songId, level);
    return arrangement.notes.filter((note) => note.startBeat === 0);
  }
  const expectOpeningNotes = (notes, level) =>
    waitFor(async () => expect(await getOpeningNotes(level)).toMatchObject(notes));
  return { ...app, songId, getOpeningNotes, expectOpeningNotes };
}

const FIRST_SYSTEM = /^Bars? 1\b/;
const selectFirstNote = () => press(FIRST_SYSTEM);
const findNoteName = (name) => screen.findByRole('heading', { name });

test('a tap selects the note under it, and a tap away from every note selects none', async () => {
  await openScore();
  await selectFirstNote();
  await press('Next note');
  const { left, top } = Object.assign({}, ...screen.getByTestId('selected-note').props.style);
  async function tapAt(locationX, locationY) {
    fireEvent(screen.getByRole('button', { name: FIRST_SYSTEM }), 'pressIn', {
      nativeEvent: { locationX, locationY },
    });
    await press(FIRST_SYSTEM);
  }

  await tapAt(0, 0);
  expect(screen.queryByTestId('selected-note')).toBeNull();
  await tapAt(left + 3, top - 3);
  expect(await findNoteName('E4')).toBeOnTheScreen();
});

test('a pitch correction reaches every level', async () => {
  const { expectOpeningNotes } = await openScore();
  await selectFirstNote();

  await press('Up a semitone');
  await press('Up a semitone');
  await findNoteName('D4');
  await expectOpeningNotes([{ hand: 'L' }, { pitch: 62 }], 'easy');
});

test('Undo reverts the newest correction', async () => {
  await openScore();
  await selectFirstNote();
  await press('Up a semitone');
  await press('Up a semitone');
  await findNoteName('D4');

  await press('Undo');
  expect(await findNoteName('C♯4')).toBeOnTheScreen();
});

test('the finger of a note can be changed', async () => {
  const { expectOpeningNotes } = await openScore();
  await selectFirstNote();

  await press('Finger 4', 'radio');
  await expectOpeningNotes([{ pitch: 48 }, { pitch: 60, finger: 4 }]);
});

test('the hand of a note can be changed', async () => {
  const { expectOpeningNotes } = await openScore();
  await selectFirstNote();

  await press('Left hand', 'radio');
  await expectOpeningNotes([{ pitch: 48 }, { pitch: 60, hand: 'L' }]);
});

test('an added note becomes the selected one, and can be deleted', async () => {
  const { expectOpeningNotes } = await openScore();
  await selectFirstNote();

  await press('Add a note to this chord');
  await findNoteName('A3');
  await press('Delete note');
  await expectOpeningNotes([{ pitch: 48 }, { pitch: 60 }]);
});

test('a correction survives an adjustment', async () => {
  const { services, songId, expectOpeningNotes } = await openScore();
  await selectFirstNote();
  await press('Up an octave');
  await findNoteName('C5');

  const edits = await services.songs.loadEdits(songId);
  await act(() =>
    services.songs.applyEdits(songId, { ...edits, adjustments: { transposeSemitones: 2 } })
  );
  await expectOpeningNotes([{ pitch: 50 }, { pitch: 74 }]);
});

test('a correction that cannot be saved is reported and changes nothing', async () => {
  const { adapters, getOpeningNotes } = await openScore();
  await selectFirstNote();
  jest.spyOn(adapters.files, 'writeText').mockRejectedValue(new Error('Disk full'));

  await press('Delete note');
  expect(await screen.findByText(/We couldn’t save that/)).toBeOnTheScreen();
  expect(await getOpeningNotes()).toHaveLength(2);
});

test('the last note of a song cannot be deleted', async () => {
  await openScore(createMelodyFile([60]));
  await selectFirstNote();
  await press('Delete note');
  expect(await screen.findByText(/needs at least one note/)).toBeOnTheScreen();
});

test('a built-in song is shown but cannot be corrected', async () => {
  const { navigate } = await renderApp();
  await navigate('Score', { songId: BUILTIN_SONGS[0].id, level: 'easy' });
  await layOutScore('full-score', 360, 600);

  expect(screen.getByLabelText(/^(Bars 1|The pickup) /)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Bars|^The pickup|Undo/ })).toBeNull();
});

test('a song that no longer exists offers the way back', async () => {
  const { navigate, navigationRef } = await renderApp();
  await navigate('Score', { songId: 'deleted', level: 'easy' });
  await press('Go back');
  expect(navigationRef.getCurrentRoute().name).toBe('Home');
});
