import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../constants/tokens';
import { TONES } from '../constants/tones';
import { useTheme } from '../contexts/PaletteContext';
import { useLayout } from '../hooks/useLayout';
import AppText from './AppText';
import Touchable from './Touchable';

/** An inline notice. `action` is `{label, onPress}`, and moves below the text on a narrow screen. */
export default function Banner({ icon: Icon, title, message, tone = 'accent', action, style }) {
  const { colors } = useTheme();
  const { isNarrow } = useLayout();
  const { foreground, background } = TONES[tone];
  const actionLink = action && (
    <Touchable
      label={action.label}
      onPress={action.onPress}
      style={[styles.action, isNarrow && styles.actionBelow]}
    >
      <AppText variant="secondaryStrong" color="accentText">
        {action.label}
      </AppText>
    </Touchable>
  );

  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      {Icon && <Icon size={20} color={colors[foreground]} />}
      <View style={styles.text}>
        {title ? <AppText variant="strong">{title}</AppText> : null}
        {message ? (
          <AppText variant="secondary" color="text">
            {message}
          </AppText>
        ) : null}
        {isNarrow && actionLink}
      </View>
      {!isNarrow && actionLink}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
  text: { flex: 1, gap: 2, paddingVertical: 12 },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  actionBelow: { marginTop: -spacing.sm, marginBottom: -12 },
});
