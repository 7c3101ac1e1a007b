import { getPitchName, MIDDLE_C } from '../../domain/music/pitch';
import ListSection from '../ListSection';
import SwitchRow from '../SwitchRow';
import StepperRow from './StepperRow';

const SPLIT_RANGE_SEMITONES = 24;

export default function HandsPanel({ adjustments, onChange }) {
  const { splitPitch, swapHands = false, transposeSemitones = 0 } = adjustments;
  const hasSplit = splitPitch !== undefined;
  // `splitPitch` refers to the file's own pitches, and the learner sees the transposed ones.
  const shownPitch = splitPitch + transposeSemitones;
  const stepSplit = (direction) =>
    (shownPitch - MIDDLE_C) * direction < SPLIT_RANGE_SEMITONES ? splitPitch + direction : null;

  return (
    <ListSection footnote="To move a single note to the other hand, open the score and tap it.">
      <SwitchRow
        title="Swap hands"
        detail="Each hand plays the other’s part"
        value={swapHands}
        onChange={(value) => onChange({ swapHands: value })}
      />
      <SwitchRow
        title="Split at one key"
        detail="Share out the notes by pitch alone"
        value={hasSplit}
        onChange={(value) =>
          onChange({ splitPitch: value ? MIDDLE_C - transposeSemitones : undefined })
        }
      />
      {hasSplit && (
        <StepperRow
          title={`${swapHands ? 'Left' : 'Right'} hand from`}
          detail={shownPitch === MIDDLE_C ? 'Middle C' : undefined}
          valueText={getPitchName(shownPitch)}
          decrease={{ label: 'Lower the split', value: stepSplit(-1) }}
          increase={{ label: 'Raise the split', value: stepSplit(1) }}
          onChange={(value) => onChange({ splitPitch: value })}
        />
      )}
    </ListSection>
  );
}
