import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, View } from 'react-native';
import Banner from '../components/Banner';
import SessionCard from '../components/course/SessionCard';
import UnitSection from '../components/course/UnitSection';
import SectionHeading from '../components/home/SectionHeading';
import Panes from '../components/Panes';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import { spacing } from '../constants/tokens';
import { useCourse } from '../hooks/useCourse';
import { useLayout } from '../hooks/useLayout';

export default function CourseScreen() {
  const { units, currentLesson } = useCourse();
  const { isTablet } = useLayout();
  const currentUnitNumber = currentLesson?.unit ?? 1;
  const earlierUnits = units.filter((unit) => unit.number < currentUnitNumber);
  const comingUnits = units.filter((unit) => unit.number >= currentUnitNumber);
  const firstPaidUnit = comingUnits.find((unit) => unit.needsSubscription);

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
    <Screen isTab isWide header={<ScreenHeader title="Course" />}>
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
          {isTablet && earlierSection}
        </View>
        <View style={styles.units}>
          {comingUnits.map(renderUnit)}
          {!isTablet && earlierSection}
        </View>
      </Panes>
    </Screen>
  );
}

const styles = StyleSheet.create({
  units: { gap: spacing.sm },
});
