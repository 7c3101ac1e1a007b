import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../contexts/PaletteContext';
import {
  BLACK_KEY_HEIGHT_RATIO,
  getKey,
  KEYBOARD_RANGES,
  layOutKeyboard,
} from '../../domain/practice/keyboardLayout';

const HEIGHT = 26;

/** All 88 keys in miniature, with a frame around those from `lowPitch` to `highPitch`. */
function KeyboardOverview({ width, lowPitch, highPitch }) {
  const styles = useThemedStyles(createStyles);
  const layout = layOutKeyboard({
    pitchRange: KEYBOARD_RANGES[88],
    viewportWidth: width,
    maxKeyWidth: width,
  });
  const left = getKey(layout, lowPitch).x;
  const right = getKey(layout, highPitch).x + layout.whiteKeyWidth;

  return (
    <View aria-hidden style={[styles.overview, { width }]}>
      {layout.keys.map((key) => (
        <View
          key={key.pitch}
          style={[key.isBlack ? styles.black : styles.white, { left: key.x, width: key.width - 1 }]}
        />
      ))}
      <View style={[styles.shade, { left: 0, width: left }]} />
      <View style={[styles.shade, { left: right, right: 0 }]} />
      <View style={[styles.frame, { left, width: right - left }]} />
    </View>
  );
}

export default memo(KeyboardOverview);

const createStyles = (colors) =>
  StyleSheet.create({
    overview: {
      height: HEIGHT,
      overflow: 'hidden',
      borderRadius: 4,
      backgroundColor: colors.keyGap,
    },
    white: { position: 'absolute', height: HEIGHT, backgroundColor: colors.whiteKeyGradient[0] },
    black: {
      position: 'absolute',
      zIndex: 1,
      height: HEIGHT * BLACK_KEY_HEIGHT_RATIO,
      backgroundColor: colors.keyGap,
    },
    shade: {
      position: 'absolute',
      zIndex: 2,
      height: HEIGHT,
      opacity: 0.65,
      backgroundColor: colors.background,
    },
    frame: {
      position: 'absolute',
      zIndex: 2,
      height: HEIGHT,
      borderWidth: 2,
      borderRadius: 4,
      borderColor: colors.accentFill,
    },
  });
