import { CommonActions, useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Crown from 'lucide-react-native/icons/crown';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { StyleSheet, View } from 'react-native';
import { findTakeLesson, isCompleteLessonTake, PASS_ACCURACY } from '../../domain/progress/course';
import { useCourse } from '../../hooks/useCourse';
import { useRequireSubscription } from '../../hooks/useRequireSubscription';
import AppText from '../AppText';
import Banner from '../Banner';
import Button from '../Button';
import Card from '../Card';
import IconDisc from '../IconDisc';

function describeShortfall(lesson, take) {
  if (isCompleteLessonTake(lesson, take)) return `Reach ${PASS_ACCURACY}% to finish this lesson.`;
  const hands = lesson.hands === 'both' ? ' with both hands' : '';
  return `Play every bar${hands} and reach ${PASS_ACCURACY}% to finish this lesson.`;
}

/** What `take` means for its lesson, on Take Result. Renders nothing for any other take. */
export default function LessonOutcome({ take }) {
  const navigation = useNavigation();
  const requireSubscription = useRequireSubscription();
  const course = useCourse();
  const lesson = findTakeLesson(course, take);
  if (!lesson) return null;
  if (!lesson.completed) {
    return (
      <Banner icon={GraduationCap} title={lesson.title} message={describeShortfall(lesson, take)} />
    );
  }

  const nextLesson = course.currentLesson;
  const hasPassed = isCompleteLessonTake(lesson, take) && take.accuracy >= PASS_ACCURACY;
  const unit = course.units[lesson.unit - 1];
  const hasFinishedUnit = unit.completed && lesson.order === unit.lessons.length;
  const passedTitle = hasFinishedUnit ? `Unit ${unit.number} complete` : 'Lesson complete';

  async function handleNext() {
    if (nextLesson.needsSubscription && !(await requireSubscription('course'))) return;
    const lessonRoute = { name: 'Lesson', params: { lessonId: nextLesson.id } };
    navigation.dispatch((state) =>
      CommonActions.reset({ ...state, index: 1, routes: [state.routes[0], lessonRoute] })
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconDisc icon={CircleCheck} tone="success" />
        <View style={styles.text}>
          <AppText variant="strong">
            {hasPassed ? passedTitle : 'You’ve already finished this lesson'}
          </AppText>
          <AppText variant="secondary">
            {nextLesson ? `Up next: ${nextLesson.title}` : 'That’s the whole course. Well played.'}
          </AppText>
        </View>
      </View>
      {nextLesson && (
        <Button
          title={nextLesson.needsSubscription ? 'Unlock full course' : 'Next lesson'}
          icon={nextLesson.needsSubscription ? Crown : undefined}
          variant="outline"
          isCompact
          onPress={handleNext}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
