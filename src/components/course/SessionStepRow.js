import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useOpenLesson } from '../../hooks/useOpenLesson';
import { useSong } from '../../hooks/useSong';
import AppText from '../AppText';
import ListRow from '../ListRow';
import { STEP_DETAILS } from './sessionSteps';

function describeStep({ kind, lesson, options }, piece) {
  if (kind === 'warmUp') return piece.title;
  if (kind === 'lesson') return lesson.title;
  return options.loop ? `${piece.title}, your weakest bars` : `${piece.title}, in time`;
}

export default function SessionStepRow({ step }) {
  const navigation = useNavigation();
  const openLesson = useOpenLesson();
  const piece = useSong(step.options.songId);
  const { icon, title } = STEP_DETAILS[step.kind];
  const minutes = Math.floor(step.practisedSec / 60);
  const isDone = minutes >= step.targetMinutes;

  function handlePress() {
    if (step.kind === 'lesson') openLesson(step.lesson);
    else navigation.navigate('Practice', step.options);
  }

  return (
    <ListRow
      icon={isDone ? Check : icon}
      tone={isDone ? 'success' : 'accent'}
      title={title}
      detail={describeStep(step, piece)}
      onPress={handlePress}
      trailing={
        <AppText variant="secondary" tabular>
          {isDone
            ? `${minutes} min`
            : `${minutes > 0 ? `${minutes} of ` : ''}${step.targetMinutes} min`}
        </AppText>
      }
    />
  );
}
