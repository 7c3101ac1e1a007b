import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import { useLayout } from '../../hooks/useLayout';
import AppText from '../AppText';
import Card from '../Card';

export default function TakeFigures({ take }) {
  const { fontScale } = useLayout();
  const timing = take.meanTimingMs === null ? '—' : `${Math.round(take.meanTimingMs)} ms`;
  const figures = [
    { title: 'Hit', value: take.hits, color: 'success' },
    { title: 'Missed', value: take.misses, color: take.misses > 0 ? 'danger' : 'text' },
    { title: 'Extra', value: take.extras },
    { title: 'Timing', value: timing },
  ];

  return (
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
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: { flexGrow: 1, alignItems: 'center', paddingHorizontal: 2, paddingVertical: 10 },
});
