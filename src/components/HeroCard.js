import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../constants/tokens';
import { useTheme } from '../contexts/PaletteContext';

/** The violet card; at most one a screen. Its text uses the `onHero` colours. */
export default function HeroCard({ style, children }) {
  const { colors } = useTheme();

  return (
    <LinearGradient
      colors={colors.heroGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.page, borderRadius: radii.hero },
});
