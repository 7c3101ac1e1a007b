import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../contexts/PaletteContext';
import { getLayerPaths, listNotePaths } from './layerPaths';

// Margin in drawing units for paths outside the line's box, such as a tie into the next tile.
const BLEED = { left: 16, right: 72, vertical: 24 };
const DIMMED_OPACITY = 0.32;

const FilledPath = memo(function FilledPath({ pathData, color }) {
  return <Path d={pathData} fill={color} />;
});

/** The paths that never change colour: everything but note heads and their text. */
const StaticPaths = memo(function StaticPaths({ layer, color }) {
  const { strokes, fills } = getLayerPaths(layer);
  return (
    <>
      {strokes.map(({ thickness, pathData }) => (
        <Path key={thickness} d={pathData} fill="none" stroke={color} strokeWidth={thickness} />
      ))}
      {fills.map((pathData, index) => (
        <Path key={index} d={pathData} fill={color} />
      ))}
    </>
  );
});

/**
 * Draws an engraved line at `scale` dp per unit. `getNoteStyle(noteIds, hand)` may return
 * `{color, isCrossed}`, where `color` names a colour token.
 */
export default memo(function ScoreLine({ line, scale, getNoteStyle, dimmedHand }) {
  const { colors } = useTheme();
  const width = line.width + BLEED.left + BLEED.right;
  const height = line.height + 2 * BLEED.vertical;
  const bleedStyle = { left: -BLEED.left * scale, top: -BLEED.vertical * scale };

  return (
    <View style={[styles.line, { width: line.width * scale, height: line.height * scale }]}>
      <Svg
        width={width * scale}
        height={height * scale}
        viewBox={`${-BLEED.left} ${-BLEED.vertical} ${width} ${height}`}
        style={[styles.svg, bleedStyle]}
      >
        {line.layers.map((layer) => (
          <G
            key={layer.hand ?? 'frame'}
            transform={`translate(0 ${layer.y})`}
            opacity={layer.hand && layer.hand === dimmedHand ? DIMMED_OPACITY : 1}
          >
            <StaticPaths layer={layer} color={colors.scoreInk} />
            {listNotePaths(layer, getNoteStyle).map(([colorName, pathData]) => (
              <FilledPath key={colorName} pathData={pathData} color={colors[colorName]} />
            ))}
          </G>
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  line: { pointerEvents: 'none' },
  svg: { position: 'absolute' },
});
