import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../contexts/PaletteContext';
import { getKey } from '../../domain/practice/keyboardLayout';

/** A column of light above the key of each of `pitches`. */
export default function KeyGlows({ layout, pitches }) {
  const { colors } = useTheme();

  return pitches
    .map((pitch) => getKey(layout, pitch))
    .filter(Boolean)
    .map(({ pitch, x, width }) => (
      <LinearGradient
        key={pitch}
        colors={[colors.accentClear, colors.accentGlow]}
        style={[styles.glow, { left: x, width }]}
      />
    ));
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, bottom: 0 },
});
