import { measureText } from './glyphs';
import { getHeadWidth } from './measureBar';
import { ABOVE } from './skyline';

const FINGER_STYLE = { role: 'finger', fontSize: 13.5, lineHeight: 12 };
const LABEL_STYLE = { role: 'label', fontSize: 12.5, lineHeight: 12.5 };
const CAP_HEIGHT_RATIO = 0.73;
const PADDING = 4.5;

/** Lists what `getText` returns for the heads struck in `cell`, nearest to the staff first. */
function listEntries(cell, side, getText) {
  const entries = [];
  for (const head of cell.placements.flatMap(({ event }) => event.heads)) {
    const text = head.isOnset ? getText(head) : null;
    if (text && !entries.some((entry) => entry.head.note.pitch === head.note.pitch)) {
      entries.push({ head, text });
    }
  }
  return entries.sort((first, second) => side * (second.head.note.pitch - first.head.note.pitch));
}

function drawStacks(drawing, cells, { side, limitY, getText, style, minEdge }) {
  const { role, fontSize, lineHeight } = style;
  const capHeight = fontSize * CAP_HEIGHT_RATIO;
  for (const cell of cells) {
    const entries = listEntries(cell, side, getText);
    if (entries.length === 0) continue;
    const headWidth = getHeadWidth(cell.placements[0].event);
    const centreX = cell.x + headWidth / 2;
    const widths = entries.map(({ text }) => measureText(text, fontSize).width);
    const halfWidth = Math.max(headWidth, ...widths) / 2 + 1;
    const inkEdge = drawing.skyline.getEdge(side, centreX - halfWidth, centreX + halfWidth);
    const edge = side * Math.max(side * inkEdge, side * (minEdge ?? inkEdge)) + side * PADDING;
    const outerY = edge + side * ((entries.length - 1) * lineHeight + capHeight);
    if (limitY !== undefined && outerY * side > limitY * side) continue;
    entries.forEach(({ head, text }, index) => {
      const baseline = edge + side * index * lineHeight + (side === ABOVE ? 0 : capHeight);
      const tag = { role, noteIds: head.noteIds };
      drawing.addText(text, centreX - widths[index] / 2, baseline, fontSize, tag);
    });
  }
}

/** Stacks each chord's finger numbers clear of the ink. A stack past `limitY` is left out. */
export function drawFingering(drawing, cells, side, limitY) {
  const getText = ({ note }) => note.finger && String(note.finger);
  drawStacks(drawing, cells, { side, limitY, getText, style: FINGER_STYLE });
}

/** Writes `getLabel(note, spelling)` beside each note, on one baseline if `isAligned`. */
export function drawLabels(drawing, cells, { side, limitY, getLabel, isAligned }) {
  const getText = ({ note, spelling }) => getLabel(note, spelling);
  const minEdge = isAligned ? drawing.skyline.getEdge(side, cells[0]?.x) : undefined;
  drawStacks(drawing, cells, { side, limitY, getText, style: LABEL_STYLE, minEdge });
}
