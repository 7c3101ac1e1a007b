import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import { useLayout } from '../../hooks/useLayout';
import AppText from '../AppText';
import IconDisc from '../IconDisc';
import Screen from '../Screen';
import ScreenHeader from '../ScreenHeader';

const FORM_WIDTH = 440;

/** The layout of both sign-in steps. The action follows its field, so a keyboard hides neither. */
export default function SignInPage({ icon, title, description, onBack, children }) {
  const { isTall, isTablet } = useLayout();

  return (
    <Screen header={<ScreenHeader title="Sign in" onBack={onBack} />} contentStyle={styles.form}>
      <View style={[styles.introduction, isTablet && styles.tabletIntroduction]}>
        {/* On a shorter screen, the icon would push the field under the keyboard. */}
        {isTall && <IconDisc icon={icon} size={72} />}
        <AppText variant="heading" align="center" role="heading" style={styles.title}>
          {title}
        </AppText>
        <AppText color="textMuted" align="center" style={styles.description}>
          {description}
        </AppText>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { maxWidth: FORM_WIDTH },
  introduction: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  tabletIntroduction: { marginTop: spacing.xxl },
  title: { marginTop: spacing.sm },
  description: { alignSelf: 'stretch' },
});
