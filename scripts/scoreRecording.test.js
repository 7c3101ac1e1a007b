import { renderPianoSamples, SAMPLE_RATE } from './pianoAudio';
import { scoreRecording } from './scoreRecording';

const createNote = (pitch, onsetSec) => ({ pitch, onsetSec, durationSec: 0.3 });

const scoreNotes = (played, expected) =>
  scoreRecording(renderPianoSamples(played), SAMPLE_RATE, expected);

describe('scoreRecording', () => {
  it('gives results in the order of the expected notes, and counts a wrong key as an extra', () => {
    const played = [createNote(60, 0.3), createNote(65, 0.8)];

    const result = scoreNotes(played, [createNote(64, 0.8), createNote(60, 0.3)]);

    expect(result).toEqual({ noteResults: ['miss', 'hit'], extraCount: 1 });
  });

  it('does not score a spread chord of five notes', () => {
    const chord = [48, 55, 60, 64, 67].map((pitch, index) =>
      createNote(pitch, 0.3 + index * 0.008)
    );

    expect(scoreNotes(chord, chord)).toEqual({
      noteResults: Array(5).fill('not_scored'),
      extraCount: 0,
    });
  });
});
