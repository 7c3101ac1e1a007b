import { act, fireEvent, screen } from '@testing-library/react-native';
import { openTab, press, renderApp } from '../../dev/testing/renderApp';
import { addSongSummaries } from '../../e2e/fixtures/songSummaries';

const queryRow = (name) => screen.queryByRole('button', { name });
const typeQuery = (query) =>
  act(async () => fireEvent.changeText(screen.getByLabelText('Search songs and composers'), query));

async function openLibrary(songCount) {
  const { services } = await renderApp();
  await act(() => addSongSummaries(services.songs, songCount));
  await openTab('Library');
}

test('a short library lists the classics below the imports', async () => {
  await openLibrary(2);
  expect(queryRow('Nocturne for the harbour, No. 2')).toBeOnTheScreen();
  expect(queryRow('Minuet in F')).toBeOnTheScreen();
});

test('a long library reaches the classics with one press', async () => {
  await openLibrary(40);
  expect(queryRow('Minuet in F')).toBeNull();

  await press('Classics', 'radio');

  expect(queryRow('Minuet in F')).toBeOnTheScreen();
  expect(screen.queryByText('Import your first song')).toBeNull();
});

test('a search of a long library covers both sections', async () => {
  await openLibrary(13);
  await typeQuery('ballad');
  expect(queryRow('Ballad for the last train, No. 5')).toBeOnTheScreen();
  expect(queryRow('Ballade')).toBeOnTheScreen();
});

test('a search without a match offers an import', async () => {
  await openLibrary(0);
  await typeQuery('zydeco');
  await press('Import a song');
  expect(await screen.findByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});
