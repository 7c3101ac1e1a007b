import Check from 'lucide-react-native/icons/check';
import Timer from 'lucide-react-native/icons/timer';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/PaletteContext';
import { useServices } from '../../contexts/ServicesContext';
import { getRemainingMinutes, GOAL_SEC } from '../../domain/progress/dailyGoal';
import { getStepSeconds, planSession } from '../../domain/progress/sessionPlan';
import { useCourse } from '../../hooks/useCourse';
import { useDailyProgress } from '../../hooks/useDailyProgress';
import { useLayout } from '../../hooks/useLayout';
import { useStore } from '../../hooks/useStore';
import { formatCount } from '../../utils/format';
import AppText from '../AppText';
import ListSection from '../ListSection';
import ProgressRing from '../ProgressRing';
import SessionStepRow from './SessionStepRow';

function formatTimer(seconds) {
  const wholeSeconds = Math.floor(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

function describeGoal(today, streakLength) {
  if (today.goalMet) return 'Goal met. Play on if you like.';
  const minutes = formatCount(getRemainingMinutes(today), 'minute');
  return `${minutes} to ${streakLength > 0 ? 'keep your' : 'start a'} streak`;
}

/** Today's timer, and the warm-up, lesson and review that fill it. */
export default function SessionCard() {
  const { colors } = useTheme();
  const { isNarrow } = useLayout();
  const { today, streakLength } = useDailyProgress();
  const session = useStore(useServices().course.store, (state) => state.session);
  const steps = planSession(useCourse(), getStepSeconds(session, today.date));
  const Icon = today.goalMet ? Check : Timer;

  return (
    <ListSection>
      <View style={styles.header}>
        {!isNarrow && (
          <ProgressRing progress={today.practisedSec / GOAL_SEC} size={50} strokeWidth={6}>
            <Icon size={19} color={colors.accentText} />
          </ProgressRing>
        )}
        <View style={styles.text}>
          <AppText variant="strong" role="heading">
            Today’s session
          </AppText>
          <AppText variant="secondary">{describeGoal(today, streakLength)}</AppText>
        </View>
        <View>
          <AppText variant="section" align="right" tabular>
            {formatTimer(today.practisedSec)}
          </AppText>
          <AppText variant="secondary" align="right" tabular>
            of {formatTimer(GOAL_SEC)}
          </AppText>
        </View>
      </View>
      {steps.map((step) => (
        <SessionStepRow key={step.kind} step={step} />
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 },
  text: { flex: 1 },
});
