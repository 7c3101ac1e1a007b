import { advanceTime, createRemoteFixture } from '../../../dev/testing/createRemoteFixture';

const UPLOAD = 'POST /files';
const STATUS = 'GET /files/{id}/status';
const SERVER_ERROR = { status: 503, errorCode: 'unavailable' };
const MAX_BACKOFF_MS = 60000;

const fixture = createRemoteFixture();
let server;
let phone;

beforeEach(async () => {
  server = fixture.server;
  phone = await fixture.startPhone();
});

const getStatus = (songId) => phone.songs.getSong(songId).status;

test('the app sends no request before the first upload', () => {
  expect(server.exchanges).toEqual([]);
});

test("a guest's recording becomes a lesson with its confidence and low-confidence bars", async () => {
  server.files.setOutcome({ confidence: 0.54, lowConfidenceBars: [1] });
  const { song, arrangement } = await phone.songs.loadLesson(await phone.importUpload(), 'pro');
  expect(song).toMatchObject({ title: 'Waltz', confidence: 0.54, lowConfidenceBars: [1] });
  expect(arrangement.notes).toHaveLength(10);
});

test('several photos are one upload, in order', async () => {
  await phone.importUpload(['first.jpg', 'second.jpg']);
  const pages = server.files
    .listAll()
    .map(({ parts }) => parts.map((part) => String(Buffer.from(part))));
  expect(pages).toEqual([['first.jpg', 'second.jpg']]);
});

test('an offline import waits, and resumes on reconnection', async () => {
  phone.network.setOnline(false);
  const songId = await phone.importUpload();
  await advanceTime(10 * MAX_BACKOFF_MS);
  expect(getStatus(songId)).toBe('uploading');

  phone.network.setOnline(true);
  await advanceTime();
  expect(getStatus(songId)).toBe('ready');
});

test('progress and the outcome arrive by WebSocket without polling', async () => {
  server.files.setOutcome({ progress: 0 });
  const songId = await phone.importUpload();
  server.files.setOutcome({ progress: 0.6 });
  expect(phone.songs.progressStore.getState()[songId]).toBeCloseTo(0.7);

  server.files.setOutcome({ confidence: 0.9 });
  await advanceTime();
  expect(getStatus(songId)).toBe('ready');
  expect(server.countRequests(STATUS)).toBe(1);
});

test('polling replaces a WebSocket that cannot connect', async () => {
  server.refuseSockets();
  server.files.setOutcome({ progress: 0 });
  const songId = await phone.importUpload();
  server.files.setOutcome({ confidence: 0.9 });
  await advanceTime(3000);
  expect(getStatus(songId)).toBe('ready');
});

test.each([
  SERVER_ERROR,
  { status: 408, errorCode: 'upload_interrupted' },
  { status: 401, errorCode: 'unauthorized' },
])('an upload is retried after status $status', async (fault) => {
  server.injectFaults(UPLOAD, fault, fault);
  const songId = await phone.importUpload();
  await advanceTime(MAX_BACKOFF_MS);
  expect(getStatus(songId)).toBe('ready');
});

test('a rate-limited guest account is retried', async () => {
  server.injectFaults('POST /auth/guest', { status: 429, errorCode: 'rate_limited' });
  const songId = await phone.importUpload();
  await advanceTime(MAX_BACKOFF_MS);
  expect(getStatus(songId)).toBe('ready');
});

test('a song stays processing while retries back off', async () => {
  server.injectFaults(STATUS, ...Array(100).fill(SERVER_ERROR));
  const songId = await phone.importUpload();
  await advanceTime(MAX_BACKOFF_MS);
  expect(getStatus(songId)).toBe('processing');
  expect(phone.uploads.store.getState().backoffCount).toBe(1);
  expect(server.countRequests(STATUS)).toBeGreaterThanOrEqual(5);
  expect(server.countRequests(STATUS)).toBeLessThanOrEqual(6);
});

test('an upload times out after 15 s without progress', async () => {
  server.injectFaults(UPLOAD, 'noResponse');
  const songId = await phone.importUpload();
  await advanceTime(15000);
  expect(server.countRequests(UPLOAD)).toBe(1);
  await advanceTime(2000);
  expect(getStatus(songId)).toBe('ready');
});

test('a slow upload that makes progress does not time out', async () => {
  const { http } = phone.adapters;
  const { uploadForm } = http;
  http.uploadForm = async (upload) => {
    for (const progress of [0.1, 0.2, 0.3]) {
      await new Promise((resolve) => setTimeout(resolve, 10000));
      upload.onProgress(progress);
    }
    return uploadForm(upload);
  };
  const songId = await phone.importUpload();
  await advanceTime(30000);
  expect(getStatus(songId)).toBe('ready');
});

test('a lost upload response creates no duplicate', async () => {
  server.injectFaults(UPLOAD, 'lostResponse');
  const songId = await phone.importUpload();
  await advanceTime(MAX_BACKOFF_MS);
  expect(getStatus(songId)).toBe('ready');
  expect(server.files.listAll()).toHaveLength(1);
});

test.each([
  { status: 413, errorCode: 'too_long' },
  { status: 422, errorCode: 'unreadable' },
  { status: 403, errorCode: 'quota_exceeded' },
])('status $status fails the song with $errorCode', async (fault) => {
  server.injectFaults(UPLOAD, fault);
  const song = phone.songs.getSong(await phone.importUpload());
  expect(song).toMatchObject({ status: 'failed', errorCode: fault.errorCode });
});

test('a failed conversion can be retried', async () => {
  server.files.setOutcome({ errorCode: 'no_notes' });
  const songId = await phone.importUpload();
  expect(phone.songs.getSong(songId)).toMatchObject({ status: 'failed', errorCode: 'no_notes' });

  server.files.setOutcome({ confidence: 0.9 });
  await phone.uploads.retry(songId);
  await advanceTime();
  expect(phone.songs.getSong(songId)).toMatchObject({ status: 'ready', errorCode: null });
});

test('killing the app during an upload loses nothing', async () => {
  server.injectFaults(UPLOAD, 'noResponse');
  const songId = await phone.importUpload();
  phone = await phone.restart();
  expect(getStatus(songId)).toBe('ready');
});

test('killing the app during a conversion does not repeat the upload', async () => {
  server.files.setOutcome({ progress: 0.5 });
  const songId = await phone.importUpload();
  phone = await phone.restart();
  server.files.setOutcome({ confidence: 0.9 });
  await advanceTime();
  expect(getStatus(songId)).toBe('ready');
  expect(server.countRequests(UPLOAD)).toBe(1);
});

test('a file that the server lost is uploaded again', async () => {
  server.files.setOutcome({ progress: 0.5 });
  const songId = await phone.importUpload();
  server.files.removeFiles(server.files.listAll());
  server.files.setOutcome({ confidence: 0.9 });
  await advanceTime(MAX_BACKOFF_MS);
  expect(getStatus(songId)).toBe('ready');
});

test('a missing original fails the song instead of retrying indefinitely', async () => {
  phone.network.setOnline(false);
  const songId = await phone.importUpload();
  await phone.adapters.files.remove(phone.songs.getDirectory(songId));
  phone.network.setOnline(true);
  await advanceTime();
  expect(phone.songs.getSong(songId)).toMatchObject({ status: 'failed', errorCode: 'unreadable' });
});

test('a result that cannot be stored fails the song as not_saved', async () => {
  jest.spyOn(phone.adapters.files, 'writeText').mockRejectedValue(new Error('Disk is full'));
  const song = phone.songs.getSong(await phone.importUpload());
  expect(song).toMatchObject({ status: 'failed', errorCode: 'not_saved' });
});
