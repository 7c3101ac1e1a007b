import { StyleSheet, View } from 'react-native';
import StreakCalendar from '../components/achievements/StreakCalendar';
import SessionCard from '../components/course/SessionCard';
import HomeHeader from '../components/home/HomeHeader';
import RecentMedals from '../components/home/RecentMedals';
import ResumeCard from '../components/home/ResumeCard';
import SuggestedClassics from '../components/home/SuggestedClassics';
import TodayCard from '../components/home/TodayCard';
import WeekStrip from '../components/home/WeekStrip';
import Panes from '../components/Panes';
import Screen from '../components/Screen';
import { spacing } from '../constants/tokens';
import { useLayout } from '../hooks/useLayout';

export default function HomeScreen() {
  const { isTablet } = useLayout();

  return (
    <Screen isTab isWide header={<HomeHeader />}>
      <Panes>
        <View style={styles.pane}>
          <TodayCard />
          <WeekStrip />
          {isTablet && <SessionCard />}
        </View>
        <View style={isTablet ? styles.pane : styles.phoneSections}>
          <ResumeCard />
          <RecentMedals />
          {isTablet && <StreakCalendar />}
        </View>
      </Panes>
      {isTablet && <SuggestedClassics />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pane: { gap: spacing.md },
  phoneSections: { gap: spacing.sm, marginTop: -spacing.sm },
});
