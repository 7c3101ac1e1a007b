import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import { assignSystems } from '../../domain/notation/layout/assignSystems';
import { engraveToFit } from '../../domain/notation/layout/engraveToFit';
import { getFrameHeight } from '../../domain/notation/layout/estimateVerticalFrame';
import PracticeSystem from './PracticeSystem';
import { prefetchBars, prefetchPaths } from './prefetchSteps';
import { useBackgroundSteps } from './useBackgroundSteps';
import { useDerivedFromPrevious } from './useDerivedFromPrevious';

const MAX_SCALE = 1.4;
// Every system is at least this many drawing units wide, which is about three bars.
const MIN_WIDTH_UNITS = 590;
const MAX_CACHED_SYSTEM_COUNT = 6;

/** Returns `assign` (see `assignSystems`) and `engrave(spec)` (see `engraveToFit`), which caches. */
function createSystemLayout(notation, { width, height, verticalFrame, getLabel }) {
  const maxScale = Math.min(
    MAX_SCALE,
    width / MIN_WIDTH_UNITS,
    height / getFrameHeight(verticalFrame)
  );
  const options = { width, height, maxScale, getLabel, numbersEveryBar: true };
  const systemsByKey = new Map();

  function engrave(spec) {
    const key = String(spec.bars);
    const system = systemsByKey.get(key) ?? engraveToFit(notation, spec, options);
    systemsByKey.delete(key);
    systemsByKey.set(key, system);
    if (systemsByKey.size > MAX_CACHED_SYSTEM_COUNT) {
      systemsByKey.delete(systemsByKey.keys().next().value);
    }
    return system;
  }

  const assign = (previousSpecs, currentBar, upcomingBars) =>
    assignSystems(notation, previousSpecs, { currentBar, upcomingBars, width: width / maxScale });

  return { assign, engrave };
}

function* prefetchNextSystem(notation, layout, specs, upcomingBars) {
  if (upcomingBars.length === 0) return;
  const drawnBars = specs.flatMap((spec) => spec?.bars ?? []);
  yield* prefetchBars(notation, upcomingBars, drawnBars);
  const nextSpecs = layout.assign(specs, upcomingBars[0], upcomingBars.slice(1));
  for (const spec of nextSpecs.filter((nextSpec) => nextSpec && !specs.includes(nextSpec))) {
    yield;
    yield* prefetchPaths(layout.engrave(spec).line);
  }
}

/** Two systems that alternate: the one being played stays, and the other shows what comes next. */
export default function TwoSystemScore({
  notation,
  verticalFrame,
  size,
  upcomingBars,
  getLabel,
  ...systemProps
}) {
  const { currentBar } = systemProps;
  const width = size.width - 2 * spacing.md;
  const height = size.height / 2 - spacing.sm;
  const layout = useMemo(
    () => createSystemLayout(notation, { width, height, verticalFrame, getLabel }),
    [notation, width, height, verticalFrame, getLabel]
  );
  const specs = useDerivedFromPrevious(layout, `${currentBar} ${upcomingBars}`, (previous = []) =>
    layout.assign(previous, currentBar, upcomingBars)
  );
  useBackgroundSteps(
    useCallback(
      () => prefetchNextSystem(notation, layout, specs, upcomingBars),
      [notation, layout, specs, upcomingBars]
    )
  );

  return (
    <View style={styles.page}>
      {specs.map((spec, index) => (
        <View key={index} style={styles.slot}>
          {spec && (
            <PracticeSystem
              key={spec.bars[0]}
              barTable={notation.barTable}
              {...layout.engrave(spec)}
              {...systemProps}
            />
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
