import { DOWN } from '../model/orientVoices';
import { getPositionY, GLYPHS } from './glyphs';
import { DOT_SPACING, getHeadWidth } from './measureBar';
import { getChordStamp, getRestPosition } from './chordStamps';
import { drawBeam } from './drawBeam';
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
  const placedCells = [];

  frame.columns.forEach(({ cells }, columnIndex) => {
    const cell = cells[staffIndex];
    if (!cell) return;
    const x = getNoteX(frame, cell.events[0], frame.columnXs[columnIndex]);
    drawing.addStamp(getChordStamp(cell), x, ({ eventIndex, headIndex }) => ({
      role: 'head',
      noteIds: cell.events[eventIndex].heads[headIndex].noteIds,
    }));
    if (cell.events.some((event) => event.dotCount > 0)) drawDots(drawing, cell, x);
    if (cell.newClef) drawClefChange(drawing, cell.newClef, x - cell.left);
    const placements = cell.events.map((event, index) => ({
      event,
      x: x + cell.xShifts[index],
      dotRight: event.dotCount > 0 ? x + cell.dotOffset + event.dotCount * DOT_SPACING : 0,
    }));
    placements.forEach((placement) => placementsByEvent.set(placement.event, placement));
    placedCells.push({ x, placements });
  });

  for (const { stemGroups } of frame.model.staves[staffIndex].voices) {
    for (const group of stemGroups) {
      if (group.length > 1)
        drawBeam(
          drawing,
          group.map((event) => placementsByEvent.get(event))
        );
    }
  }
  return placedCells;
}
