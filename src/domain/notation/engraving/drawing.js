import { getGlyph, measureText, MUSIC_FONT_SIZE } from './glyphs';
import { ABOVE, createSkyline } from './skyline';

const SKYLINE_STEP = 6;

export function roundCoordinate(value) {
  return Math.round(value * 100) / 100;
}

/**
 * Collects the ink of one staff. `glyphs` are `{glyph, x, y, role?, noteIds?}`, `lines` are
 * `{x1, y1, x2, y2, thickness}` and `shapes` are filled SVG paths.
 */
export function createDrawing(width) {
  const skyline = createSkyline(width);
  const ink = { glyphs: [], lines: [], shapes: [] };

  function addGlyph(glyph, x, y, tag) {
    ink.glyphs.push({ glyph, x, y, role: tag?.role, noteIds: tag?.noteIds });
    skyline.addBox(x + glyph.left, y + glyph.top, x + glyph.right, y + glyph.bottom);
  }

  function addText(text, x, y, fontSize = MUSIC_FONT_SIZE, tag) {
    let glyphX = x;
    for (let index = 0; index < text.length; index++) {
      const glyph = getGlyph(text[index], fontSize);
      if (text[index] !== ' ') addGlyph(glyph, glyphX, y, tag);
      glyphX += glyph.advance;
    }
    return glyphX;
  }

  function addEdgeToSkyline(x1, y1, x2, y2, margin) {
    const stepCount = y1 === y2 ? 1 : Math.max(1, Math.ceil(Math.abs(x2 - x1) / SKYLINE_STEP));
    const stepX = (x2 - x1) / stepCount;
    const stepY = (y2 - y1) / stepCount;
    for (let index = 0; index < stepCount; index++) {
      const left = x1 + stepX * index + Math.min(0, stepX);
      const top = y1 + stepY * index + Math.min(0, stepY);
      skyline.addBox(left, top - margin, left + Math.abs(stepX), top + Math.abs(stepY) + margin);
    }
  }

  function addLine(x1, y1, x2, y2, thickness) {
    ink.lines.push({ x1, y1, x2, y2, thickness });
    addEdgeToSkyline(x1, y1, x2, y2, thickness / 2);
  }

  /** Adds a band of vertical `thickness` around the line between two points. */
  function addBeam(x1, y1, x2, y2, thickness) {
    const [left, right, top, nextTop] = [x1, x2, y1 - thickness / 2, y2 - thickness / 2].map(
      roundCoordinate
    );
    ink.shapes.push(
      `M${left} ${top}L${right} ${nextTop}v${thickness}L${left} ${roundCoordinate(top + thickness)}Z`
    );
    addEdgeToSkyline(x1, y1, x2, y2, thickness / 2);
  }

  return {
    ink,
    skyline,
    addBeam,
    addText,
    addLine,

    /** Adds a tie or slur that bulges to `side`. */
    addCurve(x1, y1, x2, y2, side) {
      const length = x2 - x1;
      const height = side * Math.min(11, 3 + length * 0.07);
      const inset = Math.min(length / 4, 24);
      const format = (...values) => values.map(roundCoordinate).join(' ');
      const inner = height - side * Math.min(3, 1.7 + length * 0.04);
      ink.shapes.push(
        `M${format(x1, y1)}C${format(x1 + inset, y1 + height, x2 - inset, y2 + height, x2, y2)}` +
          `C${format(x2 - inset, y2 + inner, x1 + inset, y1 + inner, x1, y1)}Z`
      );
      addEdgeToSkyline(x1 + inset / 2, y1 + height * 0.75, x2 - inset / 2, y2 + height * 0.75, 0);
    },

    /** Returns the baseline at which `text`, starting at `x`, clears the ink on `side`. */
    findBaseline(text, x, fontSize, side, padding) {
      const { width: textWidth, top, bottom } = measureText(text, fontSize);
      const edge = skyline.getEdge(side, x, x + textWidth) + side * padding;
      return edge - (side === ABOVE ? bottom : top);
    },

    /** Adds a stamp of `recordStamp` at `offsetX`. `getTag(tag)` resolves its glyphs' tags. */
    addStamp({ texts, lines, beams }, offsetX, getTag) {
      for (const { text, x, y, fontSize, tag } of texts) {
        addText(text, x + offsetX, y, fontSize, tag && getTag(tag));
      }
      for (const { x1, y1, x2, y2, thickness } of lines) {
        addLine(x1 + offsetX, y1, x2 + offsetX, y2, thickness);
      }
      for (const { x1, y1, x2, y2, thickness } of beams) {
        addBeam(x1 + offsetX, y1, x2 + offsetX, y2, thickness);
      }
    },
  };
}
