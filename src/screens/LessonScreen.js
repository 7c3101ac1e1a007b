import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Button from '../components/Button';
import LessonIllustrations from '../components/lesson/LessonIllustrations';
import LessonPieceCard from '../components/lesson/LessonPieceCard';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import { spacing } from '../constants/tokens';
import { getLessonPracticeOptions } from '../domain/progress/course';
import { useCourse } from '../hooks/useCourse';
import { useLayout } from '../hooks/useLayout';
import { useLesson } from '../hooks/useLesson';

export default function LessonScreen({ navigation, route }) {
  const { lessons, units } = useCourse();
  const lesson = lessons.find(({ id }) => id === route.params.lessonId);
  const lessonCount = units[lesson.unit - 1].lessons.length;
  const { lesson: piece, error } = useLesson(lesson.songId, lesson.level);
  const { isLandscape, isTablet } = useLayout();

  const goal = (
    <View style={styles.goal}>
      <AppText variant="label">Your goal</AppText>
      <AppText variant={isTablet ? 'heading' : 'section'}>{lesson.goal}</AppText>
    </View>
  );
  const paneStyle = [styles.stack, isLandscape && styles.fill];

  return (
    <Screen
      isWide={isLandscape}
      isCentredOnTablet
      header={
        <ScreenHeader
          overline={`Unit ${lesson.unit} · Lesson ${lesson.order} of ${lessonCount}`}
          title={lesson.title}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Button
          title="Play the piece"
          icon={Play}
          isIconFilled
          onPress={() => navigation.replace('Practice', getLessonPracticeOptions(lesson))}
          style={styles.fill}
        />
      }
    >
      <View style={isLandscape ? styles.twoPanes : styles.stack}>
        <View style={paneStyle}>
          {!isLandscape && goal}
          <LessonIllustrations lesson={lesson} piece={piece} error={error} />
        </View>
        <View style={paneStyle}>
          {isLandscape && goal}
          <AppText style={isTablet && styles.tabletText}>{lesson.explanation}</AppText>
          <LessonPieceCard lesson={lesson} piece={piece} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  twoPanes: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  goal: { gap: 6, paddingTop: spacing.xs },
  tabletText: { fontSize: 18, lineHeight: 28 },
  fill: { flex: 1 },
});
