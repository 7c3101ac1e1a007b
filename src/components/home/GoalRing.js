import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { useTheme } from '../../contexts/PaletteContext';
import { GOAL_MINUTES, GOAL_SEC } from '../../domain/progress/dailyGoal';
import { useDailyProgress } from '../../hooks/useDailyProgress';
import AppText from '../AppText';
import ProgressRing from '../ProgressRing';

/** Today's practised minutes, for the hero card. */
export default function GoalRing({ size }) {
  const { colors } = useTheme();
  const { practisedSec, goalMet } = useDailyProgress().today;
  const minutes = Math.floor(practisedSec / 60);

  return (
    <View
      accessible
      aria-label={goalMet ? 'Today’s goal is met' : `${minutes} of ${GOAL_MINUTES} minutes today`}
    >
      <ProgressRing progress={practisedSec / GOAL_SEC} size={size} trackColor="onHeroTrack">
        {goalMet ? (
          <Check size={28} strokeWidth={3} color={colors.onHero} />
        ) : (
          <AppText variant="heading" color="onHero" tabular maxFontSizeMultiplier={1.1}>
            {minutes}
          </AppText>
        )}
        <AppText variant="caption" color="onHeroMuted" tabular maxFontSizeMultiplier={1.1}>
          {goalMet ? `${minutes} min` : `of ${GOAL_MINUTES} min`}
        </AppText>
      </ProgressRing>
    </View>
  );
}
