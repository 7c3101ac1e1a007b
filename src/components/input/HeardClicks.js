import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../constants/tokens';
import { useTheme, useThemedStyles } from '../../contexts/PaletteContext';

/** A ring for each of `clickCount` clicks, ticked where `heardClicks` is true. */
export default function HeardClicks({ clickCount, heardClicks }) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const label = `${heardClicks.filter(Boolean).length} of ${clickCount} notes heard`;

  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {Array.from({ length: clickCount }, (_, index) => (
        <View key={index} style={[styles.ring, heardClicks[index] && styles.heard]}>
          {heardClicks[index] && <Check size={14} strokeWidth={3.5} color={colors.background} />}
        </View>
      ))}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: 8 },
    ring: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      borderWidth: 2,
      borderColor: colors.textMuted,
    },
    heard: { borderColor: colors.success, backgroundColor: colors.success },
  });
