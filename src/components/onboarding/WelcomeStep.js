import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import { useServices } from '../../contexts/ServicesContext';
import { useStore } from '../../hooks/useStore';
import AppText from '../AppText';
import Button from '../Button';
import FermataMark from '../FermataMark';
import Screen from '../Screen';
import IllustrationCard from './IllustrationCard';

export default function WelcomeStep({ onContinue }) {
  const navigation = useNavigation();
  const email = useStore(useServices().account.store, (state) => state.email);

  return (
    <Screen
      contentStyle={styles.content}
      footer={
        <View style={styles.actions}>
          <Button title="Get started" onPress={onContinue} />
          {email ? (
            <AppText variant="secondary" align="center" style={styles.account}>
              Your account: {email}
            </AppText>
          ) : (
            <Button
              title="Sign in (optional)"
              variant="text"
              isCompact
              onPress={() => navigation.navigate('SignIn')}
            />
          )}
        </View>
      }
    >
      <View style={styles.brand}>
        <FermataMark size={44} />
        <AppText variant="title" color="accentText">
          Fermata
        </AppText>
      </View>
      <IllustrationCard height={230} />
      <View style={styles.text}>
        <AppText variant="title" align="center" role="heading">
          Piano lessons that wait&nbsp;for&nbsp;you
        </AppText>
        <AppText color="textMuted" align="center">
          Start from your very first note, or turn your own music into a lesson.
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.lg, maxWidth: 520 },
  brand: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  text: { gap: spacing.sm },
  account: { paddingVertical: spacing.md },
  actions: { flex: 1, gap: spacing.xs },
});
