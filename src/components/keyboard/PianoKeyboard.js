import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useThemedStyles } from '../../contexts/PaletteContext';
import { useKeyTouches } from '../../hooks/useKeyTouches';
import { useScrollStyle } from '../../hooks/useScrollStyle';

/**
 * The multi-touch surface of a keyboard, which emits on-screen note events. `children` draw its keys with
 * PianoKeys, and subscribe to their state themselves, so that a note does not render the gesture again.
 */
export default function PianoKeyboard({ layout, height, scrollOffset = 0, children }) {
  const styles = useThemedStyles(createStyles);
  const gesture = useKeyTouches({ layout, scrollOffset, height });
  const scrollStyle = useScrollStyle(scrollOffset);

  return (
    <View style={{ width: layout.viewportWidth }}>
      <View style={styles.trim} />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={[styles.keybed, { height }]}>
          <Animated.View style={[{ width: layout.width, height }, scrollStyle]}>
            {children}
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    trim: {
      height: 3,
      zIndex: 1,
      backgroundColor: colors.accentFill,
      boxShadow: `0 0 12px 2px ${colors.accentGlow}`,
    },
    keybed: { overflow: 'hidden', backgroundColor: colors.keyGap },
  });
