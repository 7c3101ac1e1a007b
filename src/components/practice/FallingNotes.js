import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getVisibleDuration } from '../../domain/practice/fallingNotes';
import { useScrollStyle } from '../../hooks/useScrollStyle';
import BarLines from './BarLines';
import NoteLayer from './NoteLayer';
import OctaveGuides from './OctaveGuides';

/** The New layout. Notes have fixed offsets in one layer, which the UI thread moves by `position`. */
export default function FallingNotes({
  session,
  song,
  arrangement,
  position,
  layout,
  scrollOffset,
  height,
}) {
  const visibleMs = useMemo(
    () => getVisibleDuration(song, arrangement.notes, height),
    [arrangement, height, song]
  );
  const pixelsPerMs = height / visibleMs;
  const scrollStyle = useScrollStyle(scrollOffset);
  const fallStyle = useAnimatedStyle(
    () => ({ transform: [{ translateY: position.get() * pixelsPerMs }] }),
    [pixelsPerMs]
  );

  return (
    <View testID="falling-notes" accessible aria-label="Falling notes" style={styles.viewport}>
      <Animated.View style={[styles.layer, fallStyle]}>
        <BarLines session={session} song={song} pixelsPerMs={pixelsPerMs} />
      </Animated.View>
      <Animated.View style={[styles.columns, { width: layout.width }, scrollStyle]}>
        <OctaveGuides layout={layout} />
        <Animated.View style={[styles.layer, fallStyle]}>
          <NoteLayer
            session={session}
            layout={layout}
            visibleMs={visibleMs}
            pixelsPerMs={pixelsPerMs}
          />
        </Animated.View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  columns: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  layer: { position: 'absolute', top: '100%', left: 0, right: 0, height: 1 },
});
