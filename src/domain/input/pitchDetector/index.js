import { MIN_PITCH } from '../../music/pitch';
import { createOnsetDecisions } from './onsetDecisions';
import { createPeakFinder } from './peaks';
import { SAMPLE_RATE } from './powerSpectrum';
import { createResampler } from './resampler';
import { createScreener, KEY_COUNT } from './screener';
import { createSoundingKeys } from './soundingKeys';
import { createSpectrogram, FRAME_SEC, LONG_WINDOW, SHORT_WINDOW } from './spectrogram';
import { createSpeechGate } from './speechGate';
import { createTuningEstimator } from './tuning';
import { createVerifier } from './verifier';

export { DETECTOR_DELAY_MS, selectExpectedPitches } from './expectedPitches';

const MIN_SCREENER_SCORE = -0.8;
const EXPECTED_KEY_BONUS = 3.7;
// Bounds the CPU time of a frame, whatever the audio.
const MAX_VERIFIED_KEY_COUNT = 9;
const SILENCE_LEVEL_DB = -90;
const METER_RANGE_DB = [-70, -15];
const METER_DECAY = 0.9;

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

/**
 * Creates a streaming detector of piano notes in mono audio at `sampleRate`. It learns the tuning and
 * the level as it listens, so one detector should serve a whole session.
 */
export function createPitchDetector({ sampleRate }) {
  if (!(sampleRate >= 8000)) throw new RangeError(`sampleRate ${sampleRate} is below 8000 Hz`);

  const resample = createResampler(Math.round(sampleRate), SAMPLE_RATE);
  const tuning = createTuningEstimator();
  const speechGate = createSpeechGate();
  const findPeaks = createPeakFinder();
  const spectrogram = createSpectrogram((powers) => {
    const peaks = findPeaks(powers);
    speechGate.addPeaks(peaks);
    tuning.addPeaks(peaks);
    return tuning.getCents();
  });
  const screenKeys = createScreener(spectrogram);
  const verifyKeys = createVerifier(spectrogram);
  const decisions = createOnsetDecisions();
  const soundingKeys = createSoundingKeys();
  let expectedPitches = new Set();
  let meterLevel = 0;

  const isExpected = (key) => expectedPitches.has(key + MIN_PITCH);

  function selectCandidateKeys(frame) {
    if (frame < -1 || spectrogram.getSpectrum(LONG_WINDOW, 2).peakLevel < SILENCE_LEVEL_DB)
      return [];
    const scores = screenKeys();
    expectedPitches.forEach((pitch) => {
      scores[pitch - MIN_PITCH] += EXPECTED_KEY_BONUS;
    });
    const keys = [];
    for (let key = 0; key < KEY_COUNT; key++) {
      if (scores[key] >= MIN_SCREENER_SCORE && !decisions.isBlocked(key, frame)) keys.push(key);
    }
    return keys.sort((a, b) => scores[b] - scores[a] || a - b).slice(0, MAX_VERIFIED_KEY_COUNT);
  }

  function detectEvents(frame) {
    const events = [];
    const addEvent = (type, key, velocity, eventFrame) =>
      events.push({
        type,
        pitch: key + MIN_PITCH,
        velocity,
        timeSec: Math.max(0, eventFrame * FRAME_SEC),
      });

    const { semitoneLevels } = spectrogram.getSpectrum(LONG_WINDOW, 2);
    for (const key of soundingKeys.removeFaded(frame, semitoneLevels)) {
      addEvent('noteOff', key, 0, frame);
    }
    const judgements = verifyKeys(selectCandidateKeys(frame));
    for (const judgement of judgements) {
      Object.assign(judgement, { frame, isExpected: isExpected(judgement.key) });
    }
    for (const onset of decisions.decideOnsets(judgements, frame, speechGate.getSpeechScore())) {
      const onsetFrame = onset.frame - onset.framesSinceOnset;
      if (soundingKeys.has(onset.key)) addEvent('noteOff', onset.key, 0, onsetFrame);
      addEvent('noteOn', onset.key, clamp(Math.round(onset.velocity * 127), 1, 127), onsetFrame);
      soundingKeys.add(onset.key, frame, semitoneLevels);
      tuning.addHeardPitch(onset.key + MIN_PITCH, expectedPitches);
    }
    return events;
  }

  function updateMeter() {
    const [minDb, maxDb] = METER_RANGE_DB;
    const { peakLevel } = spectrogram.getSpectrum(SHORT_WINDOW, 4);
    meterLevel = clamp((peakLevel - minDb) / (maxDb - minDb), meterLevel * METER_DECAY, 1);
  }

  return {
    /** Sets the pitches that the lesson expects now. They are accepted on weaker evidence. */
    setExpectedPitches(pitches) {
      expectedPitches = new Set(pitches);
    },
    /**
     * Analyses the next `samples`, a Float32Array of any length.
     *
     * @returns {{type: 'noteOn'|'noteOff', pitch: number, velocity: number, timeSec: number}[]}
     *   `timeSec` counts from the first sample ever pushed.
     */
    pushSamples(samples) {
      const events = [];
      spectrogram.pushSamples(resample(samples), (frame) => {
        updateMeter();
        events.push(...detectEvents(frame));
      });
      return events;
    },
    /** Returns the input level for a meter, from 0 to 1. */
    getLevel: () => meterLevel,
  };
}
