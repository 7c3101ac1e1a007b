import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import moment from 'moment';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import { useTheme } from '../../contexts/PaletteContext';
import { getRecentWeek } from '../../domain/progress/dailyGoal';
import { useDailyProgress } from '../../hooks/useDailyProgress';
import DayMarker from '../achievements/DayMarker';
import AppText from '../AppText';
import Card from '../Card';

/** The last seven days, ending today. */
export default function WeekStrip() {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { secondsByDate, today } = useDailyProgress();
  const week = getRecentWeek(secondsByDate, today.date);
  const goalCount = week.filter((day) => day.goalMet).length;

  return (
    <Card
      label={`Goal met on ${goalCount} of the last 7 days`}
      onPress={() => navigation.navigate('Achievements')}
      style={styles.card}
    >
      {week.map((day) => (
        <View key={day.date} style={styles.day}>
          <AppText variant="caption" color={day.date === today.date ? 'accentText' : 'textMuted'}>
            {moment(day.date).format('dd').charAt(0)}
          </AppText>
          <DayMarker session={day} size={30}>
            {day.goalMet && <Check size={16} strokeWidth={3} color={colors.onAccent} />}
          </DayMarker>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: 12, paddingHorizontal: spacing.sm },
  day: { flex: 1, alignItems: 'center', gap: 6 },
});
