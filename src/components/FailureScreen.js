import { StyleSheet } from 'react-native';
import Button from './Button';
import EmptyState from './EmptyState';
import FermataMark from './FermataMark';
import Screen from './Screen';

/** Shown in place of the app when it cannot start or a screen throws. */
export default function FailureScreen({ onRetry }) {
  return (
    <Screen contentStyle={styles.content}>
      <EmptyState
        illustration={<FermataMark />}
        title="Something went wrong"
        message="Your songs and progress are still on this device. Try again, or restart Fermata."
      >
        <Button title="Try again" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
