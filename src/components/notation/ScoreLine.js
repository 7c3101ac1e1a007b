import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../contexts/PaletteContext';
import { getGlyph, GLYPHS } from '../../domain/notation/engraving/glyphs';
import { formatGlyphs, formatLines } from '../../domain/notation/output/pathData';

// Room in drawing units for ink outside the line's box, such as a tie into the next tile.
const BLEED = { left: 16, right: 72, vertical: 24 };
const DIMMED_OPACITY = 0.32;

const FilledPath = memo(function FilledPath({ pathData, color }) {
  return pathData ? <Path d={pathData} fill={color} /> : null;
});

/** The ink that never changes colour: everything but note heads and their text. */
const FixedInk = memo(function FixedInk({ layer, color }) {
  return (
    <>
      {formatLines(layer.lines).map(({ thickness, pathData }) => (
        <Path key={thickness} d={pathData} fill="none" stroke={color} strokeWidth={thickness} />
      ))}
      <FilledPath pathData={layer.shapes.join('')} color={color} />
      <FilledPath
        pathData={formatGlyphs(layer.glyphs.filter((item) => !item.noteIds))}
        color={color}
      />
    </>
  );
});

function groupNoteGlyphs({ glyphs, hand }, getNoteStyle) {
  const glyphsByColor = new Map();
  for (const item of glyphs) {
    if (!item.noteIds) continue;
    const { color = 'scoreInk', isCrossed } = getNoteStyle?.(item.noteIds, hand) ?? {};
    if (!glyphsByColor.has(color)) glyphsByColor.set(color, []);
    const glyph = isCrossed && item.role === 'head' ? getGlyph(GLYPHS.crossHead) : item.glyph;
    glyphsByColor.get(color).push({ glyph, x: item.x, y: item.y });
  }
  return [...glyphsByColor];
}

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
        style={[styles.picture, bleedStyle]}
      >
        {line.layers.map((layer) => (
          <G
            key={layer.hand ?? 'frame'}
            transform={`translate(0 ${layer.y})`}
            opacity={layer.hand && layer.hand === dimmedHand ? DIMMED_OPACITY : 1}
          >
            <FixedInk layer={layer} color={colors.scoreInk} />
            {groupNoteGlyphs(layer, getNoteStyle).map(([color, glyphs]) => (
              <FilledPath key={color} pathData={formatGlyphs(glyphs)} color={colors[color]} />
            ))}
          </G>
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  line: { pointerEvents: 'none' },
  picture: { position: 'absolute' },
});
