import { Element } from 'vexflow/core';
import { measureText } from './glyphs';

export {
  Accidental,
  Beam,
  GraceNote,
  GraceNoteGroup,
  ModifierContext,
  Stave,
  StaveNote,
  TickContext,
} from 'vexflow/core';

const PIXELS_PER_POINT = 4 / 3;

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

/**
 * Returns the part of VexFlow's RenderContext that notes, beams and signatures call. It writes to
 * `drawing`. The first glyph of an element whose id is in `tags` is stored with that tag.
 */
export function createRenderContext(drawing, tags = new Map()) {
  let fontSize = 0;
  let lineWidth = 1;
  let points = [];
  let pendingTag;
  const addPoint = (x, y) => points.push([x, y]);

  return {
    save: ignoreCall,
    restore: ignoreCall,
    closeGroup: ignoreCall,
    closePath: ignoreCall,
    pointerRect: ignoreCall,
    setStrokeStyle: ignoreCall,
    moveTo: addPoint,
    lineTo: addPoint,
    fill: () => drawing.addPolygon(points),
    stroke: () => drawing.addLine(...points[0], ...points[1], lineWidth),
    beginPath() {
      points = [];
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
      drawing.addText(text, x, y, fontSize, pendingTag);
      pendingTag = undefined;
    },
  };
}
