import { memo, useMemo, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { sizes } from '../../constants/tokens';
import { useThemedStyles } from '../../contexts/PaletteContext';
import { engraveToFit } from '../../domain/notation/layout/engraveToFit';
import { findNoteAt, listHeads } from '../../domain/notation/layout/findNote';
import { formatBarRange } from '../../utils/formatBars';
import LowConfidenceBars from './LowConfidenceBars';
import ScoreLine from './ScoreLine';

const RING_SIZE = 24;
const LAST_SYSTEM_MAX_STRETCH = 2;

function describeBars(notation, { bars }) {
  const text = formatBarRange(notation, [bars[0], bars[bars.length - 1]]).replace('–', ' to ');
  return text[0].toUpperCase() + text.slice(1);
}

/** One system of the whole score. With `onSelect`, a tap selects the nearest note. */
export default memo(function ScoreSystem({
  notation,
  spec,
  width,
  maxScale,
  lowConfidenceBars,
  selectedNote,
  onSelect,
}) {
  const styles = useThemedStyles(createStyles);
  const touchPoint = useRef(null);
  const { line, scale } = useMemo(() => {
    const maxStretch = spec.nextBar ? Infinity : LAST_SYSTEM_MAX_STRETCH;
    return engraveToFit(notation, spec, { width, maxScale, maxStretch });
  }, [notation, spec, width, maxScale]);
  const heads = useMemo(() => listHeads(line), [line]);

  function handlePressIn({ nativeEvent: { locationX, locationY } }) {
    const hasLocation = Number.isFinite(locationX);
    touchPoint.current = hasLocation ? { x: locationX / scale, y: locationY / scale } : null;
  }

  // A screen reader or keyboard presses with no location, and starts from the first note.
  function handlePress() {
    const point = touchPoint.current;
    touchPoint.current = null;
    onSelect(
      point ? findNoteAt(heads, point, sizes.touchTarget / 2 / scale) : (heads[0]?.noteId ?? null)
    );
  }

  return (
    <Pressable
      role={onSelect ? 'button' : 'img'}
      aria-label={describeBars(notation, spec)}
      onPressIn={onSelect && handlePressIn}
      onPress={onSelect && handlePress}
    >
      <LowConfidenceBars line={line} scale={scale} lowConfidenceBars={lowConfidenceBars} />
      {heads
        .filter(({ noteId }) => noteId === selectedNote?.id)
        .map(({ x, y }) => (
          <View
            key={x}
            testID="selected-note"
            style={[styles.ring, styles[selectedNote.hand], { left: x * scale, top: y * scale }]}
          />
        ))}
      <ScoreLine line={line} scale={scale} />
    </Pressable>
  );
});

const createStyles = (colors) =>
  StyleSheet.create({
    ring: {
      position: 'absolute',
      width: RING_SIZE,
      height: RING_SIZE,
      margin: -RING_SIZE / 2,
      borderRadius: RING_SIZE / 2,
      borderWidth: 2,
      backgroundColor: colors.scoreHighlight,
      pointerEvents: 'none',
    },
    L: { borderColor: colors.scoreLeftHand },
    R: { borderColor: colors.scoreRightHand },
  });
