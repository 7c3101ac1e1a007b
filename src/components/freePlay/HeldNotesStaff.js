import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { MIDDLE_C } from '../../domain/music/pitch';
import { createSystemSpec } from '../../domain/notation/layout/breakSystems';
import { engraveToFit } from '../../domain/notation/layout/engraveToFit';
import { createNotation } from '../../domain/notation/model/createNotation';
import ScoreCard from '../notation/ScoreCard';
import ScoreLine from '../notation/ScoreLine';

const WHOLE_NOTE_BEATS = 4;
const SONG = {
  barTable: [{ startBeat: 0, durationBeats: WHOLE_NOTE_BEATS, timeSig: '4/4', keyFifths: 0 }],
};
// A fixed frame keeps the staves still, whatever the notes.
const LAYOUT = {
  width: 220,
  maxScale: 1,
  verticalFrame: { above: 44, staffDistance: 100, below: 44 },
};

function engraveChord(pitches) {
  const notes = [...pitches]
    .sort((a, b) => a - b)
    .map((pitch) => ({
      id: pitch,
      pitch,
      startBeat: 0,
      durationBeats: WHOLE_NOTE_BEATS,
      bar: 1,
      hand: pitch < MIDDLE_C ? 'L' : 'R',
    }));
  const notation = createNotation(SONG, notes, { hasTimeSig: false });
  return engraveToFit(notation, createSystemSpec(notation, 1, 1), LAYOUT);
}

/** Shows `pitches` as one chord on a grand staff. */
function HeldNotesStaff({ pitches }) {
  return (
    <ScoreCard
      accessible
      role="img"
      aria-label="The held notes on a staff"
      testID="held-notes-staff"
      style={styles.card}
    >
      {() => <ScoreLine {...engraveChord(pitches)} />}
    </ScoreCard>
  );
}

export default memo(HeldNotesStaff);

const styles = StyleSheet.create({
  card: { width: 280, height: 240, alignItems: 'center', justifyContent: 'center' },
});
