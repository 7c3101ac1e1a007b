import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, View } from 'react-native';
import Banner from '../components/Banner';
import SessionCard from '../components/course/SessionCard';
import UnitSection from '../components/course/UnitSection';
import WeekStrip from '../components/home/WeekStrip';
import Panes from '../components/Panes';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import SectionHeading from '../components/SectionHeading';
import { spacing } from '../constants/tokens';
import { useCourse } from '../hooks/useCourse';
import { useLayout } from '../hooks/useLayout';

export default function CourseScreen() {
  const { units, lessons, currentLesson } = useCourse();
  const { isTablet } = useLayout();
  const currentUnitNumber = currentLesson?.unit ?? 1;
  const earlierUnits = units.filter((unit) => unit.number < currentUnitNumber);
  const upcomingUnits = units.filter((unit) => unit.number >= currentUnitNumber);
  const completedCount = lessons.filter((lesson) => lesson.completed).length;
  const firstPaidUnit = upcomingUnits.find((unit) => unit.needsSubscription);

  const renderUnit = (unit) => (
    <UnitSection
      // A new current unit resets which units are expanded.
      key={`${currentUnitNumber}:${unit.number}`}
      unit={unit}
      currentLesson={currentLesson}
      offersSubscription={unit === firstPaidUnit}
    />
  );
  const earlierSection = earlierUnits.length > 0 && (
    <>
      <SectionHeading title="Earlier units" />
      {earlierUnits.map(renderUnit)}
    </>
  );

  return (
    <Screen
      isTab
      isWide
      header={
        <ScreenHeader
          overline={`${completedCount} of ${lessons.length} lessons done`}
          title="Course"
        />
      }
    >
      {!currentLesson && (
        <Banner
          icon={Trophy}
          tone="success"
          title="You’ve finished the course"
          message="Replay any lesson, or choose a classic from the Library."
        />
      )}
      <Panes>
        <View style={styles.units}>
          <SessionCard />
          {isTablet && <WeekStrip />}
          {isTablet && earlierSection}
        </View>
        <View style={styles.units}>
          {upcomingUnits.map(renderUnit)}
          {!isTablet && earlierSection}
        </View>
      </Panes>
    </Screen>
  );
}

const styles = StyleSheet.create({
  units: { gap: spacing.sm },
});
