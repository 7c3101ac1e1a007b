import Check from 'lucide-react-native/icons/check';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { MOTION_DURATION_MS, radii } from '../../constants/tokens';
import { useTheme } from '../../contexts/PaletteContext';
import AppText from '../AppText';

export const MARK_WIDTH = 120;

const APPEARANCES = {
  hit: { icon: Check, color: 'success', title: null, visibleMs: 200 },
  early: { icon: ChevronsUp, color: 'accentText', title: 'Early', visibleMs: 700 },
  late: { icon: ChevronsDown, color: 'accentText', title: 'Late', visibleMs: 700 },
  wrongKey: { icon: X, color: 'danger', title: 'Wrong key', visibleMs: 700 },
  missed: { icon: Minus, color: 'danger', title: 'Missed', visibleMs: 700 },
};

/** Says above a key why its note counted or did not, then fades. Each result has its own shape. */
function NoteMark({ mark, left, hasTitle }) {
  const { colors } = useTheme();
  const { icon: Icon, color, title, visibleMs } = APPEARANCES[mark.result];
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(0, { duration: MOTION_DURATION_MS });
    opacity.set(1);
    opacity.set(withDelay(visibleMs, fade, ReduceMotion.Never));
  }, [mark, opacity, visibleMs]);

  return (
    <Animated.View style={[styles.mark, { left }, hasTitle && styles.raised, fadeStyle]}>
      <View style={[styles.pill, { backgroundColor: colors[color] }]}>
        <Icon size={14} strokeWidth={3.5} color={colors.background} />
        {hasTitle && (
          <AppText variant="caption" color="background" style={styles.title}>
            {title}
          </AppText>
        )}
      </View>
    </Animated.View>
  );
}

export default memo(NoteMark);

const styles = StyleSheet.create({
  mark: { position: 'absolute', bottom: 6, width: MARK_WIDTH, alignItems: 'center' },
  raised: { zIndex: 1 },
  pill: { flexDirection: 'row', alignItems: 'center', padding: 4, borderRadius: radii.pill },
  title: { paddingLeft: 2, paddingRight: 4 },
});
