import { Asset } from 'expo-asset';
import { createAudioPlayer } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { setAudioMode } from './audioMode';
import { SOUND_ASSETS } from './soundAssets';

// Without keepAudioSessionActive, iOS ends the session, and so the microphone, when a player pauses.
const PLAYER_OPTIONS = { keepAudioSessionActive: true, updateInterval: 60000 };

let chunkCount = 0;

function createPlayer(source, onRelease) {
  const player = createAudioPlayer(source, PLAYER_OPTIONS);
  player.shouldCorrectPitch = false;

  return {
    /** `rate` changes speed and pitch together. Throws if iOS refuses the audio session. */
    play({ rate, volume }) {
      player.volume = volume;
      player.setPlaybackRate(rate);
      player.play();
    },
    setVolume(volume) {
      player.volume = volume;
    },
    seek: (positionSec) => player.seekTo(positionSec, 0, 0),
    rewind() {
      player.pause();
      return player.seekTo(0, 0, 0);
    },
    release() {
      player.pause();
      player.remove();
      player.release();
      onRelease?.();
    },
  };
}

export const audioOutput = {
  configure: () => setAudioMode({ allowsRecording: false }),

  createSamplePlayer: (sampleName) => createPlayer(SOUND_ASSETS[sampleName]),

  /** Resolves to a player of the WAV file `bytes`, which is kept in the cache until it is released. */
  async createWavPlayer(bytes) {
    chunkCount += 1;
    const file = new File(Paths.cache, `mix-${chunkCount}.wav`);
    file.create({ overwrite: true });
    file.write(bytes);
    return createPlayer({ uri: file.uri }, () => file.exists && file.delete());
  },

  /** Resolves to the bytes of a bundled WAV file. */
  async readSample(sampleName) {
    const asset = await Asset.fromModule(SOUND_ASSETS[sampleName]).downloadAsync();
    return new File(asset.localUri).bytes();
  },
};
