import { createAudioPlayer } from 'expo-audio';
import { File } from 'expo-file-system';
import { createMemoryAudioOutput } from '../../dev/standIns/memoryAudioOutput';
import { MAX_PITCH, MIN_PITCH } from '../domain/music/pitch';
import { getPianoSample } from '../services/sound/samples';
import { createWav } from '../services/sound/wav';
import { audioOutput as deviceOutput } from './audioOutput';
import { SOUND_ASSETS } from './soundAssets';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => {
    const player = {
      play: () => Object.assign(player, { isPlaying: true }),
      pause: () => Object.assign(player, { isPlaying: false }),
      seekTo: async (positionSec) => Object.assign(player, { positionSec }),
      setPlaybackRate: (rate) => Object.assign(player, { rate }),
      remove() {},
      release: () => Object.assign(player, { isReleased: true }),
    };
    return player;
  }),
}));

const memoryOutput = createMemoryAudioOutput();
const getDevicePlayer = () => createAudioPlayer.mock.results.at(-1).value;

describe.each([
  ['device', deviceOutput, getDevicePlayer],
  ['memory', memoryOutput, () => memoryOutput.players.at(-1)],
])('%s audio output', (_, audioOutput, getLastPlayer) => {
  test('a sample plays at its volume, and is silent at its start after a rewind', async () => {
    const player = audioOutput.createSamplePlayer('piano60');
    player.play({ rate: 1, volume: 0.5 });
    expect(getLastPlayer()).toMatchObject({ isPlaying: true, volume: 0.5 });
    await player.rewind();
    expect(getLastPlayer()).toMatchObject({ isPlaying: false, positionSec: 0 });
  });

  test('a mixed file plays from its seek position, until it is released', async () => {
    const player = await audioOutput.createWavPlayer(createWav(100).bytes);
    await player.seek(0.25);
    player.play({ rate: 1, volume: 1 });
    expect(getLastPlayer()).toMatchObject({ isPlaying: true, positionSec: 0.25 });
    player.release();
    expect(getLastPlayer()).toMatchObject({ isPlaying: false, isReleased: true });
  });
});

test('the playback rate changes the pitch on the device', () => {
  deviceOutput.createSamplePlayer('piano60').play({ rate: 1.06, volume: 1 });
  expect(getDevicePlayer()).toMatchObject({ rate: 1.06, shouldCorrectPitch: false });
});

test('releasing a mixed file deletes it from the device', async () => {
  const player = await deviceOutput.createWavPlayer(createWav(100).bytes);
  const [{ uri }] = createAudioPlayer.mock.lastCall;
  expect(new File(uri).exists).toBe(true);
  player.release();
  expect(new File(uri).exists).toBe(false);
});

test('every key has a bundled sample', () => {
  for (let pitch = MIN_PITCH; pitch <= MAX_PITCH; pitch += 1) {
    expect(SOUND_ASSETS).toHaveProperty(getPianoSample(pitch).sampleName);
  }
});
