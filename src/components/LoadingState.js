import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing } from '../constants/tokens';
import { useTheme } from '../contexts/PaletteContext';
import AppText from './AppText';

export default function LoadingState({ message, style }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.container, style]}>
      <ActivityIndicator color={colors.accentText} />
      <AppText variant="secondary">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
});
