import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import moment from 'moment';
import { StyleSheet, View } from 'react-native';
import AppText from '../AppText';
import IconButton from '../IconButton';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** The `customHeader` of the calendar, whose own arrows have no labels. `month` is an XDate. */
export default function CalendarHeader({ month, addMonth, disableArrowRight }) {
  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          variant="plain"
          onPress={() => addMonth(-1)}
        />
        <AppText
          variant="strong"
          align="center"
          role="heading"
          aria-live="polite"
          style={styles.fill}
        >
          {moment([month.getFullYear(), month.getMonth()]).format('MMMM YYYY')}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label="Next month"
          variant="plain"
          disabled={disableArrowRight}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {WEEKDAYS.map((weekday) => (
          <AppText
            key={weekday}
            variant="caption"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.fill}
          >
            {weekday}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  weekdays: { marginBottom: 6 },
  fill: { flex: 1 },
});
