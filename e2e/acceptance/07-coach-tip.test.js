import { screen } from '@testing-library/react-native';
import { openPractice, playKey } from '../../dev/testing/practiceDriver';
import { press } from '../../dev/testing/renderApp';
import { createMidiFile } from '../fixtures/songFiles';

// Five bars of 2/4, with one note in each hand on every beat.
const RIGHT_PITCHES = [60, 62, 64, 65, 67, 65, 64, 62, 64, 60];
const LEFT_PITCHES = [48, 50, 52, 53, 55, 53, 52, 50, 43, 48];
const BEAT_DURATION_MS = 500;
const MISSED_RIGHT_BEATS = [5];
const MISSED_LEFT_BEATS = [4, 5, 6, 7];

const createNotes = (pitches) => pitches.map((pitch, startBeat) => ({ pitch, startBeat }));

test('check 7: right hand 90% and left hand 60% suggests the left hand and a loop of the weakest bars', async () => {
  const file = createMidiFile({
    name: 'Two voices.mid',
    rightHand: createNotes(RIGHT_PITCHES),
    leftHand: createNotes(LEFT_PITCHES),
    beatsPerBar: 2,
  });
  const { advanceClock } = await openPractice(file, { waitMode: false });

  for (const [beat, rightPitch] of RIGHT_PITCHES.entries()) {
    if (!MISSED_RIGHT_BEATS.includes(beat)) await playKey(rightPitch);
    if (!MISSED_LEFT_BEATS.includes(beat)) await playKey(LEFT_PITCHES[beat]);
    await advanceClock(BEAT_DURATION_MS);
  }
  await advanceClock(1000);

  expect(await screen.findByText('Left hand on its own')).toBeOnTheScreen();
  expect(screen.getByText('Loop bars 3–4')).toBeOnTheScreen();
  expect(screen.getByLabelText('Right hand accuracy')).toHaveAccessibilityValue({ now: 90 });
  expect(screen.getByLabelText('Left hand accuracy')).toHaveAccessibilityValue({ now: 60 });

  await press('Apply tip');
  expect(await screen.findByRole('button', { name: 'Loop: bars 3–4' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Left hand' })).toBeChecked();
});
