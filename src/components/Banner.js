import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../constants/tokens';
import { TONES } from '../constants/tones';
import { useTheme } from '../contexts/PaletteContext';
import AppText from './AppText';
import Touchable from './Touchable';

/** An inline notice. `action` is `{label, onPress}`. */
export default function Banner({ icon: Icon, title, message, tone = 'accent', action, style }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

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
      </View>
      {action && (
        <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
          <AppText variant="secondaryStrong" color="accentText">
            {action.label}
          </AppText>
        </Touchable>
      )}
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
});
