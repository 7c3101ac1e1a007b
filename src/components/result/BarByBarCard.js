import { StyleSheet, View } from 'react-native';
import { HAND_COLORS, HAND_NAMES } from '../../constants/hands';
import { spacing } from '../../constants/tokens';
import { useLayout } from '../../hooks/useLayout';
import AppText from '../AppText';
import Card from '../Card';
import ProgressBar from '../ProgressBar';
import BarChart from './BarChart';

const MIN_BAR_COUNT = 5;
const SHORT_HAND_NAMES = { R: 'Right', L: 'Left' };

/** A take's accuracy by bar and by hand. */
export default function BarByBarCard({ song, take, onLoopPress }) {
  const { isTablet } = useLayout();
  const { perBarAccuracy, perHandAccuracy } = take;
  const isScored = perBarAccuracy.map((accuracy) => accuracy !== null);
  const firstBar = isScored.indexOf(true) + 1;
  const minLastBar = Math.min(isScored.length, firstBar + MIN_BAR_COUNT - 1);
  const range = [firstBar, Math.max(minLastBar, isScored.lastIndexOf(true) + 1)];

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="label" role="heading">
          Bar by bar
        </AppText>
        <AppText variant="secondary">Tap to loop</AppText>
      </View>
      <BarChart
        song={song}
        perBarAccuracy={perBarAccuracy}
        range={range}
        height={isTablet ? 120 : 48}
        onLoopPress={onLoopPress}
      />
      {['R', 'L']
        .filter((hand) => perHandAccuracy[hand] !== null)
        .map((hand) => (
          <View key={hand} style={styles.hand}>
            <AppText variant="secondary" style={styles.handName}>
              {SHORT_HAND_NAMES[hand]}
            </AppText>
            <ProgressBar
              label={`${HAND_NAMES[hand]} accuracy`}
              progress={perHandAccuracy[hand] / 100}
              color={HAND_COLORS[hand]}
              style={styles.handBar}
            />
            <AppText variant="secondaryStrong" align="right" tabular style={styles.handName}>
              {Math.round(perHandAccuracy[hand])}%
            </AppText>
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  hand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  handName: { minWidth: 40 },
  handBar: { flex: 1 },
});
