import { createMemoryAudioOutput } from '../../../dev/standIns/memoryAudioOutput';
import { MAX_PLAYER_COUNT } from './createPlayerPool';
import { createSound } from './createSound';
import { RELEASE_MS } from './samples';
import { readWavSamples, SAMPLE_RATE } from './wav';

function createTestSound() {
  const clock = { now: () => Date.now() };
  const audioOutput = createMemoryAudioOutput({ clock });
  const toasts = { show: jest.fn() };
  const sound = createSound({ audioOutput, clock, toasts });
  const listOpenPlayers = () => audioOutput.players.filter((player) => !player.isReleased);
  return { sound, audioOutput, toasts, listOpenPlayers };
}

/** Returns the clock time of every onset that the output played, mixed or not. */
function listOnsetTimes({ playbacks }) {
  return playbacks.flatMap(({ bytes, timeMs, positionSec }) => {
    if (!bytes) return [timeMs];
    const samples = readWavSamples(bytes);
    const onsetIndexes = [...samples.keys()].filter(
      (index) => samples[index] && !samples[index - 1]
    );
    return onsetIndexes.map((index) => timeMs + (index / SAMPLE_RATE - positionSec) * 1000);
  });
}

const createClicks = (count, intervalMs) =>
  Array.from({ length: count }, (_, index) => ({ timeMs: 100 + index * intervalMs }));

beforeEach(() => jest.useFakeTimers({ now: 0 }));

test('plays a prepared chord on players that are already loaded', () => {
  const { sound, audioOutput } = createTestSound();
  sound.preparePitches([60, 61, 64]);
  const playerCount = audioOutput.players.length;
  [60, 61, 64].forEach((pitch) => sound.startNote(pitch, 80));
  expect(audioOutput.players).toHaveLength(playerCount);
  expect(audioOutput.players.filter((player) => player.isPlaying)).toHaveLength(3);
});

test('fades a released note, then rewinds its player for the next', async () => {
  const { sound, audioOutput } = createTestSound();
  sound.startNote(60, 127)();
  await jest.advanceTimersByTimeAsync(RELEASE_MS / 2);
  expect(audioOutput.players[0]).toMatchObject({ isPlaying: true, volume: 0.25 });
  await jest.advanceTimersByTimeAsync(RELEASE_MS / 2);
  sound.startNote(60, 127);
  expect(audioOutput.players).toEqual([expect.objectContaining({ isPlaying: true, volume: 1 })]);
});

test('reports a refused audio session, and reuses the player afterwards', () => {
  const { sound, audioOutput, toasts } = createTestSound();
  sound.preparePitches([60]);
  const player = audioOutput.players.find(({ sampleName }) => sampleName === 'piano60');
  jest.spyOn(player, 'play').mockImplementationOnce(() => {
    throw new Error('Session activation failed');
  });
  sound.startNote(60, 80)();
  expect(toasts.show).toHaveBeenCalledTimes(1);
  [60, 61].forEach((pitch) => sound.startNote(pitch, 80));
  expect(player.isPlaying).toBe(true);
});

test('bounds its players when every key is held', () => {
  const { sound, listOpenPlayers } = createTestSound();
  for (let pitch = 21; pitch <= 108; pitch += 1) sound.startNote(pitch, 80);
  expect(listOpenPlayers()).toHaveLength(MAX_PLAYER_COUNT);
});

test('plays each click of a two-minute track once, within 1 ms of its time', async () => {
  const { sound, audioOutput, listOpenPlayers } = createTestSound();
  const clicks = createClicks(280, 3000 / 7);
  sound.playClicks(clicks);
  await jest.advanceTimersByTimeAsync(121000);
  const errorsMs = listOnsetTimes(audioOutput).map((timeMs, index) =>
    Math.abs(timeMs - clicks[index].timeMs)
  );
  expect(errorsMs).toHaveLength(clicks.length);
  expect(Math.max(...errorsMs)).toBeLessThan(1);
  expect(listOpenPlayers().length).toBeLessThanOrEqual(3);
});

test('skips into a chunk that was ready late, to stay in time', async () => {
  const { sound, audioOutput } = createTestSound();
  const { createWavPlayer } = audioOutput;
  audioOutput.createWavPlayer = (bytes) =>
    new Promise((resolve) => setTimeout(() => resolve(createWavPlayer(bytes)), 900));
  sound.playClicks([{ timeMs: 2000 }]);
  await jest.advanceTimersByTimeAsync(3000);
  expect(listOnsetTimes(audioOutput)).toEqual([expect.closeTo(2000, 0)]);
});

test('frees every player and timer when a track stops', async () => {
  const { sound, listOpenPlayers } = createTestSound();
  const stop = sound.playClicks(createClicks(100, 500));
  await jest.advanceTimersByTimeAsync(4000);
  stop();
  await jest.advanceTimersByTimeAsync(RELEASE_MS);
  expect(listOpenPlayers()).toEqual([]);
  expect(jest.getTimerCount()).toBe(0);
});

test('shows an error when a chunk cannot be written', async () => {
  const { sound, audioOutput, toasts } = createTestSound();
  audioOutput.createWavPlayer = () => Promise.reject(new Error('No space left on device'));
  sound.playClicks(createClicks(10, 500));
  await jest.advanceTimersByTimeAsync(6000);
  expect(toasts.show).toHaveBeenCalledTimes(1);
});
