import { LinearGradient } from 'expo-linear-gradient';
import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import { useTheme } from '../../contexts/PaletteContext';
import { createStrip, FADE_WIDTH } from '../../domain/notation/layout/createStrip';
import { getFrameHeight } from '../../domain/notation/layout/estimateVerticalFrame';
import { createCursorTrack } from './cursorGeometry';
import PracticeBars from './PracticeBars';
import { prefetchBars, prefetchPaths } from './prefetchSteps';
import ScoreCursor from './ScoreCursor';
import ScoreLine from './ScoreLine';
import StripTile from './StripTile';
import { useBackgroundSteps } from './useBackgroundSteps';
import { useDerivedFromPrevious } from './useDerivedFromPrevious';
import { useStripScroll } from './useStripScroll';

const MAX_SCALE = 1.15;
// A narrow screen still shows this many drawing units: the clefs and about two bars.
const MIN_WIDTH_UNITS = 520;

function listTileBars(tiles) {
  return tiles.map(
    ({
      left,
      line: {
        bars: [bar],
      },
    }) => ({
      ...bar,
      right: left + bar.right,
      columnXs: bar.columnXs.map((x) => left + x),
    })
  );
}

/** Equal for bars whose clefs, key and meter are the same, which therefore share a header. */
function getSignatureKey({ staves, keyFifths, timeSig }) {
  return `${staves.map((staff) => staff.startClef)} ${keyFifths} ${timeSig}`;
}

function* prefetchNextView(notation, strip, view, { upcomingBars, loop }) {
  if (upcomingBars.length === 0) return;
  const drawnBars = view.tiles.map((tile) => tile.bar);
  yield* prefetchBars(notation, upcomingBars, drawnBars);
  const [currentBar, ...laterBars] = upcomingBars;
  const { tiles } = strip.getView(view, { currentBar, upcomingBars: laterBars, loop });
  for (const { bar, line } of tiles) if (!drawnBars.includes(bar)) yield* prefetchPaths(line);
}

/** One endless system that slides past fixed clefs, with repeats and long loops unrolled. */
export default function ScrollingScore({
  notation,
  verticalFrame,
  size,
  scoreBeat,
  currentBar,
  upcomingBars,
  loop,
  getLabel,
  getNoteStyle,
  dimmedHand,
  onBarPress,
}) {
  const { colors } = useTheme();
  const width = size.width - spacing.sm;
  const heightScale = (size.height - spacing.xs) / getFrameHeight(verticalFrame);
  const scale = Math.max(0.2, Math.min(MAX_SCALE, width / MIN_WIDTH_UNITS, heightScale));
  const strip = useMemo(
    () => createStrip(notation, { width: width / scale, verticalFrame, getLabel }),
    [notation, width, scale, verticalFrame, getLabel]
  );
  const view = useDerivedFromPrevious(
    strip,
    `${currentBar} ${upcomingBars} ${loop}`,
    (previousView) => strip.getView(previousView, { currentBar, upcomingBars, loop })
  );
  const headerBar = view.isStill ? loop[0] : currentBar;
  const header = useDerivedFromPrevious(strip, getSignatureKey(notation.getBar(headerBar)), () =>
    strip.getHeader(headerBar)
  );
  const track = useMemo(() => createCursorTrack(listTileBars(view.tiles)), [view]);
  const scrollX = useStripScroll({ scoreBeat, view, track, viewWidth: strip.viewWidth, loop });
  useBackgroundSteps(
    useCallback(
      () => prefetchNextView(notation, strip, view, { upcomingBars, loop }),
      [notation, strip, view, upcomingBars, loop]
    )
  );

  return (
    <View testID="scrolling-score" style={styles.row}>
      <View style={[styles.viewport, { marginLeft: strip.headerWidth * scale }]}>
        {view.tiles.map(({ bar, left, line }, index) => (
          <StripTile key={`${bar} ${Math.round(left)}`} left={left} scale={scale} scrollX={scrollX}>
            <PracticeBars
              line={line}
              scale={scale}
              barTable={notation.barTable}
              loop={loop}
              onBarPress={onBarPress}
            />
            <ScoreLine
              line={line}
              scale={scale}
              dimmedHand={dimmedHand}
              getNoteStyle={index <= view.currentIndex ? getNoteStyle : undefined}
            />
          </StripTile>
        ))}
        <ScoreCursor
          scoreBeat={scoreBeat}
          track={track}
          currentIndex={view.currentIndex}
          scale={scale}
          scrollX={scrollX}
        />
        <LinearGradient
          colors={[colors.scoreBackground, `${colors.scoreBackground}00`]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={[styles.overlay, { width: FADE_WIDTH * scale }]}
        />
      </View>
      <View style={styles.overlay}>
        <ScoreLine line={header} scale={scale} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', inset: 0, left: spacing.sm, flexDirection: 'row' },
  overlay: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  viewport: { flex: 1, overflow: 'hidden' },
});
