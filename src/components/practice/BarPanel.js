import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { isBarInLoop } from '../../domain/practice/practiceOptions';
import { useLayout } from '../../hooks/useLayout';
import { useStore } from '../../hooks/useStore';
import { formatBarRange } from '../../utils/formatBars';
import AppText from '../AppText';
import Chip from '../Chip';
import SegmentedControl from '../SegmentedControl';
import BarButton, { BAR_BUTTON_STRIDE } from './BarButton';
import StagePanel from './StagePanel';

const MODE_OPTIONS = [
  { value: 'seek', title: 'Go to', label: 'Go to a bar' },
  { value: 'loop', title: 'Loop', label: 'Choose a loop' },
];
const EARLIER_BAR_COUNT = 3;

const getItemLayout = (_, index) => ({
  index,
  length: BAR_BUTTON_STRIDE,
  offset: index * BAR_BUTTON_STRIDE,
});

function getInstruction({ song, mode, loop, isAwaitingLastBar }) {
  if (mode === 'seek') return 'Tap a bar to go there.';
  if (isAwaitingLastBar) return 'Now tap the last bar of the loop.';
  return loop ? `Looping ${formatBarRange(song, loop)}.` : 'Tap the first bar of the loop.';
}

/** The bar strip, expanded into numbered bars for seeking and for setting A and B. */
export default function BarPanel({ session, song, mode, barPicker, onModeChange, onClose }) {
  const { width } = useLayout();
  const currentBar = useStore(session.store, (state) => state.playedBar.bar);
  const loop = useStore(session.store, (state) => state.options.loop);
  const perBarAccuracy = useStore(session.store, (state) => state.perBarAccuracy);
  const { isAwaitingLastBar, handleBarPress, handleLoopClear } = barPicker;
  const visibleCount = Math.floor(width / BAR_BUTTON_STRIDE);
  const [initialIndex] = useState(() =>
    Math.max(
      0,
      Math.min(currentBar - 1 - EARLIER_BAR_COUNT, song.barTable.length - visibleCount + 3)
    )
  );

  function renderBar({ index }) {
    const bar = index + 1;
    const isLast = bar === loop?.[1] && !isAwaitingLastBar;
    return (
      <BarButton
        song={song}
        bar={bar}
        marker={(bar === loop?.[0] ? 'A' : '') + (isLast ? 'B' : '')}
        accuracy={perBarAccuracy[index]}
        isCurrent={bar === currentBar}
        isInLoop={isBarInLoop(loop, bar)}
        onPress={() => handleBarPress(bar)}
      />
    );
  }

  return (
    <StagePanel
      closeLabel="Close bars"
      onClose={onClose}
      header={
        <>
          <SegmentedControl
            label="What a tap on a bar does"
            options={MODE_OPTIONS}
            value={mode}
            onChange={onModeChange}
            isFitted
          />
          <AppText variant="secondary" color="text" aria-live="polite" style={styles.instruction}>
            {getInstruction({ song, mode, loop, isAwaitingLastBar })}
          </AppText>
          {loop && <Chip title="Clear loop" onPress={handleLoopClear} />}
        </>
      }
    >
      <FlatList
        horizontal
        data={song.barTable}
        renderItem={renderBar}
        getItemLayout={getItemLayout}
        initialScrollIndex={initialIndex}
        initialNumToRender={visibleCount + 1}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
      />
    </StagePanel>
  );
}

const styles = StyleSheet.create({
  instruction: { flex: 1, minWidth: 100 },
});
