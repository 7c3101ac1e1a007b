import moment from 'moment';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { spacing } from '../../constants/tokens';
import { useTheme } from '../../contexts/PaletteContext';
import { getDailySession, GOAL_MINUTES } from '../../domain/progress/dailyGoal';
import { useDailyProgress } from '../../hooks/useDailyProgress';
import { formatCount } from '../../utils/format';
import AppText from '../AppText';
import Card from '../Card';
import CalendarHeader from './CalendarHeader';
import DayMarker from './DayMarker';

const MONDAY = 1;
const DAY_SIZE = 32;

function describeSession({ practisedSec, goalMet }) {
  return goalMet ? 'goal met' : formatCount(Math.floor(practisedSec / 60), 'minute');
}

/** `marking` is `{session, isToday}`, given for today and for each date with practice. */
function CalendarDay({ date, marking, state, accessibilityLabel }) {
  const isFuture = state === 'disabled';
  let color = isFuture ? 'textMuted' : 'text';
  if (marking?.isToday) color = 'accentText';
  if (marking?.session.goalMet) color = 'onAccent';
  const dayText = (
    <AppText
      variant={marking ? 'secondaryStrong' : 'secondary'}
      color={color}
      maxFontSizeMultiplier={1.2}
    >
      {date.day}
    </AppText>
  );

  return (
    <View accessible aria-label={accessibilityLabel.trim()} style={styles.day}>
      {marking ? (
        <DayMarker session={marking.session} size={DAY_SIZE}>
          {dayText}
        </DayMarker>
      ) : (
        dayText
      )}
    </View>
  );
}

function buildMarkedDates(secondsByDate, firstDate, today) {
  const markedDates = {};
  for (let day = 1; day <= 31; day++) {
    const date = firstDate.slice(0, -2) + String(day).padStart(2, '0');
    const session = getDailySession(secondsByDate, date);
    const isToday = date === today;
    if (session.practisedSec > 0 || isToday) {
      markedDates[date] = { session, isToday, accessibilityLabel: describeSession(session) };
    }
  }
  return markedDates;
}

export default function StreakCalendar() {
  const { colors, isDark } = useTheme();
  const { secondsByDate, today } = useDailyProgress();
  const [visibleDate, setVisibleDate] = useState(today.date);
  const theme = useMemo(
    () => ({ calendarBackground: colors.card, weekVerticalMargin: 3 }),
    [colors]
  );
  const isCurrentMonth = moment(visibleDate).isSameOrAfter(today.date, 'month');

  return (
    <Card style={styles.card}>
      <Calendar
        // The calendar reads its theme only when it mounts.
        key={isDark ? 'dark' : 'light'}
        theme={theme}
        current={visibleDate}
        maxDate={today.date}
        firstDay={MONDAY}
        hideExtraDays
        disableArrowRight={isCurrentMonth}
        customHeader={CalendarHeader}
        dayComponent={CalendarDay}
        markedDates={buildMarkedDates(secondsByDate, visibleDate, today.date)}
        onMonthChange={({ dateString }) => setVisibleDate(dateString)}
      />
      <AppText variant="secondary" align="center">
        A full circle is a day with {GOAL_MINUTES} minutes of practice.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
  day: { width: DAY_SIZE, height: DAY_SIZE, alignItems: 'center', justifyContent: 'center' },
});
