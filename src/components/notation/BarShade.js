import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../contexts/PaletteContext';
import AppText from '../AppText';

/** Tints one bar of a line, with an optional flag in each top corner. */
export default function BarShade({ bar, scale, startFlag, endFlag, ...viewProps }) {
  const styles = useThemedStyles(createStyles);
  const bounds = { left: bar.left * scale, width: (bar.right - bar.left) * scale };

  function renderFlag(text, style) {
    return (
      <View style={[styles.flag, style]}>
        <AppText variant="caption" color="onAccent" maxFontSizeMultiplier={1}>
          {text}
        </AppText>
      </View>
    );
  }

  return (
    <View style={[styles.shade, bounds]} {...viewProps}>
      {startFlag && renderFlag(startFlag, styles.startFlag)}
      {endFlag && renderFlag(endFlag, styles.endFlag)}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    shade: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      backgroundColor: colors.scoreHighlight,
      pointerEvents: 'none',
    },
    flag: {
      position: 'absolute',
      top: 0,
      width: 20,
      height: 17,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.accentFill,
    },
    startFlag: { left: 0, borderBottomRightRadius: 6 },
    endFlag: { right: 0, borderBottomLeftRadius: 6 },
  });
