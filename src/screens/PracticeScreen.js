import FileX from 'lucide-react-native/icons/file-x';
import { StyleSheet } from 'react-native';
import Button from '../components/Button';
import PaidLessonGate from '../components/course/PaidLessonGate';
import EmptyState from '../components/EmptyState';
import LoadingState from '../components/LoadingState';
import PracticeView from '../components/practice/PracticeView';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import { useCourse } from '../hooks/useCourse';
import { useLesson } from '../hooks/useLesson';
import { useKeepAwake } from '../hooks/useKeepAwake';
import { useRememberedOptions } from '../hooks/useRememberedOptions';
import { useSong } from '../hooks/useSong';

export default function PracticeScreen({ navigation, route }) {
  const { songId, level } = route.params;
  const song = useSong(songId);
  const isReady = song?.status === 'ready';
  const { lesson, error: lessonError } = useLesson(songId, level);
  const { options, error: optionsError } = useRememberedOptions(songId);
  const courseLesson = useCourse().lessons.find((entry) => entry.songId === songId);

  useKeepAwake();

  // A classic is free, even one that a paid lesson uses.
  if (song?.collection === 'course' && courseLesson?.needsSubscription) return <PaidLessonGate />;
  if (!isReady || lessonError || optionsError) {
    return (
      <Screen contentStyle={styles.centred}>
        <EmptyState
          icon={FileX}
          tone="danger"
          title="We couldn’t open this song"
          message="Go back and try again. If it still won’t open, import it again."
        >
          <Button title="Go back" onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }
  if (!lesson || !options) {
    return (
      <Screen isWide header={<ScreenHeader title={song.title} onBack={navigation.goBack} />}>
        <LoadingState message="Opening your lesson…" />
      </Screen>
    );
  }
  return <PracticeView {...lesson} rememberedOptions={options} request={route.params} />;
}

const styles = StyleSheet.create({
  centred: { justifyContent: 'center' },
});
