import { StyleSheet, View } from 'react-native';
import appConfig from '../../app.json';
import CreditSections from '../components/about/CreditSections';
import LicenceSection from '../components/about/LicenceSection';
import AppText from '../components/AppText';
import FermataMark from '../components/FermataMark';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import { spacing } from '../constants/tokens';

export default function AboutScreen({ navigation }) {
  return (
    <Screen
      header={<ScreenHeader title="About" onBack={navigation.goBack} />}
      contentStyle={styles.content}
    >
      <View style={styles.brand}>
        <FermataMark />
        <AppText variant="heading">Fermata</AppText>
        <AppText variant="secondary">Version {appConfig.expo.version}</AppText>
        <AppText color="textMuted" align="center">
          A fermata is the sign that holds a note until the player is ready.
        </AppText>
      </View>
      <CreditSections />
      <LicenceSection />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  brand: { alignItems: 'center', gap: spacing.xs },
});
