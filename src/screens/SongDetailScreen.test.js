import { act, fireEvent, screen } from '@testing-library/react-native';
import { openTab, press, renderApp } from '../../dev/testing/renderApp';
import { createMelodyFile, createWaltzFile } from '../../e2e/fixtures/songFiles';
import { createTake } from '../../e2e/fixtures/takes';

test('a renamed song is found under its new title after a restart', async () => {
  const { adapters, importFile } = await renderApp();
  await importFile(createWaltzFile());
  await press('Rename');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Morning waltz');
  await press('Save');

  await renderApp({ adapters });
  await openTab('Library');
  fireEvent.changeText(screen.getByLabelText('Search songs and composers'), 'morning');

  expect(await screen.findByRole('button', { name: 'Morning waltz' })).toBeOnTheScreen();
});

test('a single line says that its levels are the same', async () => {
  const { importFile } = await renderApp();
  await importFile(createMelodyFile([60, 62, 64, 65]));
  expect(screen.getByText(/Easy, Medium and Pro are the same/)).toBeOnTheScreen();
});

test('a classic cannot be deleted', async () => {
  const { services, navigate } = await renderApp();
  const classic = services.songs.store
    .getState()
    .songs.find((song) => song.collection === 'classics');
  await navigate('SongDetail', { songId: classic.id });
  await screen.findByRole('button', { name: 'Practise' });
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('a level whose file is damaged says so', async () => {
  const { adapters, importFile } = await renderApp();
  const songId = await importFile(createWaltzFile());
  await adapters.files.writeText(`songs/${songId}/revision-1/pro.json`, '{');
  await press('Pro', 'radio');
  expect(await screen.findByText('We couldn’t open this level')).toBeOnTheScreen();
});

test('a repair restores a damaged level', async () => {
  const { adapters, importFile } = await renderApp();
  const songId = await importFile(createWaltzFile());
  await adapters.files.writeText(`songs/${songId}/revision-1/pro.json`, '{');
  await press('Pro', 'radio');

  await press('Repair');

  expect(await screen.findByRole('button', { name: 'Open the full score' })).toBeOnTheScreen();
});

test('the selected level follows a take at another level', async () => {
  const { importFile, services } = await renderApp();
  const songId = await importFile(createWaltzFile());
  await press('Medium', 'radio');

  await act(() => services.takes.saveTake(createTake({ songId, level: 'pro' })));

  expect(screen.getByRole('radio', { name: 'Pro' })).toBeChecked();
});

test('bars can be looped before the first take', async () => {
  const { importFile } = await renderApp();
  await importFile(createWaltzFile());

  await press(/^Loop bars 3–4/);

  expect(await screen.findByLabelText('Loop: bars 3–4')).toBeOnTheScreen();
});

test('a one-hand take leaves a note on what a best needs', async () => {
  const { importFile, services } = await renderApp();
  const songId = await importFile(createWaltzFile());

  await act(() => services.takes.saveTake(createTake({ songId, hands: 'R' })));

  expect(screen.getByText(/with both hands to set a best/)).toBeOnTheScreen();
});
