import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { decodeAudio } from './decodeAudio';
import { scoreRecording } from './scoreRecording';

const USAGE = 'Usage: npm run --silent detect-pitch -- AUDIO NOTES.json';
// The native rate of most phones, so the detector's own resampler is exercised.
const SAMPLE_RATE = 48000;

const notesSchema = z.array(z.object({ pitch: z.int(), onsetSec: z.number() }));

function readExpectedNotes(notesPath) {
  const { data, error } = notesSchema.safeParse(JSON.parse(readFileSync(notesPath, 'utf8')));
  if (error) throw new Error(`${notesPath} is not [{pitch, onsetSec}]:\n${z.prettifyError(error)}`);
  return data;
}

try {
  const paths = process.argv.slice(2);
  if (paths.length !== 2) throw new Error(USAGE);
  const expectedNotes = readExpectedNotes(paths[1]);
  const samples = decodeAudio(paths[0], SAMPLE_RATE);
  console.log(JSON.stringify(scoreRecording(samples, SAMPLE_RATE, expectedNotes)));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
