import { getCueSound, RELEASE_MS } from './samples';
import { createWav, SAMPLE_RATE } from './wav';

const BLOCK_SIZE = 2048;
const SAMPLES_PER_MS = SAMPLE_RATE / 1000;
const RELEASE_SAMPLE_COUNT = Math.round(RELEASE_MS * SAMPLES_PER_MS);
const MAX_AMPLITUDE = 32767;

function createVoice(cue, startTimeMs, samplesByName) {
  const { sampleName, rate, volume } = getCueSound(cue);
  const samples = samplesByName.get(sampleName);
  const heldCount = cue.kind === 'note' ? Math.round(cue.durationMs * SAMPLES_PER_MS) : Infinity;
  const availableCount = Math.floor((samples.length - 1) / rate);
  const startIndex = Math.round((cue.timeMs - startTimeMs) * SAMPLES_PER_MS);
  return {
    samples,
    rate,
    volume,
    startIndex,
    silenceIndex: startIndex + heldCount + RELEASE_SAMPLE_COUNT,
    endIndex: startIndex + Math.min(availableCount, heldCount + RELEASE_SAMPLE_COUNT),
  };
}

/** Adds the part of `voice` that falls in the block, resampled by linear interpolation. */
function addVoice(block, blockStartIndex, voice) {
  const { samples, rate, volume, startIndex, silenceIndex, endIndex } = voice;
  const releaseIndex = silenceIndex - RELEASE_SAMPLE_COUNT;
  const toIndex = Math.min(endIndex, blockStartIndex + BLOCK_SIZE);
  for (let index = Math.max(startIndex, blockStartIndex); index < toIndex; index += 1) {
    const position = (index - startIndex) * rate;
    const sampleIndex = position | 0;
    const sample = samples[sampleIndex];
    const gain =
      index < releaseIndex ? volume : (volume * (silenceIndex - index)) / RELEASE_SAMPLE_COUNT;
    block[index - blockStartIndex] +=
      gain * (sample + (samples[sampleIndex + 1] - sample) * (position - sampleIndex));
  }
}

function writeBlock(output, blockStartIndex, block) {
  const count = Math.min(BLOCK_SIZE, output.length - blockStartIndex);
  for (let index = 0; index < count; index += 1) {
    const value = block[index];
    output[blockStartIndex + index] =
      value > MAX_AMPLITUDE ? MAX_AMPLITUDE : value < -MAX_AMPLITUDE ? -MAX_AMPLITUDE : value;
  }
}

/**
 * Mixes `cues` into a WAV file that starts at `startTimeMs` and lasts until the last one has faded.
 * A steps generator that returns `{bytes, durationMs}`.
 *
 * @param {Map<string, Int16Array>} samplesByName Holds every sample that the cues use.
 */
export function* mixCues(cues, startTimeMs, samplesByName) {
  const voices = cues.map((cue) => createVoice(cue, startTimeMs, samplesByName));
  const sampleCount = voices.reduce((count, voice) => Math.max(count, voice.endIndex), 0);
  const { bytes, samples: output } = createWav(sampleCount);
  const block = new Float32Array(BLOCK_SIZE);

  for (let blockStartIndex = 0; blockStartIndex < sampleCount; blockStartIndex += BLOCK_SIZE) {
    const blockVoices = voices.filter(
      (voice) => voice.startIndex < blockStartIndex + BLOCK_SIZE && voice.endIndex > blockStartIndex
    );
    if (blockVoices.length === 0) continue;
    block.fill(0);
    for (const voice of blockVoices) {
      addVoice(block, blockStartIndex, voice);
      yield blockStartIndex / sampleCount;
    }
    writeBlock(output, blockStartIndex, block);
  }
  return { bytes, durationMs: sampleCount / SAMPLES_PER_MS };
}
