// Writes training sequences for the meter network. Arguments: PIECE_COUNT OUTPUT_PATH.
import { Buffer } from 'node:buffer';
import { closeSync, openSync, writeSync } from 'node:fs';

import { createRandom } from '../../bench/random';
import { playFreely } from '../../bench/rhythm/excerpts';
import {
  countBarBeats,
  findPulseIndex,
  hasSameBeats,
  labelPulses,
} from '../../bench/rhythm/labelPulses';
import { groupOnsets } from '../../src/domain/rhythm/onsets';
import { describePassage } from '../../src/domain/rhythm/tracking/accents';
import { describePulses } from '../../src/domain/rhythm/tracking/describePulses';
import { getBarPulseCount, GROUPINGS } from '../../src/domain/rhythm/tracking/groupings';
import { measurePulseFeatures } from '../../src/domain/rhythm/tracking/pulseFeatures';
import { listPulseTracks } from '../../src/domain/rhythm/tracking/pulseTracks';
import { runSteps } from '../../src/domain/steps';
import { composePiece } from './composer/composePiece';

const SEED = 101;
const MIN_NOTE_COUNT = 10;
const FEATURE_SCALE = 32;

/**
 * Returns 2 for a downbeat, 1 for the middle of a bar of two or four beats, and 0 for other pulses.
 */
function labelLevels(pulseTimes, excerpt) {
  const { beatsSec, downbeatsSec } = excerpt;
  const barBeatCount = countBarBeats(excerpt);
  const levels = pulseTimes.slice(1).map(() => 0);
  const setLevel = (timeSec, level) => {
    const index = findPulseIndex(pulseTimes, timeSec);
    if (index < levels.length) levels[index] = level;
  };
  for (const timeSec of downbeatsSec) {
    if (barBeatCount % 2 === 0) setLevel(beatsSec[beatsSec.indexOf(timeSec) + barBeatCount / 2], 1);
    setLevel(timeSec, 2);
  }
  return levels;
}

/** Returns for each of GROUPINGS the share of bars that it gets right on this track. */
function labelGroupings(pulseTimes, excerpt) {
  const { barPulseCount, regularShare } = labelPulses(pulseTimes, excerpt.downbeatsSec);
  return GROUPINGS.map((grouping) => {
    const isRight = getBarPulseCount(grouping) === barPulseCount && hasSameBeats(grouping, excerpt);
    return isRight ? regularShare : 0;
  });
}

function encodeFeatures(rows) {
  const quantise = (value) => Math.max(-127, Math.min(127, Math.round(value * FEATURE_SCALE)));
  return Buffer.from(Int8Array.from(rows.flat(), quantise).buffer).toString('base64');
}

/** Returns one JSON line for each pulse track that the app finds in `excerpt`. */
function encodeExcerpt(excerpt) {
  const passage = runSteps(describePassage(groupOnsets(excerpt.notes, false)));
  return runSteps(listPulseTracks(passage)).map(({ pulseTimes }) => {
    const pulses = describePulses(passage.onsets, passage.accents, pulseTimes);
    const sequence = {
      features: encodeFeatures(runSteps(measurePulseFeatures(passage, pulses))),
      levels: labelLevels(pulseTimes, excerpt),
      groupings: labelGroupings(pulseTimes, excerpt),
    };
    return `${JSON.stringify(sequence)}\n`;
  });
}

function generateSequences(pieceCount, outputPath) {
  const random = createRandom(SEED);
  const file = openSync(outputPath, 'w');
  for (let index = 0; index < pieceCount; index++) {
    const excerpt = playFreely(composePiece(random), random);
    if (excerpt.notes.length >= MIN_NOTE_COUNT) writeSync(file, encodeExcerpt(excerpt).join(''));
  }
  closeSync(file);
}

const [pieceCount, outputPath] = process.argv.slice(2);
generateSequences(Number(pieceCount), outputPath);
