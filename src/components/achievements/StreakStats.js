import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import { useDailyProgress } from '../../hooks/useDailyProgress';
import AppText from '../AppText';
import Card from '../Card';

function formatTotalTime(secondsByDate) {
  const totalSec = Object.values(secondsByDate).reduce((sum, seconds) => sum + seconds, 0);
  const minutes = Math.floor(totalSec / 60);
  return minutes < 120 ? `${minutes} min` : `${Math.floor(minutes / 60)} h`;
}

export default function StreakStats() {
  const { secondsByDate, streakLength, longestStreakLength } = useDailyProgress();
  const stats = [
    { title: 'Day streak', value: streakLength, color: 'accentText' },
    { title: 'Longest', value: longestStreakLength },
    { title: 'Practised', value: formatTotalTime(secondsByDate) },
  ];

  return (
    <View style={styles.row}>
      {stats.map(({ title, value, color }) => (
        <Card key={title} accessible aria-label={`${title}: ${value}`} style={styles.stat}>
          <AppText
            variant="heading"
            color={color}
            align="center"
            tabular
            maxFontSizeMultiplier={1.1}
          >
            {value}
          </AppText>
          <AppText variant="secondary" align="center" maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  stat: { flex: 1, paddingVertical: 12, paddingHorizontal: spacing.xs },
});
