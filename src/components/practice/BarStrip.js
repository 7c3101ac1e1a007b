import { StyleSheet, View } from 'react-native';
import { GRADE_COLORS } from '../../constants/grades';
import { radii, sizes } from '../../constants/tokens';
import { useTheme } from '../../contexts/PaletteContext';
import { groupBars } from '../../domain/practice/barHistory';
import { gradeAccuracy } from '../../domain/practice/coach';
import { useStore } from '../../hooks/useStore';
import Touchable from '../Touchable';

/** The height that the strip occupies. Its touch target continues over the view below. */
export const BAR_STRIP_HEIGHT = 18;

const MAX_SEGMENT_COUNT = 48;

function getSegmentColor({ firstBar, lastBar, accuracy }, currentBar, loop) {
  if (currentBar >= firstBar && currentBar <= lastBar) return 'text';
  if (loop && firstBar <= loop[1] && lastBar >= loop[0]) return 'accentFill';
  return GRADE_COLORS[gradeAccuracy(accuracy)] ?? 'track';
}

/** The whole piece as a thin strip: played bars by accuracy, the loop, and the current bar. */
export default function BarStrip({ session, onPress }) {
  const { colors } = useTheme();
  const currentBar = useStore(session.store, (state) => state.playedBar.bar);
  const loop = useStore(session.store, (state) => state.options.loop);
  const perBarAccuracy = useStore(session.store, (state) => state.perBarAccuracy);

  return (
    <Touchable label="Show bars" onPress={onPress} style={styles.strip}>
      {groupBars(perBarAccuracy, MAX_SEGMENT_COUNT).map((group) => {
        const backgroundColor = colors[getSegmentColor(group, currentBar, loop)];
        return <View key={group.firstBar} style={[styles.segment, { backgroundColor }]} />;
      })}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    height: sizes.touchTarget,
    marginBottom: BAR_STRIP_HEIGHT - sizes.touchTarget,
    zIndex: 1,
    flexDirection: 'row',
    gap: 2,
    paddingTop: 6,
  },
  segment: { flex: 1, height: 5, borderRadius: radii.pill },
});
