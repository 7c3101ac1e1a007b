import { DOWN } from '../model/orientVoices';
import { getPositionY, GLYPHS } from './glyphs';
import { DOT_SPACING, getHeadWidth } from './measureBar';
import { createStave, drawClefChange } from './signatures';
import { createStaveNotes, getRestPosition } from './staveNotes';
import { Beam, createRenderContext } from './vexflow';

const MAX_BEAM_SLOPE = 0.2;

const stave = createStave();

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

function createBeam(staveNotes, events) {
  const beam = new Beam(staveNotes);
  // A beam is level when an inner note is nearer to it than both ends are.
  const reaches = events.map(({ heads, stemDirection }) =>
    Math.max(...heads.map((head) => head.position * stemDirection))
  );
  const endReach = Math.max(reaches[0], reaches[reaches.length - 1]);
  const isLevel = Math.max(...reaches) > endReach || reaches[0] === reaches[reaches.length - 1];
  const maxSlope = isLevel ? 1e-6 : MAX_BEAM_SLOPE;
  Object.assign(beam.renderOptions, {
    maxSlope,
    minSlope: -maxSlope,
    slopeIterations: isLevel ? 1 : 10,
  });
  return beam;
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
  const tags = new Map();
  const context = createRenderContext(drawing, tags);
  const staveNotesByEvent = new Map();
  const placedCells = [];

  frame.columns.forEach(({ cells }, columnIndex) => {
    const cell = cells[staffIndex];
    if (!cell) return;
    const x = getNoteX(frame, cell.events[0], frame.columnXs[columnIndex]);
    const { staveNotes, tickContext } = createStaveNotes(cell);
    staveNotes.forEach((staveNote, index) => {
      const event = cell.events[index];
      staveNotesByEvent.set(event, staveNote.setStave(stave));
      event.heads.forEach(({ noteIds }, headIndex) => {
        tags.set(staveNote.noteHeads[headIndex].getAttribute('id'), { role: 'head', noteIds });
      });
    });
    tickContext.setX(x - staveNotes[0].getAbsoluteX());
    drawDots(drawing, cell, x);
    if (cell.newClef) drawClefChange(drawing, cell.newClef, x - cell.left);
    const placements = cell.events.map((event, index) => ({
      event,
      x: x + cell.xShifts[index],
      dotRight: event.dotCount > 0 ? x + cell.dotOffset + event.dotCount * DOT_SPACING : 0,
    }));
    placedCells.push({ x, placements });
  });

  const beams = frame.model.staves[staffIndex].voices
    .flatMap((voice) => voice.stemGroups.filter((group) => group.length > 1))
    .map((group) =>
      createBeam(
        group.map((event) => staveNotesByEvent.get(event)),
        group
      )
    );
  for (const element of [...staveNotesByEvent.values(), ...beams]) {
    element.setContext(context).draw();
  }
  return placedCells;
}
