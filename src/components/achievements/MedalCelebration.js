import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION_DURATION_MS, radii, spacing } from '../../constants/tokens';
import { useTheme, useThemedStyles } from '../../contexts/PaletteContext';
import { useServices } from '../../contexts/ServicesContext';
import { useStore } from '../../hooks/useStore';
import AppText from '../AppText';
import Card from '../Card';
import Touchable from '../Touchable';
import ConfettiBurst from './ConfettiBurst';
import { MEDAL_DETAILS } from './medalDetails';
import MedalDisc from './MedalDisc';

const DISPLAY_DURATION_MS = 4500;

/** Announces each new medal in turn, over any screen. `isPaused` holds them back during a take. */
export default function MedalCelebration({ isPaused }) {
  const { medals, haptics } = useServices();
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const nextKind = useStore(medals.store, (state) => state.uncelebratedKinds[0]);
  const kind = isPaused ? undefined : nextKind;

  useEffect(() => {
    if (!kind) return undefined;
    haptics.play('success');
    AccessibilityInfo.announceForAccessibility(`New medal: ${MEDAL_DETAILS[kind].title}`);
    const timeoutId = setTimeout(() => medals.markCelebrated(kind), DISPLAY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [kind, medals, haptics]);

  if (!kind) return null;
  const { title, praise } = MEDAL_DETAILS[kind];

  return (
    <View style={[styles.overlay, { top: insets.top + spacing.sm }]}>
      <Animated.View
        key={kind}
        entering={FadeInUp.duration(MOTION_DURATION_MS)}
        style={styles.frame}
      >
        <Touchable
          label={`New medal: ${title}. Dismiss`}
          onPress={() => medals.markCelebrated(kind)}
        >
          <Card style={styles.card}>
            <Animated.View entering={ZoomIn.duration(MOTION_DURATION_MS)}>
              <MedalDisc kind={kind} isEarned size={60} />
            </Animated.View>
            <View style={styles.text}>
              <AppText variant="label" color="accentText">
                New medal
              </AppText>
              <AppText variant="section">{title}</AppText>
              <AppText variant="secondary">{praise}</AppText>
            </View>
            <X size={20} color={colors.textMuted} />
          </Card>
        </Touchable>
        <ConfettiBurst />
      </Animated.View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    overlay: {
      position: 'absolute',
      left: 12,
      right: 12,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    frame: {
      width: '100%',
      maxWidth: 460,
      borderRadius: radii.hero,
      boxShadow: `0 8px 24px ${colors.shadow}`,
    },
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 14,
      padding: 14,
      borderWidth: 2,
      borderRadius: radii.hero,
      borderColor: colors.accentFill,
    },
    text: { flex: 1 },
  });
