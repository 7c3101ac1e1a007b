import { UP } from '../model/orientVoices';
import { getPositionY } from './glyphs';
import { getHeadWidth } from './measureBar';
import { ABOVE, BELOW } from './skyline';

const INCOMING_TIE_LENGTH = 17;

/** Ties curve away from the stem, outwards in a chord, and towards the stem beside another voice. */
function getTieSide({ heads, stemDirection, isShared }, headIndex) {
  const stemSide = stemDirection === UP ? ABOVE : BELOW;
  if (isShared) return stemSide;
  const offset = headIndex - (heads.length - 1) / 2;
  if (offset === 0) return -stemSide;
  return offset > 0 ? ABOVE : BELOW;
}

function createAnchor({ event, x, dotRight }, headIndex) {
  const side = getTieSide(event, headIndex);
  const outerIndex = side === ABOVE ? event.heads.length - 1 : 0;
  const isClearOfStem = event.valueBeats === 4 || (event.stemDirection === UP) === (side === BELOW);
  const isOuter = headIndex === outerIndex && isClearOfStem;
  const inset = isOuter ? 2 : -2;
  return {
    side,
    isOuter,
    y: getPositionY(event.heads[headIndex].position),
    left: x + inset,
    right: Math.max(x + getHeadWidth(event) - inset, isOuter && side === BELOW ? 0 : dotRight),
  };
}

function drawTie(drawing, anchor, startX, endX, endY = anchor.y) {
  const offset = anchor.side * (anchor.isOuter ? 7 : 3.5);
  drawing.addCurve(
    startX,
    anchor.y + offset,
    Math.max(endX, startX + 6),
    endY + offset,
    anchor.side
  );
}

/**
 * Draws the ties of one staff of a line. `bars` are `{cells, continuesPrevious, tieEndX}` in reading
 * order; a tie whose other note is not in the line ends at `tieEndX` or starts just before its note.
 */
export function drawTies(drawing, bars, hasIncomingTies) {
  let openTies = new Map();
  const closeOpenTies = (endX) => {
    openTies.forEach((anchor) => drawTie(drawing, anchor, anchor.right, endX));
    openTies = new Map();
  };

  bars.forEach(({ cells, continuesPrevious }, barIndex) => {
    if (barIndex > 0 && !continuesPrevious) closeOpenTies(bars[barIndex - 1].tieEndX);
    for (const placement of cells.flatMap((cell) => cell.placements)) {
      placement.event.heads.forEach(({ note, isOnset, isTied }, headIndex) => {
        if (isOnset && !isTied) return;
        const anchor = createAnchor(placement, headIndex);
        const start = openTies.get(note.pitch);
        if (start && !isOnset) {
          const endX = start.isOuter && !anchor.isOuter ? placement.x - 1 : anchor.left;
          drawTie(drawing, start, start.right, endX, anchor.y);
          openTies.delete(note.pitch);
        } else if (!isOnset && hasIncomingTies) {
          drawTie(drawing, anchor, anchor.left - INCOMING_TIE_LENGTH, anchor.left);
        }
        if (isTied) openTies.set(note.pitch, anchor);
      });
    }
  });
  closeOpenTies(bars[bars.length - 1].tieEndX);
}
