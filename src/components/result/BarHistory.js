import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import { useServices } from '../../contexts/ServicesContext';
import { mergeBarAccuracy } from '../../domain/practice/barHistory';
import { findWeakestBars } from '../../domain/practice/coach';
import { useLesson } from '../../hooks/useLesson';
import { useStore } from '../../hooks/useStore';
import { formatBarRange } from '../../utils/formatBars';
import AppText from '../AppText';
import Card from '../Card';
import BarChart from './BarChart';

const MAX_TAKE_COUNT = 100;

/** Bar-by-bar accuracy across the recent takes of one level. */
export default function BarHistory({ songId, level, onLoopPress }) {
  const { takes } = useServices();
  const { lesson } = useLesson(songId, level);
  const summary = useStore(takes.store, (state) => state.summaries[songId]);
  const [recentTakes, setRecentTakes] = useState(summary ? null : []);

  useEffect(() => {
    if (!summary) return;
    takes
      .listTakes(songId, { limit: MAX_TAKE_COUNT })
      .then(setRecentTakes, (error) => console.warn(`Reading takes of ${songId} failed`, error));
  }, [songId, summary, takes]);

  if (!lesson || !recentTakes) return null;

  // A take from before the song was re-barred has other bars.
  const barCount = lesson.song.barTable.length;
  const levelTakes = recentTakes.filter(
    (take) => take.level === level && take.perBarAccuracy.length === barCount
  );
  const perBarAccuracy = mergeBarAccuracy(levelTakes, barCount);
  const weakestBars = findWeakestBars(perBarAccuracy);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="strong" role="heading">
          Your bars
        </AppText>
        <AppText variant="secondary">
          {weakestBars ? `Work on ${formatBarRange(lesson.song, weakestBars)}` : 'Tap to loop'}
        </AppText>
      </View>
      {levelTakes.length === 0 && (
        <AppText variant="secondary">Your accuracy in each bar will show here.</AppText>
      )}
      <BarChart
        // Remounting scrolls to the weakest bars.
        key={`${level}:${levelTakes.length}`}
        song={lesson.song}
        perBarAccuracy={perBarAccuracy}
        range={[1, barCount]}
        height={32}
        onLoopPress={onLoopPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
