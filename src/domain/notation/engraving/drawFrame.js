import { getGlyph, GLYPHS, MUSIC_FONT_SIZE, STAFF_HEIGHT } from './glyphs';

const STAFF_LINE_THICKNESS = 1;
const THIN = 1.4;
const THICK = 5;
const SEPARATION = 3.5;
const BRACE_GAP = 3;
const BRACE_INK_WIDTH = 10.5;

// Lines of each bar line type as [distance from the bar's edge, thickness].
const THICK_THEN_THIN = [
  [THICK / 2, THICK],
  [THICK + SEPARATION + THIN / 2, THIN],
];
const BAR_LINES = {
  single: [[THIN / 2, THIN]],
  double: [
    [THIN / 2, THIN],
    [THIN * 1.5 + SEPARATION, THIN],
  ],
  final: THICK_THEN_THIN,
  repeat: THICK_THEN_THIN,
};
const REPEAT_DOT_DISTANCE = THICK + SEPARATION + THIN + 4.5;

/** Scales the brace to the system's height at a constant width. */
function drawBrace(drawing, right, height) {
  const glyph = getGlyph(GLYPHS.brace, MUSIC_FONT_SIZE * 4);
  const scales = [BRACE_INK_WIDTH / glyph.right, height / (glyph.bottom - glyph.top)];
  let index = 0;
  const path = glyph
    .getRelativePath()
    .replace(/-?[\d.]+/g, (value) => (value * scales[index++ % 2]).toFixed(2));
  drawing.ink.shapes.push(`M${right - BRACE_INK_WIDTH} ${height}${path}`);
}

/** Draws what the staves share: their lines, the brace and the bar lines. */
export function drawFrame(drawing, frames, staffYs, { left, right, hasHeader }) {
  const bottom = staffYs[staffYs.length - 1] + STAFF_HEIGHT;
  const halfLine = STAFF_LINE_THICKNESS / 2;

  // `direction` is -1 for a bar line that extends left of `edgeX`, and 1 for one that extends right.
  function drawBarLine(type, edgeX, direction) {
    for (const [distance, thickness] of BAR_LINES[type]) {
      const x = edgeX + direction * distance;
      drawing.addLine(x, -halfLine, x, bottom + halfLine, thickness);
    }
    if (type !== 'repeat') return;
    const dotX = edgeX + direction * REPEAT_DOT_DISTANCE - getGlyph(GLYPHS.dot).advance / 2;
    for (const y of staffYs)
      [15, 25].forEach((dotY) => drawing.addText(GLYPHS.dot, dotX, y + dotY));
  }

  for (const staffY of staffYs) {
    for (let y = staffY; y <= staffY + STAFF_HEIGHT + halfLine; y += STAFF_HEIGHT / 4) {
      drawing.addLine(left, y, right, y, STAFF_LINE_THICKNESS);
    }
  }
  if (hasHeader && staffYs.length > 1) {
    drawBarLine('single', left, 1);
    drawBrace(drawing, left - BRACE_GAP, bottom);
  }
  for (const frame of frames) {
    if (frame.model.repeatStart) drawBarLine('repeat', frame.left + frame.repeatOffset - THICK, 1);
    drawBarLine(frame.barLineType, frame.right, -1);
  }
}
