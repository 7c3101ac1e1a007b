import { StyleSheet, View } from 'react-native';
import InputSection from '../components/input/InputSection';
import Panes from '../components/Panes';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import AccountSection from '../components/settings/AccountSection';
import AppearanceSection from '../components/settings/AppearanceSection';
import DataSection from '../components/settings/DataSection';
import ReminderSection from '../components/settings/ReminderSection';
import SubscriptionSection from '../components/settings/SubscriptionSection';
import { spacing } from '../constants/tokens';

export default function SettingsScreen() {
  return (
    <Screen isTab isWide header={<ScreenHeader title="Settings" />}>
      <Panes>
        <View style={styles.sections}>
          <AppearanceSection />
          <InputSection />
        </View>
        <View style={styles.sections}>
          <ReminderSection title="Reminder" />
          <SubscriptionSection />
          <AccountSection />
          <DataSection />
        </View>
      </Panes>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg, paddingBottom: spacing.sm },
});
