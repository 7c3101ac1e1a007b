import { getPositionY, measureText } from './glyphs';

export const LEDGER_LINE_THICKNESS = 1.5;
export const LEDGER_OVERHANG = 3;

const FIRST_LEDGER_POSITION = 6;

/** A ledger line spans the heads on it and beyond it. `heads` are `{position, left, right}`. */
function listLedgerLines(heads) {
  const lines = [];
  for (const side of [1, -1]) {
    for (let distance = FIRST_LEDGER_POSITION; ; distance += 2) {
      const outerHeads = heads.filter(({ position }) => side * position >= distance);
      if (outerHeads.length === 0) break;
      const x1 = Math.min(...outerHeads.map(({ left }) => left)) - LEDGER_OVERHANG;
      const x2 = Math.max(...outerHeads.map(({ right }) => right)) + LEDGER_OVERHANG;
      const y = getPositionY(side * distance);
      lines.push({ x1, y1: y, x2, y2: y, thickness: LEDGER_LINE_THICKNESS });
    }
  }
  return lines;
}

function listEventLedgerLines(texts, { heads }, eventIndex) {
  if (heads.every(({ position }) => Math.abs(position) < FIRST_LEDGER_POSITION)) return [];
  return listLedgerLines(
    texts
      .filter(({ tag }) => tag?.eventIndex === eventIndex)
      .map(({ text, x, fontSize, tag }) => ({
        position: heads[tag.headIndex].position,
        left: x,
        right: x + measureText(text, fontSize).width,
      }))
  );
}

/**
 * Returns a copy of a chord stamp, `stepCount` staff positions higher, with the ledger lines that
 * the heads of `events` need there. The stamp has no grace notes or rests.
 */
export function moveStamp(stamp, stepCount, events) {
  const offsetY = getPositionY(stepCount) - getPositionY(0);
  const texts = stamp.texts.map(({ text, x, y, fontSize, tag }) => ({
    text,
    x,
    y: y + offsetY,
    fontSize,
    tag,
  }));
  const stems = stamp.lines
    .filter(({ y1, y2 }) => y1 !== y2)
    .map(({ x1, y1, x2, y2, thickness }) => ({
      x1,
      y1: y1 + offsetY,
      x2,
      y2: y2 + offsetY,
      thickness,
    }));
  const ledgerLines = events.flatMap((event, index) => listEventLedgerLines(texts, event, index));
  return {
    texts,
    lines: ledgerLines.concat(stems),
    beams: stamp.beams,
    modifierWidth: stamp.modifierWidth,
  };
}
