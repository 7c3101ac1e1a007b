import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../constants/tokens';
import { useThemedStyles } from '../contexts/PaletteContext';
import AppText from './AppText';
import Touchable from './Touchable';

/**
 * `options` are `{value, title, label?, color?}`, where `color` names a colour token. A control that
 * shares a row sets `isFitted`, because Yoga lets growing segments fill the whole row.
 */
export default function SegmentedControl({ label, options, value, onChange, isFitted, style }) {
  const styles = useThemedStyles(createStyles);

  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={option.label ?? option.title}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isFitted && styles.fitted]}
          >
            {isSelected && <View style={styles.selection} />}
            <AppText
              variant="secondaryStrong"
              color={isSelected ? 'background' : (option.color ?? 'textMuted')}
              align="center"
            >
              {option.title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    group: {
      flexDirection: 'row',
      borderRadius: radii.pill,
      backgroundColor: colors.surfaceElevated,
    },
    segment: {
      flexGrow: 1,
      flexShrink: 1,
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      paddingHorizontal: 12,
      alignItems: 'center',
      justifyContent: 'center',
    },
    fitted: { flexGrow: 0 },
    selection: {
      position: 'absolute',
      inset: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: colors.text,
    },
  });
