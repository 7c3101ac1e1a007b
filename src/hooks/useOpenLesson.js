import { useNavigation } from '@react-navigation/native';
import { useServices } from '../contexts/ServicesContext';
import { useRequireSubscription } from './useRequireSubscription';

/** Returns `openLesson(lesson)`, which opens it, the Paywall, or a toast if it is locked. */
export function useOpenLesson() {
  const navigation = useNavigation();
  const { course, toasts } = useServices();
  const requireSubscription = useRequireSubscription();

  return async function openLesson(lesson) {
    if (lesson.needsSubscription && !(await requireSubscription('course'))) return;
    if (lesson.isLocked) {
      toasts.show(
        `Lessons open in order. Finish “${course.describe().currentLesson.title}” first.`
      );
      return;
    }
    navigation.navigate('Lesson', { lessonId: lesson.id });
  };
}
