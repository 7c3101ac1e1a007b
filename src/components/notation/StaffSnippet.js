import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/tokens';
import { createSnippet } from '../../domain/notation/createSnippet';
import { createSystemSpec } from '../../domain/notation/layout/breakSystems';
import { engraveToFit } from '../../domain/notation/layout/engraveToFit';
import ScoreLine from './ScoreLine';
import ScoreCard from './ScoreCard';

const SCALE = 1.05;

const getLabel = (note) => note.label;

function SnippetLine({ notes, timeSig, keyFifths, pickupBeats, width }) {
  const { line, scale } = useMemo(() => {
    const notation = createSnippet({ notes, timeSig, keyFifths, pickupBeats });
    const spec = createSystemSpec(notation, 1, notation.barCount);
    return engraveToFit(notation, spec, { width, maxScale: SCALE, getLabel });
  }, [notes, timeSig, keyFifths, pickupBeats, width]);

  return <ScoreLine line={line} scale={scale} />;
}

/** A few notes `{pitch, startBeat, durationBeats, hand, finger?, spelling?, label?}` on a staff. */
export default function StaffSnippet({ accessibilityLabel, ...snippet }) {
  return (
    <ScoreCard accessible role="img" aria-label={accessibilityLabel} style={styles.card}>
      {({ width }) => <SnippetLine {...snippet} width={width - 2 * spacing.md} />}
    </ScoreCard>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 110, alignItems: 'center', justifyContent: 'center', padding: spacing.md },
});
