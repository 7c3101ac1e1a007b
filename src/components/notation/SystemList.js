import { useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '../../constants/tokens';
import { fitSystems } from '../../domain/notation/layout/breakSystems';
import ScoreSystem from './ScoreSystem';
import { useDerivedFromPrevious } from './useDerivedFromPrevious';
import { useNotation } from './useNotation';

const PADDING = 10;
const SYSTEMS_PER_BATCH = 5;
// A phone shows this many drawing units across, about three bars; a wider screen stops at MAX_SCALE.
const MIN_WIDTH_UNITS = 480;
const MAX_SCALE = 1.2;

/**
 * The whole score, broken into systems as it is scrolled. The breaks persist across a correction, so the
 * note being corrected stays where it is.
 */
export default function SystemList({ song, arrangement, size, selectedNote, onSelect }) {
  const listRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const notation = useNotation(song, arrangement);
  const [systemCount, setSystemCount] = useState(SYSTEMS_PER_BATCH);
  const width = size.width - 2 * PADDING;
  const maxScale = Math.min(MAX_SCALE, width / MIN_WIDTH_UNITS);
  const { barCount } = notation;
  const layout = useMemo(() => ({ width, barCount }), [width, barCount]);
  const specs = useDerivedFromPrevious(layout, String(systemCount), (previous = []) => {
    const firstBar = previous.length > 0 ? previous[previous.length - 1].nextBar : 1;
    return [
      ...previous,
      ...fitSystems(notation, firstBar, width / maxScale, systemCount - previous.length),
    ];
  });
  const selectedIndex = specs.findIndex((spec) => spec.bars.includes(selectedNote?.bar));

  useEffect(() => {
    if (selectedIndex < 0) return;
    listRef.current.scrollToIndex({
      index: selectedIndex,
      viewPosition: 0.5,
      animated: !isMotionReduced,
    });
  }, [selectedIndex, size.height, isMotionReduced]);

  function handleScrollFailure({ index, averageItemLength }) {
    listRef.current.scrollToOffset({ offset: index * averageItemLength });
  }

  return (
    <FlatList
      ref={listRef}
      testID="system-list"
      data={specs}
      keyExtractor={(spec) => String(spec.bars[0])}
      renderItem={({ item, index }) => (
        <ScoreSystem
          notation={notation}
          spec={item}
          width={width}
          maxScale={maxScale}
          lowConfidenceBars={song.lowConfidenceBars}
          selectedNote={index === selectedIndex ? selectedNote : null}
          onSelect={onSelect}
        />
      )}
      initialNumToRender={2}
      maxToRenderPerBatch={2}
      windowSize={5}
      onEndReachedThreshold={2}
      onEndReached={() => setSystemCount(specs.length + SYSTEMS_PER_BATCH)}
      onScrollToIndexFailed={handleScrollFailure}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: PADDING, paddingVertical: spacing.md },
});
