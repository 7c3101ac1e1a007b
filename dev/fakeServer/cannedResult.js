import { buildLesson } from '../../src/domain/arrangement/buildLesson';
import { runSteps } from '../../src/domain/steps';

const MELODY = [60, 62, 64, 65, 67, 65, 64, 62];
const BASS = [48, 43];

function createNotes(pitches, durationSec) {
  return pitches.map((pitch, index) => ({
    pitch,
    onsetSec: index * durationSec,
    durationSec,
    velocity: 80,
    partId: 'piano',
  }));
}

const SOURCE = {
  kind: 'performance',
  title: null,
  composer: null,
  parts: [{ id: 'piano', name: 'Piano', isDefault: true }],
  notes: [...createNotes(MELODY, 0.5), ...createNotes(BASS, 2)],
};

/** Returns the `arrangements` and `score` responses of every ready file: a five-finger exercise. */
export function createCannedResult({ confidence, lowConfidenceBars = [] }) {
  const { song, arrangements } = runSteps(buildLesson(SOURCE));
  const mapLevels = (field) =>
    Object.fromEntries(arrangements.map((arrangement) => [arrangement.level, arrangement[field]]));
  const difficulties = mapLevels('difficulty');
  return {
    arrangements: mapLevels('notes'),
    score: { song, difficulties, source: SOURCE, confidence, lowConfidenceBars },
  };
}
