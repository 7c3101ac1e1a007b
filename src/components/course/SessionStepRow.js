import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import { useTheme } from '../../contexts/PaletteContext';
import { useLayout } from '../../hooks/useLayout';
import { useOpenLesson } from '../../hooks/useOpenLesson';
import { useSong } from '../../hooks/useSong';
import { joinDetails } from '../../utils/format';
import AppText from '../AppText';
import ListRow from '../ListRow';
import { STEP_DETAILS } from './sessionSteps';

function describeStep({ kind, lesson, options }, piece) {
  if (kind === 'warmUp') return piece.title;
  if (kind === 'lesson') return lesson.title;
  return options.loop ? `${piece.title}, your weakest bars` : `${piece.title}, in time`;
}

function formatStepTime(minutes, targetMinutes) {
  if (minutes === 0) return `${targetMinutes} min`;
  return minutes < targetMinutes ? `${minutes} of ${targetMinutes} min` : `${minutes} min`;
}

export default function SessionStepRow({ step }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { isNarrow } = useLayout();
  const openLesson = useOpenLesson();
  const piece = useSong(step.options.songId);
  const { icon, title } = STEP_DETAILS[step.kind];
  const minutes = Math.floor(step.practisedSec / 60);
  const isDone = minutes >= step.targetMinutes;
  const timeText = formatStepTime(minutes, step.targetMinutes);

  function handlePress() {
    if (step.kind === 'lesson') openLesson(step.lesson);
    else navigation.navigate('Practice', step.options);
  }

  return (
    <ListRow
      icon={isDone ? Check : icon}
      tone={isDone ? 'success' : 'accent'}
      title={title}
      detail={joinDetails([describeStep(step, piece), isNarrow && timeText])}
      onPress={handlePress}
      trailing={
        <View style={styles.trailing}>
          {!isNarrow && (
            <AppText variant="secondary" tabular>
              {timeText}
            </AppText>
          )}
          <ChevronRight size={20} color={colors.textMuted} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
