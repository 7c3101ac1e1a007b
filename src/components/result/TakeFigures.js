import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import { classifyTiming } from '../../domain/practice/coach';
import { useLayout } from '../../hooks/useLayout';
import AppText from '../AppText';
import Card from '../Card';

const MISS_REASON_NAMES = {
  early: 'early',
  late: 'late',
  wrongKey: 'wrong key',
  missed: 'not played',
};

function describeTiming(take) {
  const biasMs = Math.round(Math.abs(take.timingBiasMs));
  return {
    rushing: `You tend to rush, by about ${biasMs} ms.`,
    dragging: `You tend to drag, by about ${biasMs} ms.`,
    steady: 'You neither rush nor drag.',
  }[classifyTiming(take)];
}

function describeMisses({ missReasons }) {
  const reasons = Object.entries(MISS_REASON_NAMES)
    .filter(([reason]) => missReasons[reason] > 0)
    .map(([reason, name]) => `${missReasons[reason]} ${name}`);
  return reasons.length > 0 ? `Missed: ${reasons.join(', ')}.` : undefined;
}

export default function TakeFigures({ take }) {
  const { fontScale } = useLayout();
  const timing = take.meanTimingMs === null ? '—' : `${Math.round(take.meanTimingMs)} ms`;
  const figures = [
    { title: 'Hit', value: take.hits, color: 'success' },
    { title: 'Missed', value: take.misses, color: take.misses > 0 ? 'danger' : 'text' },
    { title: 'Extra', value: take.extras },
    { title: 'Timing', value: timing },
  ];
  const explanation = [describeTiming(take), describeMisses(take)].filter(Boolean).join('\n');

  return (
    <View style={styles.section}>
      <View style={styles.figures}>
        {figures.map(({ title, value, color }) => (
          <Card
            key={title}
            accessible
            aria-label={`${title}: ${value}`}
            style={[styles.figure, { flexBasis: fontScale > 1.2 ? '40%' : '20%' }]}
          >
            <AppText variant="section" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {value}
            </AppText>
            <AppText variant="secondary">{title}</AppText>
          </Card>
        ))}
      </View>
      {explanation ? (
        <AppText variant="secondary" align="center">
          {explanation}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: { flexGrow: 1, alignItems: 'center', paddingHorizontal: 2, paddingVertical: 10 },
});
