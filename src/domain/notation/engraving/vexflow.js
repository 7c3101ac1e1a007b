import { Element, Stave } from 'vexflow/core';
import { measureText } from './glyphs';
import { LEDGER_LINE_THICKNESS } from './moveStamp';

export {
  Accidental,
  GraceNote,
  GraceNoteGroup,
  ModifierContext,
  StaveNote,
  TickContext,
} from 'vexflow/core';

const PIXELS_PER_POINT = 4 / 3;
const MAX_STAMP_COUNT = 4000;

function toFontSize(pointSize) {
  return Math.round(parseFloat(pointSize) * PIXELS_PER_POINT * 100) / 100;
}

function memoize(compute) {
  const results = new Map();
  return (key) => {
    if (!results.has(key)) results.set(key, compute(key));
    return results.get(key);
  };
}

const getTextMeasurer = memoize((cssFont) => {
  const fontSize = toFontSize(/[\d.]+pt/.exec(cssFont)[0]);
  return memoize((text) => {
    const { width, top, bottom } = measureText(text, fontSize);
    return { width, actualBoundingBoxAscent: -top, actualBoundingBoxDescent: bottom };
  });
});

const measuringContext = {
  font: '',
  measureText: (text) => getTextMeasurer(measuringContext.font)(text),
};
Element.setTextMeasurementCanvas({ getContext: () => measuringContext });

function ignoreCall() {}

/** The part of VexFlow's RenderContext that notes and signatures call. It writes to `stamp`. */
function createRenderContext(stamp, tags) {
  let fontSize = 0;
  let lineWidth = 1;
  let points = [];
  let pendingTag;
  const addPoint = (x, y) => points.push({ x, y });

  return {
    save: ignoreCall,
    restore: ignoreCall,
    closeGroup: ignoreCall,
    closePath: ignoreCall,
    pointerRect: ignoreCall,
    setStrokeStyle: ignoreCall,
    moveTo: addPoint,
    lineTo: addPoint,
    beginPath() {
      points = [];
    },
    stroke() {
      const [start, end] = points;
      stamp.lines.push({ x1: start.x, y1: start.y, x2: end.x, y2: end.y, thickness: lineWidth });
    },
    // The only filled shape is the beam of grace notes, whose corners start at its first stem.
    fill() {
      const [first, second, third, fourth] = points;
      const [y1, y2] = [(first.y + second.y) / 2, (third.y + fourth.y) / 2];
      const thickness = Math.round(Math.abs(second.y - first.y));
      stamp.beams.push({ x1: first.x, y1, x2: third.x, y2, thickness });
    },
    openGroup(_, elementId) {
      pendingTag = tags.get(elementId);
    },
    setFont({ size }) {
      fontSize = toFontSize(size);
    },
    setLineWidth(width) {
      lineWidth = width;
    },
    fillText(text, x, y) {
      if (!text) return;
      stamp.texts.push({ text, x, y, fontSize, tag: pendingTag });
      pendingTag = undefined;
    },
  };
}

/** Returns a stave whose top line is at y = 0. Only what is put on it is drawn, never its lines. */
export function createStave() {
  const stave = new Stave(0, 0, 0, { spaceAboveStaffLn: 0, leftBar: false, rightBar: false });
  stave.setDefaultLedgerLineStyle({ lineWidth: LEDGER_LINE_THICKNESS });
  return stave;
}

const stamps = new Map();

/**
 * Returns a stamp: what VexFlow draws during `draw(context, tags)`, as `{texts, lines, beams}` plus
 * the fields that `draw` returns. `tags` maps an element's id to a tag for its glyph. Music repeats
 * its shapes, so each `cacheKey` is engraved once.
 */
export function recordStamp(cacheKey, draw) {
  if (!stamps.has(cacheKey)) {
    if (stamps.size >= MAX_STAMP_COUNT) stamps.clear();
    const stamp = { texts: [], lines: [], beams: [] };
    const tags = new Map();
    stamps.set(cacheKey, Object.assign(stamp, draw(createRenderContext(stamp, tags), tags)));
  }
  return stamps.get(cacheKey);
}
