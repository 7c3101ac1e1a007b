import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Crown from 'lucide-react-native/icons/crown';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/tokens';
import { useTheme, useThemedStyles } from '../../contexts/PaletteContext';
import { useLayout } from '../../hooks/useLayout';
import { useOpenLesson } from '../../hooks/useOpenLesson';
import { useRequireSubscription } from '../../hooks/useRequireSubscription';
import AppText from '../AppText';
import Badge from '../Badge';
import Button from '../Button';
import Touchable from '../Touchable';
import LessonRow from './LessonRow';

/** A unit's heading, which expands into its lessons. `offersSubscription` adds the inline gate. */
export default function UnitSection({ unit, currentLesson, offersSubscription }) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { isNarrow } = useLayout();
  const openLesson = useOpenLesson();
  const requireSubscription = useRequireSubscription();
  const [isToggled, setIsToggled] = useState(false);
  const isExpanded = isToggled !== (unit.number === currentLesson?.unit);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  const progressText = `${unit.completedCount} of ${unit.lessons.length} done`;

  return (
    <View style={isExpanded ? styles.expanded : styles.collapsed}>
      <Touchable
        label={`Unit ${unit.number}: ${unit.title}. ${progressText}`}
        aria-expanded={isExpanded}
        onPress={() => setIsToggled(!isToggled)}
        style={styles.header}
      >
        <View style={styles.text}>
          <AppText variant="label">Unit {unit.number}</AppText>
          <AppText variant={isExpanded ? 'section' : 'strong'}>{unit.title}</AppText>
        </View>
        {unit.needsSubscription && unit.completedCount === 0 ? (
          <Badge title="Plus" tone="accent" />
        ) : (
          <AppText variant="secondary" color={unit.completed ? 'success' : 'textMuted'} tabular>
            {isNarrow ? `${unit.completedCount}/${unit.lessons.length}` : progressText}
          </AppText>
        )}
        <Chevron size={20} color={colors.textMuted} />
      </Touchable>
      {isExpanded && (
        <AppText variant="secondary" style={styles.summary}>
          {unit.summary}
        </AppText>
      )}
      {offersSubscription && (
        <Button
          title="Unlock full course"
          variant="outline"
          icon={isNarrow ? undefined : Crown}
          isCompact
          onPress={() => requireSubscription('course')}
          style={styles.gate}
        />
      )}
      {isExpanded &&
        unit.lessons.map((lesson) => (
          <LessonRow
            key={lesson.id}
            lesson={lesson}
            isCurrent={lesson.id === currentLesson?.id}
            isFirst={lesson.order === 1}
            isLast={lesson.order === unit.lessons.length}
            onPress={() => openLesson(lesson)}
          />
        ))}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    expanded: { marginBottom: spacing.sm },
    collapsed: {
      paddingHorizontal: spacing.md,
      borderWidth: 1,
      borderRadius: radii.card,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    header: { minHeight: 64, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    text: { flex: 1, gap: 2, paddingVertical: spacing.sm },
    summary: { marginTop: -spacing.sm, marginBottom: spacing.sm },
    gate: { marginTop: spacing.xs, marginBottom: spacing.md },
  });
