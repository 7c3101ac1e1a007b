import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import Banner from '../components/Banner';
import Button from '../components/Button';
import LoadingState from '../components/LoadingState';
import AccuracySummary from '../components/result/AccuracySummary';
import BarByBarCard from '../components/result/BarByBarCard';
import { getCoachAdvice } from '../components/result/coachAdvice';
import CoachCard from '../components/result/CoachCard';
import LessonOutcome, { isPassingTake } from '../components/result/LessonOutcome';
import NextLessonButton from '../components/result/NextLessonButton';
import SilentTakeNotice from '../components/result/SilentTakeNotice';
import TakeDiagnosis from '../components/result/TakeDiagnosis';
import TakeFigures from '../components/result/TakeFigures';
import Screen from '../components/Screen';
import { spacing } from '../constants/tokens';
import { useServices } from '../contexts/ServicesContext';
import { getTakeOptions } from '../domain/practice/coach';
import { findTakeLesson } from '../domain/progress/course';
import { useCourse } from '../hooks/useCourse';
import { useLayout } from '../hooks/useLayout';
import { useLesson } from '../hooks/useLesson';

export default function TakeResultScreen({ navigation, route }) {
  const { take, previousBest, requiredHands, isSaved } = route.params;
  const { takes, toasts } = useServices();
  const { isLandscape } = useLayout();
  const { lesson, error } = useLesson(take.songId, take.level);
  const course = useCourse();
  const courseLesson = isSaved ? findTakeLesson(course, take) : null;
  const needsCompleteTake = courseLesson?.completed === false;
  const nextLesson = courseLesson?.completed ? course.currentLesson : null;
  // After a pass the footer leads on, and the coach's action moves into its card.
  const isNextLessonPrimary = Boolean(nextLesson) && isPassingTake(courseLesson, take);
  const advice = lesson && getCoachAdvice(lesson, take, { requiredHands, needsCompleteTake });

  function handlePractise(options) {
    const lessonParams = take.lessonId && { lessonId: take.lessonId, lessonHands: requiredHands };
    navigation.replace('Practice', { songId: take.songId, ...lessonParams, ...options });
  }

  function handleSaveRetry() {
    navigation.setParams({ isSaved: true });
    takes.saveTake(take).catch(() => {
      navigation.setParams({ isSaved: false });
      toasts.showSaveError();
    });
  }

  const coachAction = advice && {
    title: advice.actionTitle,
    onPress: () => handlePractise(advice.options),
  };
  const paneStyle = [styles.stack, isLandscape && styles.pane];
  const footer = (
    <>
      <Button title="Done" variant="secondary" onPress={navigation.goBack} style={styles.done} />
      {isNextLessonPrimary ? (
        <NextLessonButton lesson={nextLesson} style={styles.action} />
      ) : (
        coachAction && <Button {...coachAction} style={styles.action} />
      )}
    </>
  );

  return (
    <Screen isWide={isLandscape} footer={footer} isCentredOnTablet>
      {!isSaved && (
        <Banner
          icon={CircleAlert}
          tone="danger"
          message="We couldn’t save this take. Free up some space and try again."
          action={{ label: 'Try again', onPress: handleSaveRetry }}
        />
      )}
      <View style={isLandscape ? styles.twoPanes : styles.stack}>
        <View style={paneStyle}>
          <AccuracySummary song={lesson?.song} take={take} previousBest={previousBest} />
          <TakeFigures take={take} />
        </View>
        <View style={paneStyle}>
          <SilentTakeNotice take={take} />
          {courseLesson && <LessonOutcome course={course} lesson={courseLesson} take={take} />}
          {error && (
            <Banner
              icon={CircleAlert}
              message="We couldn’t open the song, so there’s no advice on this take."
            />
          )}
          {!lesson && !error && <LoadingState message="Preparing your advice…" />}
          {lesson && (
            <>
              <CoachCard
                lines={advice.lines}
                title={isNextLessonPrimary ? 'If you’d like to go further' : advice.title}
                action={isNextLessonPrimary ? coachAction : null}
              />
              <BarByBarCard
                song={lesson.song}
                take={take}
                onLoopPress={(loop) => handlePractise({ ...getTakeOptions(take), loop })}
              />
            </>
          )}
          <TakeDiagnosis take={take} />
          {nextLesson && !isNextLessonPrimary && (
            <NextLessonButton lesson={nextLesson} variant="outline" />
          )}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 12 },
  twoPanes: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  pane: { flex: 1 },
  done: { flex: 1 },
  action: { flex: 2 },
});
