import { getGlyph, GLYPHS } from '../../domain/notation/engraving/glyphs';
import { formatGlyphs, formatLines } from '../../domain/notation/output/pathData';

const pathsByLayer = new WeakMap();

function formatLayer({ lines, shapes, glyphs }) {
  return {
    strokes: formatLines(lines),
    fills: [shapes.join(''), formatGlyphs(glyphs.filter((item) => !item.noteIds))].filter(Boolean),
    noteGlyphs: glyphs
      .filter((item) => item.noteIds)
      .map((item) => ({ item, pathData: formatGlyphs([item]) })),
  };
}

/** Returns the cached SVG path data of an engraved layer. Only `noteGlyphs` ever change colour. */
export function getLayerPaths(layer) {
  if (!pathsByLayer.has(layer)) pathsByLayer.set(layer, formatLayer(layer));
  return pathsByLayer.get(layer);
}

/** Returns `[colorName, pathData]` pairs that draw the note heads and note text of `layer`. */
export function listNotePaths(layer, getNoteStyle) {
  const pathsByColor = {};
  for (const { item, pathData } of getLayerPaths(layer).noteGlyphs) {
    const style = getNoteStyle?.(item.noteIds, layer.hand);
    (pathsByColor[style?.color ?? 'scoreInk'] ??= []).push(
      style?.isCrossed && item.role === 'head'
        ? formatGlyphs([{ ...item, glyph: getGlyph(GLYPHS.crossHead) }])
        : pathData
    );
  }
  return Object.entries(pathsByColor).map(([colorName, paths]) => [colorName, paths.join('')]);
}
