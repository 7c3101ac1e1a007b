import { screen, waitFor } from '@testing-library/react-native';
import { press, renderApp } from '../../../dev/testing/renderApp';
import { createWaltzFile } from '../../../e2e/fixtures/songFiles';

async function openAdjustSheet() {
  const { adapters, services, importFile } = await renderApp();
  const songId = await importFile(createWaltzFile());
  await press('Adjust');

  async function loadProNotes() {
    await waitFor(() => expect(screen.queryByText('Rebuilding the levels…')).toBeNull());
    return (await services.songs.loadLesson(songId, 'pro')).arrangement.notes;
  }

  return { adapters, loadProNotes };
}

test('switching a part off rebuilds the song, and the last part stays on', async () => {
  const { loadProNotes } = await openAdjustSheet();

  await press('Left hand', 'switch');

  expect(await loadProNotes()).toHaveLength(24);
  expect(screen.getByRole('switch', { name: 'Right hand' })).toBeDisabled();
});

test('the split and the swap decide the hands', async () => {
  const { loadProNotes } = await openAdjustSheet();

  await press('Hands', 'radio');
  await press('Split at one key', 'switch');
  await press('Raise the split');
  await press('Swap hands', 'switch');

  const notes = await loadProNotes();
  expect(screen.getByText('C♯4')).toBeOnTheScreen();
  expect(notes.map((note) => note.hand)).toEqual(
    notes.map(({ pitch }) => (pitch > 60 ? 'L' : 'R'))
  );
});

test('a new tempo, meter and pickup move the bar lines', async () => {
  await openAdjustSheet();

  await press('Rhythm', 'radio');
  await press('Half tempo', 'radio');
  await press('6/8 time', 'radio');
  expect(await screen.findByText('6/8 · 40 bpm · 4 bars')).toBeOnTheScreen();

  await press('Lengthen the pickup');
  expect(await screen.findByText('6/8 · 40 bpm · 5 bars')).toBeOnTheScreen();
});

test('a transposition shows on Song Detail', async () => {
  await openAdjustSheet();

  await press('Key', 'radio');
  await press('Transpose up');
  await press('Transpose up');
  expect(await screen.findByText('2 sharps')).toBeOnTheScreen();
  await press('Done');

  expect(screen.getByText(/^D major · 3\/4/)).toBeOnTheScreen();
});

test('Undo reverts one change, and also a Reset', async () => {
  const { loadProNotes } = await openAdjustSheet();
  const getBassPitch = async () => (await loadProNotes())[0].pitch;
  await press('Key', 'radio');
  await press('Transpose up');
  await press('Transpose up');

  await press('Undo');
  expect(await getBassPitch()).toBe(49);
  await press('Reset all adjustments');
  expect(await getBassPitch()).toBe(48);
  await press('Undo');
  expect(await getBassPitch()).toBe(49);
});

test('a change that cannot be saved is reported and leaves the song as it was', async () => {
  const { adapters, loadProNotes } = await openAdjustSheet();
  const notesBefore = await loadProNotes();
  jest.spyOn(adapters.files, 'writeText').mockRejectedValue(new Error('No space left on device'));

  await press('Left hand', 'switch');

  expect(await screen.findByText('That change wasn’t saved')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Left hand' })).toBeChecked();
  expect(await loadProNotes()).toEqual(notesBefore);
});
