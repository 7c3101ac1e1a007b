import { LinearGradient } from 'expo-linear-gradient';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../constants/tokens';
import { useTheme, useThemedStyles } from '../../contexts/PaletteContext';
import { MEDAL_DETAILS } from './medalDetails';

export default function MedalDisc({ kind, isEarned, size }) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const Icon = MEDAL_DETAILS[kind].icon;
  const frame = [styles.disc, { width: size, height: size }];

  if (!isEarned) {
    return (
      <View style={[frame, styles.locked]}>
        <Icon size={size * 0.42} color={colors.textMuted} />
        <View style={[styles.disc, styles.lock]}>
          <Lock size={11} strokeWidth={2.75} color={colors.background} />
        </View>
      </View>
    );
  }
  return (
    <LinearGradient
      colors={colors.medalGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={frame}
    >
      <View style={[styles.disc, styles.rim]}>
        <Icon size={size * 0.42} color={colors.onMedal} />
      </View>
    </LinearGradient>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    disc: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
    locked: { backgroundColor: colors.surfaceElevated },
    lock: {
      position: 'absolute',
      right: -2,
      bottom: -2,
      width: 21,
      height: 21,
      backgroundColor: colors.textMuted,
    },
    rim: { width: '100%', height: '100%', borderWidth: 3, borderColor: colors.onHeroTrack },
  });
