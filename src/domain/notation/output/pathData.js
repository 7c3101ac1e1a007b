import { roundCoordinate as round } from '../engraving/drawing';

/** Returns the SVG path data that fills `glyphs`. */
export function formatGlyphs(glyphs) {
  return glyphs
    .map(({ glyph, x, y }) => `M${round(x)} ${round(y)}${glyph.getRelativePath()}`)
    .join('');
}

/** Returns one `{thickness, pathData}` to stroke for each thickness among `lines`. */
export function formatLines(lines) {
  const pathsByThickness = new Map();
  for (const { x1, y1, x2, y2, thickness } of lines) {
    const segment = `M${round(x1)} ${round(y1)}L${round(x2)} ${round(y2)}`;
    pathsByThickness.set(thickness, (pathsByThickness.get(thickness) ?? '') + segment);
  }
  return [...pathsByThickness].map(([thickness, pathData]) => ({ thickness, pathData }));
}
