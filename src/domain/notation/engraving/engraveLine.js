import { drawBarMarks } from './drawBarMarks';
import { drawFrame } from './drawFrame';
import { createDrawing } from './drawing';
import { drawNotes } from './drawNotes';
import { drawFingering, drawLabels } from './drawNoteText';
import { drawOctaveLines, drawTuplets } from './drawSpanners';
import { drawTies } from './drawTies';
import { getGlyph, GLYPHS, STAFF_HEIGHT } from './glyphs';
import { drawClefChange } from './signatures';
import { ABOVE, BELOW, getTouchingDistance } from './skyline';
import { BRACE_WIDTH, findStretch, frameLine, layOutOpening, positionFrames } from './spaceBars';

const MIN_STAFF_DISTANCE = 100;
const STAFF_CLEARANCE = 10;
const MIN_OUTER_MARGIN = 16;

function getTieEndX(notation, frame, nextBar, isStrip) {
  if (!isStrip || nextBar !== frame.model.bar + 1) return frame.right - 3;
  const [next] = frameLine(notation, { bars: [nextBar], previousBar: frame.model.bar }).frames;
  return frame.right + next.openingWidth + next.leadIn;
}

function drawStaff(notation, frames, staffIndex, options) {
  const { width, courtesy, previousBar, nextBar, hasHeader, verticalFrame, getLabel } = options;
  const drawing = createDrawing(width);
  const isGrandStaff = notation.parts.length > 1;
  const outerSide = isGrandStaff && staffIndex === 1 ? BELOW : ABOVE;

  const bars = frames.map((frame, index) => {
    frame.opening.draw(drawing, staffIndex, frame.left);
    const endClef = frame.endClefs[staffIndex];
    if (endClef) drawClefChange(drawing, endClef, frame.right - frame.closingWidth - 2);
    return {
      cells: drawNotes(drawing, frame, staffIndex),
      staff: frame.model.staves[staffIndex],
      continuesPrevious: frames[index - 1]?.model.bar === frame.model.bar - 1,
      tieEndX: getTieEndX(notation, frame, nextBar, !hasHeader),
    };
  });
  courtesy?.draw(drawing, staffIndex, frames[frames.length - 1].right);

  const cells = bars.flatMap((bar) => bar.cells);
  drawTies(drawing, bars, hasHeader || previousBar !== frames[0].model.bar - 1);
  bars.forEach((bar) => drawTuplets(drawing, bar.cells, bar.staff, -outerSide));
  const limits = verticalFrame && getTextLimits(verticalFrame, staffIndex);
  const isShifted = cells.some((cell) => cell.placements[0].event.register.octaveShift !== 0);
  drawFingering(
    drawing,
    cells,
    outerSide,
    limits && limits.outer - (isShifted ? outerSide * 17 : 0)
  );
  if (getLabel) {
    const isAligned = !verticalFrame;
    drawLabels(drawing, cells, { side: -outerSide, limitY: limits?.inner, getLabel, isAligned });
  }
  drawOctaveLines(drawing, cells);
  return drawing;
}

/** Returns the y beyond which text would leave `verticalFrame` or pass the middle of the gap. */
function getTextLimits({ above, staffDistance, below }, staffIndex) {
  const halfGap = (staffDistance - STAFF_HEIGHT) / 2;
  return staffIndex === 0
    ? { outer: -above, inner: STAFF_HEIGHT + halfGap }
    : { outer: STAFF_HEIGHT + below, inner: -halfGap };
}

function fitVerticalFrame(drawings) {
  const skylines = drawings.map((drawing) => drawing.skyline);
  const [upper, lower] = skylines;
  const bottomEdge = skylines[skylines.length - 1].getEdge(BELOW);
  return {
    above: Math.max(MIN_OUTER_MARGIN, -upper.getEdge(ABOVE)),
    staffDistance: lower
      ? Math.max(MIN_STAFF_DISTANCE, getTouchingDistance(upper, lower) + STAFF_CLEARANCE)
      : 0,
    below: Math.max(MIN_OUTER_MARGIN, bottomEdge - STAFF_HEIGHT),
  };
}

function assembleLine(notation, frames, drawings, options) {
  const { width, left, hasHeader, verticalFrame = fitVerticalFrame(drawings) } = options;
  const { above, staffDistance, below } = verticalFrame;
  const staffYs = drawings.map((_, index) => index * staffDistance);
  const frameDrawing = createDrawing(0);
  drawFrame(frameDrawing, frames, staffYs, { left, right: width, hasHeader });
  const halfHeadWidth = getGlyph(GLYPHS.blackHead).advance / 2;
  return {
    width,
    height: above + staffDistance + STAFF_HEIGHT + below,
    verticalFrame,
    layers: [
      { y: above, ...frameDrawing.ink },
      ...drawings.map(({ ink }, index) => ({
        hand: notation.parts[index].hand,
        y: above + staffYs[index],
        ...ink,
      })),
    ],
    bars: frames.map(({ model, left: barLeft, right, columns, columnXs }) => ({
      bar: model.bar,
      left: barLeft,
      right,
      startBeat: model.startBeat,
      endBeat: model.startBeat + model.durationBeats,
      columnBeats: columns.map(({ start }) => model.startBeat + start - model.span.start),
      columnXs: columnXs.map((x) => x + halfHeadWidth),
    })),
  };
}

/**
 * Engraves one line of music (see `frameLine`) as `{width, height, layers, bars}`. The first layer
 * is the staff lines and bar lines, and each hand has one more; a layer's ink is relative to its `y`.
 *
 * Options: `width` justifies the line, up to `maxStretch`; without it the line takes `stretch`.
 * `verticalFrame` fixes `{above, staffDistance, below}`, which otherwise fit the ink.
 * `getLabel(note, spelling)` adds text to notes. The result is wider than `width` if it cannot fit.
 */
export function engraveLine(notation, lineSpec, options = {}) {
  const { maxStretch = Infinity, numbersEveryBar = false } = options;
  const line = frameLine(notation, lineSpec);
  const stretch = options.width
    ? Math.min(maxStretch, findStretch(line, options.width))
    : (options.stretch ?? 1);
  const frames = positionFrames(line, stretch);
  const lineOptions = { ...options, ...lineSpec, ...line, width: line.getWidth(stretch) };
  const drawings = notation.parts.map((_, index) =>
    drawStaff(notation, frames, index, lineOptions)
  );
  drawBarMarks(drawings[0], frames, notation, { numbersEveryBar, isStrip: !lineSpec.hasHeader });
  return assembleLine(notation, frames, drawings, lineOptions);
}

/** Engraves only the clefs and signatures of `bar`, for the fixed left end of a scrolling strip. */
export function engraveHeader(notation, bar, { width, verticalFrame }) {
  const left = BRACE_WIDTH;
  const opening = layOutOpening(notation, notation.getBar(bar), undefined, true);
  const drawings = notation.parts.map((_, staffIndex) => {
    const drawing = createDrawing(width);
    opening.draw(drawing, staffIndex, left);
    return drawing;
  });
  return assembleLine(notation, [], drawings, { width, left, hasHeader: true, verticalFrame });
}
