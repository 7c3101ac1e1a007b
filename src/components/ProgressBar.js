import { StyleSheet, View } from 'react-native';
import { radii } from '../constants/tokens';
import { useTheme } from '../contexts/PaletteContext';

/** `progress` is 0..1, and `color` names a colour token. */
export default function ProgressBar({ progress, label, color = 'accentFill', height = 6, style }) {
  const { colors } = useTheme();
  const percentage = Math.round(Math.min(1, Math.max(0, progress)) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { height, backgroundColor: colors.track }, style]}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
});
