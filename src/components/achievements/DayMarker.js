import { StyleSheet, View } from 'react-native';
import { radii } from '../../constants/tokens';
import { useTheme } from '../../contexts/PaletteContext';
import { GOAL_SEC } from '../../domain/progress/dailyGoal';
import ProgressRing from '../ProgressRing';

/** A DailySession: a filled disc once the goal is met, and a ring of its progress before that. */
export default function DayMarker({ session, size, children }) {
  const { colors } = useTheme();

  if (session.goalMet) {
    return (
      <View
        style={[styles.disc, { width: size, height: size, backgroundColor: colors.accentFill }]}
      >
        {children}
      </View>
    );
  }
  return (
    <ProgressRing progress={session.practisedSec / GOAL_SEC} size={size} strokeWidth={3}>
      {children}
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
