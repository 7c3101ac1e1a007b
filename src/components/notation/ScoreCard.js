import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../constants/tokens';
import { useThemedStyles } from '../../contexts/PaletteContext';

/** The card that a score is drawn on. `children` is a function of the measured `{width, height}`. */
export default function ScoreCard({ style, children, ...viewProps }) {
  const styles = useThemedStyles(createStyles);
  const [size, setSize] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    // A covered screen can report no width; the score then keeps its last layout.
    if (layout.width > 0)
      setSize({ width: Math.floor(layout.width), height: Math.floor(layout.height) });
  }

  return (
    <View style={[styles.card, style]} onLayout={handleLayout} {...viewProps}>
      {size && children(size)}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: {
      overflow: 'hidden',
      borderRadius: radii.card,
      backgroundColor: colors.scoreBackground,
      boxShadow: `0 0 0 1px ${colors.border}`,
    },
  });
