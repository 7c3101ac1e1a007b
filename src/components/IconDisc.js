import { StyleSheet, View } from 'react-native';
import { radii } from '../constants/tokens';
import { TONES } from '../constants/tones';
import { useTheme } from '../contexts/PaletteContext';

/** A decorative icon on a tinted circle. */
export default function IconDisc({ icon: Icon, tone = 'accent', size = 40 }) {
  const { colors } = useTheme();
  const backgroundColor = colors[TONES[tone].background];

  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon size={size * 0.48} color={colors[TONES[tone].foreground]} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
