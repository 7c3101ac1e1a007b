import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import Library from 'lucide-react-native/icons/library';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import { useServices } from '../../contexts/ServicesContext';
import { getLessonPracticeOptions } from '../../domain/progress/course';
import { useCourse } from '../../hooks/useCourse';
import { useLayout } from '../../hooks/useLayout';
import { useOpenLesson } from '../../hooks/useOpenLesson';
import { useSong } from '../../hooks/useSong';
import { useStore } from '../../hooks/useStore';
import { joinDetails } from '../../utils/format';
import AppText from '../AppText';
import Button from '../Button';
import HeroCard from '../HeroCard';
import GoalRing from './GoalRing';

function formatLessonOrder({ order, unit }, units) {
  return `Lesson ${order} of ${units[unit - 1].lessons.length}`;
}

/** The hero card: the current lesson, the offer of the full course, or the finished course. */
export default function TodayCard() {
  const navigation = useNavigation();
  const { currentLesson: lesson, units } = useCourse();
  const piece = useSong(lesson?.songId);
  const pieceHistory = useStore(useServices().takes.store, (state) => state.summaries[piece?.id]);
  const openLesson = useOpenLesson();
  const { isNarrow } = useLayout();

  function renderAction() {
    if (!lesson) {
      const handleBrowse = () => navigation.navigate('Library');
      return <Button title="Choose a classic" icon={Library} onPress={handleBrowse} />;
    }
    if (lesson.needsSubscription) {
      return (
        <Button
          title="Unlock full course"
          icon={isNarrow ? undefined : Crown}
          onPress={() => openLesson(lesson)}
        />
      );
    }
    if (!pieceHistory) {
      return (
        <Button title="Start lesson" icon={Play} isIconFilled onPress={() => openLesson(lesson)} />
      );
    }
    const handleContinue = () => navigation.navigate('Practice', getLessonPracticeOptions(lesson));
    return <Button title="Continue lesson" icon={Play} isIconFilled onPress={handleContinue} />;
  }

  return (
    <HeroCard style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.text}>
          <AppText variant="label" color="onHeroAccent">
            {lesson ? `Today · Unit ${lesson.unit}` : 'Course complete'}
          </AppText>
          <AppText variant="heading" color="onHero" role="heading">
            {lesson?.title ?? 'You’re a pianist now'}
          </AppText>
          <AppText variant="secondary" color="onHeroMuted">
            {lesson
              ? joinDetails([piece.title, formatLessonOrder(lesson, units)])
              : 'Keep your streak going with a piece you love.'}
          </AppText>
        </View>
        <GoalRing size={isNarrow ? 84 : 96} />
      </View>
      {renderAction()}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.page },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 6 },
});
