import { act, screen } from '@testing-library/react-native';
import { toByteArray } from 'base64-js';
import { createMemoryAdapters } from '../../dev/standIns/createMemoryAdapters';
import { openTab, press, renderApp } from '../../dev/testing/renderApp';
// What a phone holds in format version 1. Every later release must open it, so never edit it.
import storedData from '../fixtures/storedDataVersion1.json';

const SONG_ID = '00000000-0000-4000-8000-000000000001';

async function launchWithStoredData(recordOverrides) {
  const adapters = createMemoryAdapters();
  await adapters.keyValueStore.multiSet(
    Object.entries({ ...storedData.records, ...recordOverrides })
  );
  for (const [path, { text, base64 }] of Object.entries(storedData.files)) {
    if (text) await adapters.files.writeText(path, text);
    else await adapters.files.writeBytes(path, toByteArray(base64));
  }
  return renderApp({ adapters });
}

test('no stored record is quarantined', async () => {
  const { adapters, services } = await launchWithStoredData();
  await services.takes.listTakes(SONG_ID);
  await services.practiceOptions.readOptions(SONG_ID);
  const keys = await adapters.keyValueStore.getAllKeys();
  expect(keys).toEqual(expect.arrayContaining(Object.keys(storedData.records)));
});

test('a stored song opens with its best score', async () => {
  await launchWithStoredData();
  await openTab('Library');
  await press('Five fingers');
  expect(await screen.findByText(/Your best: 84.8% at 100% tempo/)).toBeOnTheScreen();
});

test('a stored source and its edits rebuild to the stored notes', async () => {
  const { songs } = (await launchWithStoredData()).services;
  const loadPitches = async () =>
    (await songs.loadLesson(SONG_ID, 'pro')).arrangement.notes.map((note) => note.pitch);
  const storedPitches = await loadPitches();

  await act(async () => songs.applyEdits(SONG_ID, await songs.loadEdits(SONG_ID)));

  expect(storedPitches).toEqual([74, 64, 66, 67, 69, 67, 66, 62]);
  expect(await loadPitches()).toEqual(storedPitches);
});

test('a queued upload finishes', async () => {
  await launchWithStoredData();
  await openTab('Library');
  await press('Queued recording');
  expect(await screen.findByRole('button', { name: 'Practise' })).toBeOnTheScreen();
});

test('a damaged record is reported, and the songs still open', async () => {
  await launchWithStoredData({ streak: '{"version":1,"val' });
  expect(screen.getByText(/Some saved data was damaged/)).toBeOnTheScreen();
  await openTab('Library');
  expect(screen.getByRole('button', { name: 'Five fingers' })).toBeOnTheScreen();
});
