import { act, fireEvent, screen } from '@testing-library/react-native';
import { openTab, press, renderApp } from '../../dev/testing/renderApp';
import { createWaltzFile } from '../../e2e/fixtures/songFiles';
import { addSongSummaries } from '../../e2e/fixtures/songSummaries';

const WALTZ = createWaltzFile();
const TRUNCATED_FILE = { name: 'Cut short.mid', bytes: WALTZ.bytes.slice(0, 200) };
const createPhoto = (byte) => ({ name: `Page ${byte}.jpg`, bytes: Uint8Array.of(byte) });

function typeTitle(title) {
  fireEvent.changeText(screen.getByLabelText('Title'), title);
}

test('a chosen file shows its name and size', async () => {
  const { pickFile } = await renderApp();
  await pickFile({ ...WALTZ, size: 2.5 * 1024 * 1024 });
  expect(screen.getByText('Evening waltz.mid')).toBeOnTheScreen();
  expect(screen.getByText('MIDI · 2.5 MB')).toBeOnTheScreen();
});

test('the song gets the title that was typed', async () => {
  const { pickFile } = await renderApp();
  await pickFile(WALTZ);
  typeTitle('Our first dance');
  await press('Create lesson');
  expect(await screen.findByRole('heading', { name: 'Our first dance' })).toBeOnTheScreen();
});

test('a typed title is discarded only after a confirmation', async () => {
  const { navigationRef, pickFile } = await renderApp();
  await pickFile(WALTZ);
  typeTitle('Our first dance');

  await press('Back');
  expect(navigationRef.getCurrentRoute().name).toBe('Import');

  await press('Leave');
  expect(navigationRef.getCurrentRoute().name).toBe('Home');
});

test('a blank title is refused', async () => {
  const { pickFile } = await renderApp();
  await pickFile(WALTZ);
  typeTitle('  ');
  await press('Create lesson');
  expect(screen.getByText('Give the song a title.')).toBeOnTheScreen();
});

test('the title error clears as soon as a title is typed', async () => {
  const { pickFile } = await renderApp();
  await pickFile(WALTZ);
  typeTitle('');
  await press('Create lesson');
  typeTitle('W');
  expect(screen.queryByText('Give the song a title.')).toBeNull();
});

test.each([
  ['This file is empty', { name: 'Empty.mid', bytes: new Uint8Array() }],
  ['This file is too large', { ...WALTZ, size: 50 * 1024 * 1024 + 1 }],
])('"%s" shows before anything is stored', async (message, file) => {
  const { adapters, pickFile } = await renderApp();
  await pickFile(file);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(await adapters.files.listPaths()).toEqual([]);
});

test('a 51st page is refused before the upload', async () => {
  const { adapters, navigate } = await renderApp();
  await navigate('Import');
  adapters.filePicker.setNextFiles(...Array.from({ length: 51 }, (_, byte) => createPhoto(byte)));
  await press('Choose photos');
  expect(screen.getByText('This piece is too long')).toBeOnTheScreen();
});

test('a free user at the limit is told before choosing a file', async () => {
  const { services, navigate } = await renderApp();
  await act(() => addSongSummaries(services.songs, 3));
  await navigate('Import');
  expect(screen.getByText('All 3 free songs are in use')).toBeOnTheScreen();
});

test('a photo without notes gets advice on photographing', async () => {
  const { adapters, pickFile } = await renderApp();
  adapters.fakeServer.files.setOutcome({ errorCode: 'no_notes' });
  await pickFile(createPhoto(1));
  await press('Create lesson');
  expect(await screen.findByText(/^Photograph printed music flat/)).toBeOnTheScreen();
});

test('a truncated file shows the reason and a retry option', async () => {
  const { pickFile } = await renderApp();
  await pickFile(TRUNCATED_FILE);
  await press('Create lesson');
  expect(await screen.findByText('We couldn’t read this file')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('a failed import leaves the other songs ready', async () => {
  const { importFile, pickFile } = await renderApp();
  await importFile(WALTZ);
  await press('Back');
  await pickFile(TRUNCATED_FILE);
  await press('Create lesson');
  await press('Back');

  await openTab('Library');

  expect(screen.getByRole('button', { name: 'Evening waltz' })).toHaveTextContent(/Ready/);
  expect(screen.getByRole('button', { name: 'Cut short' })).toHaveTextContent(/Failed/);
});

test('cancelling an import removes the song', async () => {
  const { adapters, pickFile } = await renderApp();
  await act(async () => adapters.network.setOnline(false));
  await pickFile({ name: 'Recital.mp3', bytes: new Uint8Array(8) });
  await press('Create lesson');

  await press('Cancel import');

  await screen.findByRole('button', { name: 'Choose a file' });
  expect(await adapters.files.listPaths()).toEqual([]);
});

test('a waiting import leads to the Library, which lists it', async () => {
  const { adapters, pickFile } = await renderApp();
  await act(async () => adapters.network.setOnline(false));
  await pickFile({ name: 'Recital.mp3', bytes: new Uint8Array(8) });
  await press('Create lesson');

  await press('Go to Library');

  expect(await screen.findByRole('button', { name: 'Recital' })).toHaveTextContent(/Processing/);
});

test('several photos are uploaded as one song, in order', async () => {
  const { adapters, navigate } = await renderApp();
  await navigate('Import');
  adapters.filePicker.setNextFiles(createPhoto(1));
  await press('Take a photo');
  adapters.filePicker.setNextFiles(createPhoto(2));
  await press('Photograph the next page');
  typeTitle('Two pages');

  await press('Create lesson');

  await screen.findByRole('button', { name: 'Practise' });
  const upload = adapters.fakeServer.exchanges.find(({ operation }) => operation === 'POST /files');
  expect(upload.requestBody.file).toEqual([Uint8Array.of(1), Uint8Array.of(2)]);
});
