import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { runSteps } from '../src/domain/steps';
import { mixCues } from '../src/services/sound/mixCues';
import { getCueSound } from '../src/services/sound/samples';
import { createWav, readWavSamples, SAMPLE_RATE } from '../src/services/sound/wav';

export { SAMPLE_RATE };

const ASSET_DIRECTORY = path.join(__dirname, '../assets');
const DEFAULT_VELOCITY = 70;
const TRAILING_SILENCE_SEC = 0.5;

function readSample(sampleName) {
  const pitch = /^piano(\d+)$/.exec(sampleName)?.[1];
  const fileName = pitch ? `piano/${pitch}.wav` : `metronome/${sampleName}.wav`;
  return readWavSamples(new Uint8Array(readFileSync(path.join(ASSET_DIRECTORY, fileName))));
}

function mixWav(notes, clickTimesSec) {
  const cues = [
    ...notes.map(({ pitch, onsetSec, durationSec, velocity = DEFAULT_VELOCITY }) => {
      return {
        kind: 'note',
        pitch,
        velocity,
        timeMs: onsetSec * 1000,
        durationMs: durationSec * 1000,
      };
    }),
    ...clickTimesSec.map((timeSec, beat) => {
      return { kind: beat % 4 === 0 ? 'accent' : 'click', timeMs: timeSec * 1000 };
    }),
  ];
  const sampleNames = new Set(cues.map((cue) => getCueSound(cue).sampleName));
  const samplesByName = new Map([...sampleNames].map((name) => [name, readSample(name)]));
  const mix = readWavSamples(runSteps(mixCues(cues, 0, samplesByName)).bytes);
  const wav = createWav(mix.length + TRAILING_SILENCE_SEC * SAMPLE_RATE);
  wav.samples.set(mix);
  return wav;
}

/**
 * Plays `notes` (`{pitch, onsetSec, durationSec, velocity?}`) and metronome clicks with the app's own
 * sounds, and returns a Float32Array at SAMPLE_RATE.
 */
export function renderPianoSamples(notes, clickTimesSec = []) {
  return Float32Array.from(mixWav(notes, clickTimesSec).samples, (sample) => sample / 32768);
}

/** Writes `notes` as a WAV file, such as for Chromium's `--use-file-for-fake-audio-capture`. */
export function writePianoWav(filePath, notes) {
  writeFileSync(filePath, mixWav(notes, []).bytes);
}
