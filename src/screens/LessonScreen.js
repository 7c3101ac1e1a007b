import Play from 'lucide-react-native/icons/play';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Button from '../components/Button';
import LessonIllustrations from '../components/lesson/LessonIllustrations';
import LessonPieceCard from '../components/lesson/LessonPieceCard';
import Panes from '../components/Panes';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import { spacing } from '../constants/tokens';
import { getLessonPracticeOptions } from '../domain/progress/course';
import { useCourse } from '../hooks/useCourse';
import { useLayout } from '../hooks/useLayout';

export default function LessonScreen({ navigation, route }) {
  const { lessons, units } = useCourse();
  const lesson = lessons.find(({ id }) => id === route.params.lessonId);
  const lessonCount = units[lesson.unit - 1].lessons.length;
  const { isLandscape } = useLayout();
  const Columns = isLandscape ? Panes : Fragment;

  return (
    <Screen
      isWide={isLandscape}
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
          style={styles.action}
        />
      }
    >
      <View style={styles.goal}>
        <AppText variant="label">Your goal</AppText>
        <AppText variant="section">{lesson.goal}</AppText>
      </View>
      <Columns>
        <LessonIllustrations lesson={lesson} />
        <View style={styles.explanation}>
          <AppText>{lesson.explanation}</AppText>
          <LessonPieceCard lesson={lesson} />
        </View>
      </Columns>
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { gap: spacing.md },
  goal: { gap: 6, paddingTop: spacing.xs },
  action: { flex: 1 },
});
