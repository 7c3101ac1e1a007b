import { advanceTime, createRemoteFixture, EMAIL } from '../../../dev/testing/createRemoteFixture';

const REFRESH = 'POST /auth/refresh';
const UNAUTHORIZED = { status: 401, errorCode: 'unauthorized' };

const fixture = createRemoteFixture();
let server;
let phone;

beforeEach(async () => {
  server = fixture.server;
  phone = await fixture.startPhone();
});

const getEmail = () => phone.account.store.getState().email;

async function syncLibrary() {
  phone.librarySync.requestSync();
  await advanceTime();
}

test('a sign-in survives a restart', async () => {
  await phone.signIn();
  phone = await phone.restart();
  expect(getEmail()).toBe(EMAIL);
});

test('tokens are stored only in the secure store', async () => {
  await phone.signIn();
  const { keyValueStore, secureStore } = phone.adapters;
  const records = await keyValueStore.multiGet(await keyValueStore.getAllKeys());
  expect(JSON.stringify(records)).not.toContain('refresh-');
  expect(await secureStore.getItem('credentials')).toContain('refresh-');
});

test('an incorrect code is rejected and keeps the guest session', async () => {
  await phone.importUpload();
  await phone.account.requestCode(EMAIL);
  await expect(phone.account.verifyCode(EMAIL, '000000')).rejects.toMatchObject({
    errorCode: 'invalid_code',
  });
  await phone.importUpload();
  expect(server.countRequests('POST /auth/guest')).toBe(1);
});

test('a slow server times out after 15 s and leaves the user a guest', async () => {
  server.injectFaults('POST /auth/verify', 'noResponse');
  const onError = jest.fn();
  phone.account.verifyCode(EMAIL, '123456').catch(onError);
  await advanceTime(14999);
  expect(onError).not.toHaveBeenCalled();
  await advanceTime(1);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ status: null }));
  expect(getEmail()).toBeNull();
});

test('a conversion continues through a sign-in without a second upload', async () => {
  server.refuseSockets();
  server.files.setOutcome({ progress: 0.5 });
  const songId = await phone.importUpload();
  await phone.signIn();
  server.files.setOutcome({ confidence: 0.9 });
  await advanceTime(3000);
  expect(phone.songs.getSong(songId).status).toBe('ready');
  expect(server.countRequests('POST /files')).toBe(1);
});

test('a token is refreshed before it expires', async () => {
  await phone.signIn();
  fixture.clock.advance(14.5 * 60000);
  await syncLibrary();
  expect(server.countRequests(REFRESH)).toBe(1);
  expect(server.exchanges.map(({ response }) => response.status)).not.toContain(401);
});

test('concurrent calls share one refresh after a 401', async () => {
  await phone.signIn();
  phone.network.setOnline(false);
  const songId = await phone.importUpload();
  server.accounts.invalidateAccessTokens();
  phone.network.setOnline(true);
  await advanceTime();
  expect(phone.songs.getSong(songId).status).toBe('ready');
  expect(server.countRequests(REFRESH)).toBe(1);
});

test('a refused refresh signs the user out and keeps the songs', async () => {
  await phone.signIn();
  await phone.importUpload();
  server.accounts.revokeSessions();
  await syncLibrary();
  expect(getEmail()).toBeNull();
  expect(phone.toasts.store.getState().toast.message).toMatch(/signed out/);
  expect(phone.listTitles()).toEqual(['Waltz']);
});

test('a second 401 after one refresh signs the user out', async () => {
  await phone.signIn();
  server.injectFaults('GET /files', UNAUTHORIZED, UNAUTHORIZED);
  await syncLibrary();
  expect(server.countRequests(REFRESH)).toBe(1);
  expect(getEmail()).toBeNull();
});

test.each(['lostResponse', { status: 500, errorCode: 'internal' }])(
  'a refresh that fails with %j keeps the user signed in',
  async (fault) => {
    await phone.signIn();
    server.accounts.invalidateAccessTokens();
    server.injectFaults(REFRESH, fault);
    await syncLibrary();
    await advanceTime(60000);
    expect(server.countRequests(REFRESH)).toBe(2);
    expect(getEmail()).toBe(EMAIL);
  }
);

test('an offline sign-out takes effect at once and is revoked on reconnection', async () => {
  await phone.signIn();
  phone.network.setOnline(false);
  await phone.account.signOut();
  phone = await phone.restart();
  expect([getEmail(), server.accounts.countSessions()]).toEqual([null, 1]);

  phone.network.setOnline(true);
  await advanceTime();
  expect(server.accounts.countSessions()).toBe(0);
});

test('erasing the local records ends the session that the secure store still holds', async () => {
  await phone.signIn();
  await phone.importUpload();
  await phone.records.removeAll('');
  phone = await phone.restart();
  expect([getEmail(), server.accounts.countSessions()]).toEqual([null, 0]);
  expect(phone.listTitles()).toEqual([]);
});

test('the app starts when the secure store is unreadable', async () => {
  await phone.signIn();
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(phone.adapters.secureStore, 'getItem').mockRejectedValue(new Error('Keystore error'));
  phone = await phone.restart();
  expect(getEmail()).toBeNull();
  warn.mockRestore();
});

test('deleting the account removes its files and uploads nothing again', async () => {
  await phone.signIn();
  const readySongId = await phone.importUpload();
  server.files.setOutcome({ progress: 0.5 });
  const unfinishedSongId = await phone.importUpload();

  await phone.account.deleteAccount();
  await advanceTime(60000);
  expect([getEmail(), server.files.listAll()]).toEqual([null, []]);
  expect(phone.songs.getSong(readySongId).status).toBe('ready');
  expect(phone.songs.getSong(unfinishedSongId).status).toBe('failed');
});

test('an account deletion that does not reach the server keeps the user signed in', async () => {
  await phone.signIn();
  phone.network.setOnline(false);
  await expect(phone.account.deleteAccount()).rejects.toMatchObject({ status: null });
  expect(getEmail()).toBe(EMAIL);
});
