import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

/** Holds one bar of the scrolling score, `left` drawing units along the strip. */
export default function StripTile({ left, scale, scrollX, children }) {
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: (left - scrollX.value) * scale }],
  }));
  return <Animated.View style={[styles.tile, position]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', top: 0, bottom: 0, left: 0, justifyContent: 'center' },
});
