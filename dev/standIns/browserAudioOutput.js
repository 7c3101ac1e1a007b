import { Asset } from 'expo-asset';

import { SOUND_ASSETS } from '../../src/adapters/soundAssets';

/** An `audioOutput` adapter on Web Audio. */
export function createBrowserAudioOutput() {
  const sampleBuffers = new Map();
  let context = null;

  function getContext() {
    context ??= new window.AudioContext();
    return context;
  }

  async function readSample(sampleName) {
    const response = await fetch(Asset.fromModule(SOUND_ASSETS[sampleName]).uri);
    return new Uint8Array(await response.arrayBuffer());
  }

  const decodeWav = (bytes) => getContext().decodeAudioData(bytes.slice().buffer);

  function createPlayer(bufferPromise) {
    const gainNode = getContext().createGain();
    gainNode.connect(context.destination);
    let sourceNode = null;
    let positionSec = 0;

    async function play({ rate, volume }) {
      const node = new window.AudioBufferSourceNode(context, { playbackRate: rate });
      sourceNode = node;
      gainNode.gain.value = volume;
      node.buffer = await bufferPromise;
      node.start(0, positionSec);
      if (sourceNode === node) node.connect(gainNode);
      await context.resume();
    }

    async function seek(nextPositionSec) {
      sourceNode?.disconnect();
      sourceNode = null;
      positionSec = nextPositionSec;
    }

    return {
      play,
      seek,
      rewind: () => seek(0),
      setVolume(volume) {
        gainNode.gain.value = volume;
      },
      release: () => gainNode.disconnect(),
    };
  }

  return {
    configure: async () => {},
    readSample,
    createSamplePlayer(sampleName) {
      if (!sampleBuffers.has(sampleName)) {
        sampleBuffers.set(sampleName, readSample(sampleName).then(decodeWav));
      }
      return createPlayer(sampleBuffers.get(sampleName));
    },
    createWavPlayer: async (bytes) => createPlayer(await decodeWav(bytes)),
  };
}
