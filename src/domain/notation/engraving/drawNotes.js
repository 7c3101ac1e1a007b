import { DOWN } from '../model/orientVoices';
import { getChordStamp, getRestPosition, getRestStamp } from './chordStamps';
import { drawBeam } from './drawBeam';
import { getPositionY, GLYPHS } from './glyphs';
import { DOT_SPACING, getHeadWidth } from './measureBar';
import { drawClefChange } from './signatures';

/** Puts each dot in a free space: that of its head, or the one beside its line. */
function drawDots(drawing, cell, x) {
  const usedPositions = new Set();
  for (const event of cell.events.filter(({ dotCount }) => dotCount > 0)) {
    const positions = event.heads.map((head) => head.position).reverse();
    if (positions.length === 0) positions.push(getRestPosition(event));
    const lineOffset = event.isShared && event.stemDirection === DOWN ? -1 : 1;
    for (const position of positions) {
      const candidates =
        position % 2 === 0 ? [position + lineOffset, position - lineOffset] : [position];
      const dotPosition = candidates.find((candidate) => !usedPositions.has(candidate));
      if (dotPosition === undefined) continue;
      usedPositions.add(dotPosition);
      for (let index = 0; index < event.dotCount; index++) {
        const dotX = x + cell.dotOffset + index * DOT_SPACING;
        drawing.addText(GLYPHS.dot, dotX, getPositionY(dotPosition));
      }
    }
  }
}

function drawStamps(drawing, cell, x) {
  for (const event of cell.events) {
    if (event.heads.length === 0) drawing.addStamp(getRestStamp(event), x);
  }
  if (cell.chords.length === 0) return;
  drawing.addStamp(getChordStamp(cell), x, ({ eventIndex, headIndex }) => ({
    role: 'head',
    noteIds: cell.chords[eventIndex].heads[headIndex].noteIds,
  }));
}

function getNoteX(frame, event, columnX) {
  if (!event.isBarRest) return columnX;
  const contentLeft = frame.left + frame.openingWidth;
  return (contentLeft + frame.right - frame.closingWidth - getHeadWidth(event)) / 2;
}

/**
 * Draws the notes, rests, dots and beams of one staff of a positioned bar. Returns its cells, each
 * with its `x` and its events as `placements`: `{event, x, dotRight}`.
 */
export function drawNotes(drawing, frame, staffIndex) {
  const placementsByEvent = new Map();
  const positionedCells = [];

  frame.columns.forEach(({ cells }, columnIndex) => {
    const cell = cells[staffIndex];
    if (!cell) return;
    const x = getNoteX(frame, cell.events[0], frame.columnXs[columnIndex]);
    drawStamps(drawing, cell, x);
    if (cell.events.some((event) => event.dotCount > 0)) drawDots(drawing, cell, x);
    if (cell.newClef) drawClefChange(drawing, cell.newClef, x - cell.left);
    const placements = cell.events.map((event, index) => ({
      event,
      x: x + cell.xShifts[index],
      dotRight: event.dotCount > 0 ? x + cell.dotOffset + event.dotCount * DOT_SPACING : 0,
    }));
    placements.forEach((placement) => placementsByEvent.set(placement.event, placement));
    positionedCells.push({ x, placements });
  });

  for (const { stemGroups } of frame.model.staves[staffIndex].voices) {
    for (const group of stemGroups.filter(({ length }) => length > 1)) {
      const placements = group.map((event) => placementsByEvent.get(event));
      drawBeam(drawing, placements);
    }
  }
  return positionedCells;
}
