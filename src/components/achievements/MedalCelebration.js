import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown, ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION_DURATION_MS, radii } from '../../constants/tokens';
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
// The card stays above a screen's footer or tab bar, and clear of its header.
const FOOTER_HEIGHT = 92;
const DISC_OVERLAP = 20;

const listTitles = (kinds) => kinds.map((kind) => MEDAL_DETAILS[kind].title).join(', ');

/**
 * Announces the new medals in one card, over any screen. `isPaused` dismisses the card, and defers
 * the medals that are earned meanwhile.
 */
export default function MedalCelebration({ isPaused }) {
  const { medals, haptics } = useServices();
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const kinds = useStore(medals.store, (state) => state.uncelebratedKinds);
  const isVisible = !isPaused && kinds.length > 0;
  const heading = kinds.length > 1 ? 'New medals' : 'New medal';
  const announcement = `${heading}: ${listTitles(kinds)}`;

  useEffect(() => {
    if (isPaused) medals.markCelebrated();
  }, [isPaused, medals]);

  useEffect(() => {
    if (!isVisible) return undefined;
    haptics.play('success');
    AccessibilityInfo.announceForAccessibility(announcement);
    const timeoutId = setTimeout(medals.markCelebrated, DISPLAY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isVisible, announcement, medals, haptics]);

  if (!isVisible) return null;

  return (
    <View style={[styles.overlay, { bottom: insets.bottom + FOOTER_HEIGHT }]}>
      <Animated.View entering={FadeInDown.duration(MOTION_DURATION_MS)} style={styles.frame}>
        <Touchable label={`${announcement}. Dismiss`} onPress={medals.markCelebrated}>
          <Card style={styles.card}>
            <Animated.View entering={ZoomIn.duration(MOTION_DURATION_MS)} style={styles.discs}>
              {kinds.map((kind) => (
                <View key={kind} style={styles.disc}>
                  <MedalDisc kind={kind} isEarned size={56} />
                </View>
              ))}
            </Animated.View>
            <View style={styles.text}>
              <AppText variant="label" color="accentText">
                {heading}
              </AppText>
              <AppText variant="section">{listTitles(kinds)}</AppText>
              {kinds.length === 1 && (
                <AppText variant="secondary">{MEDAL_DETAILS[kinds[0]].praise}</AppText>
              )}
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
    discs: { flexDirection: 'row', paddingLeft: DISC_OVERLAP },
    disc: { marginLeft: -DISC_OVERLAP },
    text: { flex: 1 },
  });
