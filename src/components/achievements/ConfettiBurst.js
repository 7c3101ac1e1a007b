import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../../contexts/PaletteContext';

const PARTICLE_COUNT = 22;
const BURST_DURATION_MS = 1400;
const GOLDEN_ANGLE = 2.39996;
const COLOR_NAMES = ['accentFill', 'rightHand', 'leftHand', 'onHeroAccent'];

function Particle({ particleIndex, progress }) {
  const { colors } = useTheme();
  const angle = particleIndex * GOLDEN_ANGLE;
  const distance = 50 + ((particleIndex * 37) % 110);
  const motion = useAnimatedStyle(() => ({
    opacity: 1 - progress.value ** 4,
    transform: [
      { translateX: Math.cos(angle) * distance * progress.value },
      { translateY: Math.sin(angle) * distance * progress.value + 50 * progress.value ** 3 },
      { rotate: `${angle + 6 * progress.value}rad` },
    ],
  }));
  const backgroundColor = colors[COLOR_NAMES[particleIndex % COLOR_NAMES.length]];

  return <Animated.View style={[styles.particle, { backgroundColor }, motion]} />;
}

/** Bursts once from the centre of its parent. With reduced motion it ends at once, unseen. */
export default function ConfettiBurst() {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.out(Easing.quad) }));
  }, [progress]);

  return (
    <View style={styles.origin}>
      {Array.from({ length: PARTICLE_COUNT }, (_, particleIndex) => (
        <Particle key={particleIndex} particleIndex={particleIndex} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: '50%', left: '50%', pointerEvents: 'none' },
  particle: { position: 'absolute', width: 10, height: 6, borderRadius: 2 },
});
