import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION_DURATION_MS, radii, spacing } from '../constants/tokens';
import { useThemedStyles } from '../contexts/PaletteContext';
import { useServices } from '../contexts/ServicesContext';
import { useStore } from '../hooks/useStore';
import Banner from './Banner';

const TOAST_DURATION_MS = 5000;
const HEADER_HEIGHT = 72;
const ICONS = { info: Info, success: CircleCheck, danger: CircleAlert };

/** Shows the current toast below the screen's header. */
export default function ToastHost() {
  const { toasts } = useServices();
  const toast = useStore(toasts.store, (state) => state.toast);
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(toasts.dismiss, TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast, toasts]);

  if (!toast) return null;

  function handleActionPress() {
    toasts.dismiss();
    toast.action.onPress();
  }

  return (
    <View
      style={[
        styles.host,
        !toast.action && styles.passThrough,
        { top: insets.top + HEADER_HEIGHT },
      ]}
    >
      <Animated.View entering={FadeInUp.duration(MOTION_DURATION_MS)} style={styles.toast}>
        <Banner
          icon={ICONS[toast.tone]}
          tone={toast.tone}
          message={toast.message}
          action={toast.action && { label: toast.action.label, onPress: handleActionPress }}
        />
      </Animated.View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    host: {
      position: 'absolute',
      left: spacing.sm,
      right: spacing.sm,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    passThrough: { pointerEvents: 'none' },
    toast: {
      width: '100%',
      maxWidth: 460,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.track,
      backgroundColor: colors.card,
      boxShadow: `0 8px 24px ${colors.shadow}`,
    },
  });
