import { createWav } from '../../src/services/sound/wav';

const SAMPLE_COUNT = 64;
const SAMPLE_AMPLITUDE = 1000;

/**
 * An `audioOutput` adapter that makes no sound. `players` lists every player, and `playbacks` every start
 * as `{sampleName, bytes, rate, volume, positionSec, timeMs}`. Every sample is a short constant pulse.
 */
export function createMemoryAudioOutput({ clock } = {}) {
  const players = [];
  const playbacks = [];

  function createPlayer(source) {
    const player = {
      ...source,
      isPlaying: false,
      isReleased: false,
      volume: 1,
      positionSec: 0,
      play({ rate, volume }) {
        if (player.isReleased) throw new Error('play() was called on a released player');
        Object.assign(player, { isPlaying: true, volume });
        const { positionSec } = player;
        playbacks.push({ ...source, rate, volume, positionSec, timeMs: clock?.now() });
      },
      setVolume: (volume) => void Object.assign(player, { volume }),
      seek: async (positionSec) => void Object.assign(player, { positionSec }),
      rewind: async () => void Object.assign(player, { isPlaying: false, positionSec: 0 }),
      release: () => void Object.assign(player, { isPlaying: false, isReleased: true }),
    };
    players.push(player);
    return player;
  }

  return {
    players,
    playbacks,
    configure: async () => {},
    createSamplePlayer: (sampleName) => createPlayer({ sampleName }),
    createWavPlayer: async (bytes) => createPlayer({ bytes }),
    async readSample() {
      const { bytes, samples } = createWav(SAMPLE_COUNT);
      samples.fill(SAMPLE_AMPLITUDE);
      return bytes;
    },
  };
}
