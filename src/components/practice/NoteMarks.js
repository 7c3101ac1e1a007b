import { StyleSheet, View } from 'react-native';
import { getKey } from '../../domain/practice/keyboardLayout';
import { useStore } from '../../hooks/useStore';
import NoteMark, { MARK_WIDTH } from './NoteMark';

const EDGE_MARGIN = 40;

/** The latest results, above their keys. Only the newest error is named, so that words never overlap. */
export default function NoteMarks({ session, layout, scrollOffset }) {
  const marks = useStore(session.store, (state) => state.marks);
  const newestError = marks.filter((mark) => mark.result !== 'hit').pop();

  function getCentre(mark) {
    const key = getKey(layout, Math.min(layout.highPitch, Math.max(layout.lowPitch, mark.pitch)));
    const margin = mark === newestError ? EDGE_MARGIN : 0;
    const centre = key.x + key.width / 2 - scrollOffset;
    return Math.min(layout.viewportWidth - margin, Math.max(margin, centre));
  }

  return (
    <View style={styles.overlay}>
      {marks.map((mark) => (
        <NoteMark
          key={mark.slotIndex}
          mark={mark}
          left={getCentre(mark) - MARK_WIDTH / 2}
          hasTitle={mark === newestError}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
