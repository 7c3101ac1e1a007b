import { StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '../constants/tokens';
import { useTheme, useThemedStyles } from '../contexts/PaletteContext';
import AppText from './AppText';
import Touchable from './Touchable';

/** A pill that is on or off. Pass `role` as switch, checkbox or radio where it toggles. */
export default function Chip({ title, label = title, icon: Icon, isActive, style, ...props }) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const colorName = isActive ? 'accentText' : 'text';

  return (
    <Touchable
      label={label}
      aria-checked={props.role ? Boolean(isActive) : undefined}
      style={[styles.chip, isActive && styles.active, style]}
      {...props}
    >
      {Icon && <Icon size={17} color={colors[colorName]} />}
      {title ? (
        <AppText variant="secondaryStrong" color={colorName} tabular style={styles.title}>
          {title}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    chip: {
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: spacing.md - 3,
      borderRadius: radii.pill,
      borderWidth: 1.5,
      borderColor: colors.transparent,
      backgroundColor: colors.surfaceElevated,
    },
    active: { backgroundColor: colors.accentSurface, borderColor: colors.accentFill },
    title: { flexShrink: 1 },
  });
