import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import { assignSystems } from '../../domain/notation/layout/assignSystems';
import { getFrameHeight } from '../../domain/notation/layout/estimateVerticalFrame';
import PracticeSystem from './PracticeSystem';
import { useDerivedFromPrevious } from './useDerivedFromPrevious';

const MAX_SCALE = 1.4;
// Every system has room for at least this many drawing units, which is about three bars.
const MIN_WIDTH_UNITS = 590;

/** Two systems that take turns: the one being played stays, and the other shows what comes next. */
export default function TwoSystemScore({
  verticalFrame,
  size,
  upcomingBars,
  getLabel,
  ...systemProps
}) {
  const { notation, currentBar } = systemProps;
  const width = size.width - 2 * spacing.md;
  const height = size.height / 2 - spacing.sm;
  const layout = useMemo(() => {
    const maxScale = Math.min(
      MAX_SCALE,
      width / MIN_WIDTH_UNITS,
      height / getFrameHeight(verticalFrame)
    );
    return { width, height, maxScale, getLabel, numbersEveryBar: true };
  }, [width, height, verticalFrame, getLabel]);
  const specs = useDerivedFromPrevious(layout, `${currentBar} ${upcomingBars}`, (previous = []) =>
    assignSystems(notation, previous, { currentBar, upcomingBars, width: width / layout.maxScale })
  );

  return (
    <View style={styles.page}>
      {specs.map((spec, index) => (
        <View key={index} style={styles.slot}>
          {spec && (
            <PracticeSystem key={spec.bars[0]} spec={spec} layout={layout} {...systemProps} />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', inset: 0, gap: spacing.xs, paddingHorizontal: spacing.md },
  slot: { flex: 1, justifyContent: 'center' },
});
