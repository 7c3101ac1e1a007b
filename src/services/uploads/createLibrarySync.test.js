import { advanceTime, createRemoteFixture } from '../../../dev/testing/createRemoteFixture';

const fixture = createRemoteFixture();
let server;
let phone;

beforeEach(async () => {
  server = fixture.server;
  phone = await fixture.startPhone();
});

const listRemoteTitles = () => server.files.listAll().map((file) => file.title);

async function startSignedInPhone() {
  const secondPhone = await fixture.startPhone();
  await secondPhone.signIn();
  return secondPhone;
}

async function reconnectAfterRestart() {
  phone = await phone.restart();
  phone.network.setOnline(true);
  await advanceTime();
}

test("a second phone gets the songs that were converted before the first one's sign-in", async () => {
  const songId = await phone.importUpload();
  await phone.signIn();
  const secondPhone = await startSignedInPhone();

  const [copy] = secondPhone.songs.store.getState().songs;
  const original = await phone.songs.loadLesson(songId, 'medium');
  const downloaded = await secondPhone.songs.loadLesson(copy.id, 'medium');
  expect(downloaded.song.title).toBe('Waltz');
  expect(downloaded.arrangement.notes).toEqual(original.arrangement.notes);
});

test('repeated syncs add no duplicate and skip failed files', async () => {
  await phone.signIn();
  await phone.importUpload();
  server.files.setOutcome({ errorCode: 'no_notes' });
  await phone.importUpload();
  const secondPhone = await (await startSignedInPhone()).restart();
  expect(secondPhone.listTitles()).toEqual(['Waltz']);
});

test('a rename made offline reaches the other phone', async () => {
  await phone.signIn();
  const songId = await phone.importUpload();
  const secondPhone = await startSignedInPhone();

  phone.network.setOnline(false);
  await phone.songs.rename(songId, 'Waltz in A minor');
  await reconnectAfterRestart();
  secondPhone.adapters.appState.setActive(true);
  await advanceTime();
  expect(secondPhone.listTitles()).toEqual(['Waltz in A minor']);
});

test('a rename during the upload reaches the server', async () => {
  server.injectFaults('POST /files', 'lostResponse');
  await phone.songs.rename(await phone.importUpload(), 'Renamed');
  await advanceTime(60000);
  expect([...listRemoteTitles(), ...phone.listTitles()]).toEqual(['Renamed', 'Renamed']);
});

test('a deletion made offline reaches the server after a restart', async () => {
  const songId = await phone.importUpload();
  phone.network.setOnline(false);
  await phone.songs.remove(songId);
  expect(listRemoteTitles()).toEqual(['Waltz']);

  await reconnectAfterRestart();
  expect([...listRemoteTitles(), ...phone.listTitles()]).toEqual([]);
});

test('a deletion during the conversion removes the file and stops the polling', async () => {
  server.files.setOutcome({ progress: 0.5 });
  await phone.songs.remove(await phone.importUpload());
  await advanceTime(60000);
  expect(listRemoteTitles()).toEqual([]);
  expect(server.countRequests('GET /files/{id}/status')).toBe(1);
});

test('a deletion removes the file of an upload whose response was lost', async () => {
  server.injectFaults('POST /files', 'lostResponse');
  await phone.songs.remove(await phone.importUpload());
  await advanceTime(60000);
  expect(listRemoteTitles()).toEqual([]);
});

test('a song deleted while signed out does not return at the next sign-in', async () => {
  await phone.signIn();
  const songId = await phone.importUpload();
  await phone.account.signOut();
  await phone.songs.remove(songId);
  await phone.signIn();
  expect([...listRemoteTitles(), ...phone.listTitles()]).toEqual([]);
});

test('a deletion on another phone keeps the local song', async () => {
  await phone.signIn();
  await phone.importUpload();
  const secondPhone = await startSignedInPhone();
  await secondPhone.songs.remove(secondPhone.songs.store.getState().songs[0].id);
  phone = await phone.restart();
  expect(listRemoteTitles()).toEqual([]);
  expect(phone.listTitles()).toEqual(['Waltz']);
});

test('a download that cannot be stored fails that song, which can be retried', async () => {
  await phone.signIn();
  await phone.importUpload();
  const secondPhone = await fixture.startPhone();
  const writeText = jest.spyOn(secondPhone.adapters.files, 'writeText');
  writeText.mockRejectedValue(new Error('Disk is full'));
  await secondPhone.signIn();
  const [song] = secondPhone.songs.store.getState().songs;
  expect(song).toMatchObject({ status: 'failed', errorCode: 'not_saved' });

  writeText.mockRestore();
  await secondPhone.uploads.retry(song.id);
  await advanceTime();
  expect(secondPhone.songs.getSong(song.id).status).toBe('ready');
});
