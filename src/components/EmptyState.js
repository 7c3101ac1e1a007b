import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/tokens';
import AppText from './AppText';
import IconDisc from './IconDisc';

/** An `illustration` (or a large `icon`), a title, one sentence, and `children` as the action. */
export default function EmptyState({ illustration, icon, tone, title, message, style, children }) {
  return (
    <View style={[styles.container, style]}>
      {illustration ?? <IconDisc icon={icon} tone={tone} size={72} />}
      <View style={styles.text}>
        <AppText variant="section" align="center" role="heading">
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  text: { gap: spacing.xs, maxWidth: 360 },
});
