import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import Banner from '../components/Banner';
import Button from '../components/Button';
import LessonOutcome from '../components/course/LessonOutcome';
import LoadingState from '../components/LoadingState';
import AccuracySummary from '../components/result/AccuracySummary';
import BarByBarCard from '../components/result/BarByBarCard';
import { getCoachAdvice } from '../components/result/coachAdvice';
import CoachCard from '../components/result/CoachCard';
import SilentTakeNotice from '../components/result/SilentTakeNotice';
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
  const needsCompleteTake = findTakeLesson(useCourse(), take)?.completed === false;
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

  const paneStyle = [styles.stack, isLandscape && styles.pane];
  const footer = (
    <>
      <Button title="Done" variant="secondary" onPress={navigation.goBack} style={styles.done} />
      {advice && (
        <Button
          title={advice.actionTitle}
          onPress={() => handlePractise(advice.options)}
          style={styles.action}
        />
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
      {error && <TakeFigures take={take} />}
      {!lesson && !error && <LoadingState message="Scoring your take…" />}
      {lesson && (
        <View style={isLandscape ? styles.twoPanes : styles.stack}>
          <View style={paneStyle}>
            <AccuracySummary song={lesson.song} take={take} previousBest={previousBest} />
            <TakeFigures take={take} />
          </View>
          <View style={paneStyle}>
            <SilentTakeNotice take={take} />
            {isSaved && <LessonOutcome take={take} />}
            <CoachCard title={advice.title} lines={advice.lines} />
            <BarByBarCard
              song={lesson.song}
              take={take}
              onBarPress={(bar) => handlePractise({ ...getTakeOptions(take), loop: [bar, bar] })}
            />
          </View>
        </View>
      )}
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
