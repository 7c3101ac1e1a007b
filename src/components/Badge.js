import { StyleSheet, View } from 'react-native';
import { radii } from '../constants/tokens';
import { TONES } from '../constants/tones';
import { useTheme } from '../contexts/PaletteContext';
import AppText from './AppText';

export default function Badge({ title, tone = 'info' }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.badge, { backgroundColor: colors[TONES[tone].background] }]}>
      <AppText variant="caption" color={TONES[tone].foreground}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: 6, borderRadius: radii.pill },
});
