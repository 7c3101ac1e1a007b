import Check from 'lucide-react-native/icons/check';
import Crown from 'lucide-react-native/icons/crown';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/tokens';
import { useTheme, useThemedStyles } from '../../contexts/PaletteContext';
import { isLessonOpen, PASS_ACCURACY } from '../../domain/progress/course';
import { useSong } from '../../hooks/useSong';
import { formatWholeAccuracy, joinDetails } from '../../utils/format';
import AppText from '../AppText';
import Touchable from '../Touchable';

const MARKER_SIZE = 44;
const STATES = {
  completed: { icon: Check, fill: 'accentFill', foreground: 'onAccent', label: 'Completed' },
  current: { icon: Play, fill: 'heroFill', foreground: 'onHero', label: 'Up next' },
  open: { icon: Play, fill: 'surfaceElevated', foreground: 'accentText', label: 'Open' },
  locked: { icon: Lock, fill: 'surfaceElevated', foreground: 'textMuted', label: 'Locked' },
  paid: {
    icon: Crown,
    fill: 'surfaceElevated',
    foreground: 'textMuted',
    label: 'Needs Fermata Plus',
  },
};

function getStateName(lesson, isCurrent) {
  if (lesson.completed) return 'completed';
  if (lesson.needsSubscription) return 'paid';
  if (lesson.isLocked) return 'locked';
  return isCurrent ? 'current' : 'open';
}

/** A lesson, with its state marker on the line that connects the unit's lessons. */
export default function LessonRow({ lesson, isCurrent, isFirst, isLast, onPress }) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const piece = useSong(lesson.songId);
  const stateName = getStateName(lesson, isCurrent);
  const { icon: Icon, fill, foreground, label } = STATES[stateName];
  const details = joinDetails([
    piece.title,
    lesson.bestAccuracy !== null && `Best ${formatWholeAccuracy(lesson.bestAccuracy)}`,
    stateName === 'current' && `reach ${PASS_ACCURACY}% to finish`,
  ]);
  const isOpen = isLessonOpen(lesson);

  return (
    <Touchable
      label={`${lesson.title}. ${label}`}
      accessibilityHint={details}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.markerColumn}>
        <View style={[styles.line, isOpen && styles.completedLine, isFirst && styles.hidden]} />
        <View style={[styles.marker, { backgroundColor: colors[fill] }]}>
          <Icon
            size={18}
            strokeWidth={Icon === Check ? 3 : 2}
            color={colors[foreground]}
            fill={Icon === Play ? colors[foreground] : 'none'}
          />
        </View>
        <View
          style={[
            styles.line,
            (lesson.completed || lesson.isSkipped) && styles.completedLine,
            isLast && styles.hidden,
          ]}
        />
      </View>
      <View style={[styles.text, stateName === 'current' && styles.currentText]}>
        <AppText variant="strong" color={isOpen ? 'text' : 'textMuted'}>
          {lesson.title}
        </AppText>
        <AppText variant="secondary">{details}</AppText>
      </View>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: 12 },
    markerColumn: { width: MARKER_SIZE, alignItems: 'center' },
    line: { flex: 1, width: 2, backgroundColor: colors.track },
    completedLine: { backgroundColor: colors.accentFill },
    hidden: { opacity: 0 },
    marker: {
      width: MARKER_SIZE,
      height: MARKER_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
    },
    text: { flex: 1, justifyContent: 'center', paddingVertical: 14, paddingHorizontal: 14 },
    currentText: {
      marginVertical: spacing.xs,
      paddingHorizontal: 13,
      borderWidth: 1,
      borderRadius: radii.card,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
  });
