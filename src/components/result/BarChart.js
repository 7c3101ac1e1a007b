import { FlatList, View } from 'react-native';
import { sizes } from '../../constants/tokens';
import { listLoopRanges } from '../../domain/practice/barHistory';
import { findWeakestBars } from '../../domain/practice/coach';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { isPickup } from '../../utils/formatBars';
import BarChartCell from './BarChartCell';

/** Cells fill `width`. If they overflow it, the last visible one is cut, to show that the chart scrolls. */
function getCellWidth(width, cellCount) {
  const visibleCount = Math.floor(width / sizes.touchTarget - 0.25) + 0.25;
  return width / (cellCount * sizes.touchTarget <= width ? cellCount : visibleCount);
}

/**
 * One column for each bar of `range`, whose height and colour show its accuracy. Columns that are too
 * narrow to tap share a touch target in pairs. `onLoopPress` receives the tapped `[firstBar, lastBar]`.
 */
export default function BarChart({ song, perBarAccuracy, range, height, onLoopPress }) {
  const [{ width }, handleLayout] = useMeasuredSize({ width: 320 });
  const isPaired = (range[1] - range[0] + 1) * sizes.touchTarget > width;
  const loops = listLoopRanges(range, { isPaired, startsWithPickup: isPickup(song, range[0]) });
  const cellWidth = getCellWidth(width, loops.length);
  const visibleCount = Math.round(width / cellWidth);
  const [weakestBar] = findWeakestBars(perBarAccuracy) ?? range;
  const centredIndex = loops.findIndex((loop) => weakestBar <= loop[1]) - (visibleCount >> 1);

  return (
    <View onLayout={handleLayout}>
      <FlatList
        // `initialScrollIndex` applies only on mounting, and depends on the measured width.
        key={cellWidth}
        horizontal
        data={loops}
        keyExtractor={String}
        renderItem={({ item: loop }) => (
          <BarChartCell
            song={song}
            loop={loop}
            accuracies={perBarAccuracy.slice(loop[0] - 1, loop[1])}
            width={cellWidth}
            columnWidth={isPaired ? cellWidth / 2 : cellWidth}
            height={height}
            onPress={() => onLoopPress(loop)}
          />
        )}
        getItemLayout={(_, index) => ({ index, length: cellWidth, offset: index * cellWidth })}
        initialScrollIndex={Math.max(0, Math.min(centredIndex, loops.length - visibleCount))}
        initialNumToRender={visibleCount + 1}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
      />
    </View>
  );
}
