import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import { StyleSheet, View } from 'react-native';
import { useRequireSubscription } from '../../hooks/useRequireSubscription';
import Button from '../Button';
import EmptyState from '../EmptyState';
import Screen from '../Screen';

/** Replaces a paid lesson that was reached without a subscription, such as after its expiry. */
export default function PaidLessonGate() {
  const navigation = useNavigation();
  const requireSubscription = useRequireSubscription();

  return (
    <Screen contentStyle={styles.centred}>
      <EmptyState
        icon={Crown}
        title="This lesson needs Fermata Plus"
        message="Your results are kept. Subscribe to carry on."
      >
        <View style={styles.actions}>
          <Button title="Go back" variant="secondary" onPress={() => navigation.goBack()} />
          <Button title="Unlock full course" onPress={() => requireSubscription('course')} />
        </View>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centred: { justifyContent: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 12 },
});
