import { CommonActions, useNavigation } from '@react-navigation/native';
import { useRequireSubscription } from '../../hooks/useRequireSubscription';
import Button from '../Button';

/** Opens `lesson` directly above the tabs, after the Paywall if it needs a subscription. */
export default function NextLessonButton({ lesson, ...buttonProps }) {
  const navigation = useNavigation();
  const requireSubscription = useRequireSubscription();

  async function handlePress() {
    if (lesson.needsSubscription && !(await requireSubscription('course'))) return;
    const lessonRoute = { name: 'Lesson', params: { lessonId: lesson.id } };
    navigation.dispatch((state) =>
      CommonActions.reset({ ...state, index: 1, routes: [state.routes[0], lessonRoute] })
    );
  }

  const title = lesson.needsSubscription ? 'Unlock full course' : 'Next lesson';
  return <Button title={title} onPress={handlePress} {...buttonProps} />;
}
