import { FlatList, StyleSheet, View } from 'react-native';
import { GRADE_COLORS } from '../../constants/grades';
import { useTheme } from '../../contexts/PaletteContext';
import { findWeakestBars, gradeAccuracy } from '../../domain/practice/coach';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { getBarNumber } from '../../utils/formatBars';
import AppText from '../AppText';
import Touchable from '../Touchable';

const MIN_COLUMN_WIDTH = 24;
const MAX_COLUMN_WIDTH = 160;
const MIN_HEIGHT_RATIO = 0.16;

/** One column for each bar of `range`, whose height and colour show its accuracy. A long piece scrolls. */
export default function BarChart({ song, perBarAccuracy, range, height, onBarPress }) {
  const { colors } = useTheme();
  const [{ width }, handleLayout] = useMeasuredSize({ width: 320 });
  const bars = Array.from({ length: range[1] - range[0] + 1 }, (_, index) => range[0] + index);
  const columnWidth = Math.min(MAX_COLUMN_WIDTH, Math.max(MIN_COLUMN_WIDTH, width / bars.length));
  const visibleCount = Math.round(width / columnWidth);
  const weakestIndex = (findWeakestBars(perBarAccuracy)?.[0] ?? range[0]) - range[0];
  const centredIndex = weakestIndex - Math.floor(visibleCount / 2);

  function renderColumn({ item: bar }) {
    const accuracy = perBarAccuracy[bar - 1];
    const grade = gradeAccuracy(accuracy);
    const number = getBarNumber(song, bar);
    const column = {
      height: height * Math.max(MIN_HEIGHT_RATIO, (accuracy ?? 0) / 100),
      backgroundColor: colors[GRADE_COLORS[grade] ?? 'track'],
    };
    return (
      <Touchable
        label={`Loop bar ${number}, ${grade ? `${Math.round(accuracy)}%` : 'not played'}`}
        onPress={() => onBarPress(bar)}
        style={{ width: columnWidth }}
      >
        <View style={[styles.track, { height }]}>
          <View style={[styles.column, column]} />
        </View>
        <AppText variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1}>
          {number}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View onLayout={handleLayout}>
      <FlatList
        horizontal
        data={bars}
        keyExtractor={String}
        renderItem={renderColumn}
        getItemLayout={(_, index) => ({ index, length: columnWidth, offset: index * columnWidth })}
        initialScrollIndex={Math.max(0, Math.min(centredIndex, bars.length - visibleCount))}
        initialNumToRender={visibleCount + 1}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { justifyContent: 'flex-end', marginBottom: 4, paddingHorizontal: 2 },
  column: { borderRadius: 5 },
});
