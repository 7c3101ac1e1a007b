import { StyleSheet, View } from 'react-native';
import { GRADE_COLORS } from '../../constants/grades';
import { useTheme } from '../../contexts/PaletteContext';
import { gradeAccuracy } from '../../domain/practice/coach';
import { formatBarLabel, formatBarRange } from '../../utils/formatBars';
import AppText from '../AppText';
import Touchable from '../Touchable';

const COLUMN_GAP = 4;
const MAX_COLUMN_WIDTH = 56;
const MIN_HEIGHT_RATIO = 0.16;

const formatAccuracy = (accuracy) =>
  gradeAccuracy(accuracy) ? `${Math.round(accuracy)}%` : 'not played';

/** The columns of the bars of `loop`, as one touch target. `accuracies` has a value for each bar. */
export default function BarChartCell({
  song,
  loop,
  accuracies,
  width,
  columnWidth,
  height,
  onPress,
}) {
  const { colors } = useTheme();

  function renderColumn(accuracy, index) {
    const column = {
      width: Math.min(MAX_COLUMN_WIDTH, columnWidth - COLUMN_GAP),
      height: height * Math.max(MIN_HEIGHT_RATIO, (accuracy ?? 0) / 100),
      backgroundColor: colors[GRADE_COLORS[gradeAccuracy(accuracy)] ?? 'track'],
    };
    return (
      <View key={index} style={styles.bar}>
        <View style={[styles.track, { height }]}>
          <View style={[styles.column, column]} />
        </View>
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1}>
          {formatBarLabel(song, loop[0] + index)}
        </AppText>
      </View>
    );
  }

  return (
    <Touchable
      label={`Loop ${formatBarRange(song, loop)}, ${accuracies.map(formatAccuracy).join(' and ')}`}
      onPress={onPress}
      style={[styles.cell, { width }]}
    >
      {accuracies.map(renderColumn)}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flexDirection: 'row' },
  bar: { flex: 1, alignItems: 'center', gap: 4 },
  track: { justifyContent: 'flex-end' },
  column: { borderRadius: 5 },
});
