import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import moment from 'moment';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import { useTheme } from '../../contexts/PaletteContext';
import { useServices } from '../../contexts/ServicesContext';
import { useStore } from '../../hooks/useStore';
import Banner from '../Banner';
import Chip from '../Chip';
import ListRow from '../ListRow';
import ListSection from '../ListSection';
import SwitchRow from '../SwitchRow';

export default function ReminderSection({ title }) {
  const { reminder, clock, systemSettings, TimePicker } = useServices();
  const { isDark } = useTheme();
  const { isEnabled, hour, minute } = useStore(reminder.store);
  const { problem } = useStore(reminder.statusStore);
  const time = moment(clock.getDate()).set({ hour, minute });
  const timeText = time.format('HH:mm');
  const problemBanners = {
    permission: {
      message: 'Notifications are off for Fermata. Allow them to get your reminder.',
      action: { label: 'Open settings', onPress: systemSettings.open },
    },
    scheduling: {
      message: 'We couldn’t set your reminder.',
      action: { label: 'Try again', onPress: reminder.retry },
    },
  };

  return (
    <View style={styles.section}>
      <ListSection title={title}>
        <SwitchRow
          icon={Bell}
          title="Daily reminder"
          detail="Skipped once you’ve met your goal"
          value={isEnabled}
          onChange={(value) => reminder.update({ isEnabled: value })}
        />
        {isEnabled && (
          <ListRow
            icon={Clock}
            title="Remind me at"
            trailing={
              <TimePicker
                label="Reminder time"
                value={time.toDate()}
                isDark={isDark}
                onChange={(date) =>
                  reminder.update({ hour: date.getHours(), minute: date.getMinutes() })
                }
                renderButton={(onPress) => (
                  <Chip title={timeText} label={`Reminder time: ${timeText}`} onPress={onPress} />
                )}
              />
            }
          />
        )}
      </ListSection>
      {isEnabled && problem && <Banner icon={BellOff} {...problemBanners[problem]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
