import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '../constants/tokens';
import { useTheme, useThemedStyles } from '../contexts/PaletteContext';
import AppText from './AppText';
import Touchable from './Touchable';

const CONTENT_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  outline: 'accentText',
  danger: 'danger',
  text: 'accentText',
};

/** `variant` is primary (one a screen), secondary, outline, danger or text. `icon` is a component. */
export default function Button({
  title,
  label = title,
  variant = 'primary',
  icon: Icon,
  isIconFilled,
  isCompact,
  isBusy,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const color = colors[CONTENT_COLORS[variant]];

  return (
    <Touchable
      label={label}
      isBusy={isBusy}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
      {...props}
    >
      {variant === 'primary' && (
        <LinearGradient colors={colors.accentGradient} style={styles.gradient} />
      )}
      {isBusy && <ActivityIndicator color={color} />}
      {Icon && !isBusy && (
        <Icon
          size={18}
          strokeWidth={2.5}
          color={color}
          fill={isIconFilled ? color : 'none'}
          style={styles.icon}
        />
      )}
      <AppText
        variant={isCompact ? 'strong' : 'button'}
        color={CONTENT_COLORS[variant]}
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    button: {
      minHeight: 54,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.page,
      paddingVertical: spacing.sm,
      borderRadius: radii.pill,
      overflow: 'hidden',
    },
    compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
    gradient: { position: 'absolute', inset: 0 },
    icon: { position: 'relative', flexShrink: 0 },
    title: { flexShrink: 1 },
    secondary: { backgroundColor: colors.surfaceElevated },
    outline: {
      backgroundColor: colors.accentSurface,
      borderColor: colors.accentFill,
      borderWidth: 1.5,
    },
    danger: { backgroundColor: colors.dangerSurface },
  });
