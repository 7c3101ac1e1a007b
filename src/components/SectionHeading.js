import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../constants/tokens';
import AppText from './AppText';
import Touchable from './Touchable';

/** A section's title, with an optional link: `action` is `{title, label, onPress}`. */
export default function SectionHeading({ title, action }) {
  return (
    <View style={styles.row}>
      <AppText variant="section" role="heading" style={styles.title}>
        {title}
      </AppText>
      {action && (
        <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
          <AppText variant="secondaryStrong" color="accentText">
            {action.title}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingLeft: spacing.md },
});
