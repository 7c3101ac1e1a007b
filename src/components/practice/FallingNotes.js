import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useServices } from '../../contexts/ServicesContext';
import { getVisibleDuration, listVisibleNotes } from '../../domain/practice/fallingNotes';
import { getKey } from '../../domain/practice/keyboardLayout';
import { useScrollStyle } from '../../hooks/useScrollStyle';
import { useStore } from '../../hooks/useStore';
import BarLines from './BarLines';
import FallingNote from './FallingNote';
import OctaveGuides from './OctaveGuides';

/** The New layout. Notes keep their place in one layer, which the UI thread moves by `position`. */
export default function FallingNotes({
  session,
  song,
  arrangement,
  position,
  layout,
  scrollOffset,
  height,
}) {
  const { settings } = useServices();
  const noteNames = useStore(settings.store, (state) => state.noteNames);
  const notes = useStore(session.store, (state) => state.notes);
  const bars = useStore(session.store, (state) => state.bars);
  const scrollMs = useStore(session.store, (state) => state.scrollMs);
  const dueNotes = useStore(session.store, (state) => state.dueNotes);
  const isListening = useStore(session.store, (state) => state.isListening);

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
        <BarLines song={song} bars={bars} pixelsPerMs={pixelsPerMs} />
      </Animated.View>
      <Animated.View style={[styles.columns, { width: layout.width }, scrollStyle]}>
        <OctaveGuides layout={layout} />
        <Animated.View style={[styles.layer, fallStyle]}>
          {listVisibleNotes(notes, scrollMs, visibleMs).map((note) => {
            const pianoKey = getKey(layout, note.pitch);
            return (
              pianoKey && (
                <FallingNote
                  key={note.key}
                  note={note}
                  pianoKey={pianoKey}
                  pixelsPerMs={pixelsPerMs}
                  isDue={dueNotes.includes(note)}
                  isListening={isListening}
                  noteNames={noteNames}
                />
              )
            );
          })}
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
