import { UP } from '../model/orientVoices';
import { GLYPHS, measureText } from './glyphs';
import { getHeadWidth } from './measureBar';
import { ABOVE, BELOW } from './skyline';

const TUPLET_FONT_SIZE = 30;
const TUPLET_ZERO_CODE = 0xe880;
const OCTAVE_FONT_SIZE = 28;
const BRACKET_THICKNESS = 1.1;
const HOOK_LENGTH = 6;
const DASH_LENGTH = 5;

function drawTuplet(drawing, placements, stemGroups, innerSide) {
  const first = placements[0];
  const last = placements[placements.length - 1];
  const shared = placements.find(({ event }) => event.isShared);
  const stemSide = shared?.event.stemDirection === UP ? ABOVE : BELOW;
  const side = shared ? stemSide : innerSide;
  const text = [...String(first.event.tuplet.count)]
    .map((digit) => String.fromCharCode(TUPLET_ZERO_CODE + Number(digit)))
    .join('');
  const { width, top } = measureText(text, TUPLET_FONT_SIZE);
  const [left, right] = [first.x - 1, last.x + getHeadWidth(last.event) + 1];
  const textX = (left + right - width) / 2;
  const tag = { role: 'tuplet' };

  const isBeamed = stemGroups.some(
    (group) =>
      group.length > 1 && group[0] === first.event && group[group.length - 1] === last.event
  );
  if (isBeamed || right - left < width + 10) {
    const y = drawing.findBaseline(text, textX, TUPLET_FONT_SIZE, side, 4);
    drawing.addText(text, textX, y, TUPLET_FONT_SIZE, tag);
    return;
  }
  const y = drawing.skyline.getEdge(side, left, right) + side * (HOOK_LENGTH + 3);
  drawing.addText(text, textX, y - top / 2, TUPLET_FONT_SIZE, tag);
  for (const [endX, innerX] of [
    [left, textX - 3],
    [right, textX + width + 3],
  ]) {
    drawing.addLine(endX, y, innerX, y, BRACKET_THICKNESS);
    drawing.addLine(endX, y, endX, y - side * HOOK_LENGTH, BRACKET_THICKNESS);
  }
}

/** Numbers the tuplets of one bar. A lone voice has them on `innerSide`, away from the fingering. */
export function drawTuplets(drawing, cells, { voices }, innerSide) {
  const placementsByTuplet = new Map();
  for (const placement of cells.flatMap((cell) => cell.placements)) {
    const { tuplet } = placement.event;
    if (tuplet)
      placementsByTuplet.set(tuplet, [...(placementsByTuplet.get(tuplet) ?? []), placement]);
  }
  const stemGroups = voices.flatMap((voice) => voice.stemGroups);
  placementsByTuplet.forEach((placements) =>
    drawTuplet(drawing, placements, stemGroups, innerSide)
  );
}

function drawOctaveLine(drawing, { octaveShift, left, right }) {
  const side = octaveShift > 0 ? ABOVE : BELOW;
  const text = octaveShift > 0 ? GLYPHS.octaveUp : GLYPHS.octaveDown;
  const { width, top } = measureText(text, OCTAVE_FONT_SIZE);
  const edge = drawing.skyline.getEdge(side, left - 4, Math.max(right, left + width)) + side * 5;
  const baseline = side === ABOVE ? edge : edge - top;
  const textEndX = drawing.addText(text, left - 4, baseline, OCTAVE_FONT_SIZE, { role: 'octave' });
  if (right < textEndX + DASH_LENGTH) return;
  const y = side === ABOVE ? baseline + top + 3 : baseline - 1;
  for (let x = right; x > textEndX + DASH_LENGTH; x -= 2 * DASH_LENGTH) {
    drawing.addLine(x - DASH_LENGTH, y, x, y, BRACKET_THICKNESS);
  }
  drawing.addLine(right, y, right, y - side * HOOK_LENGTH, BRACKET_THICKNESS);
}

/** Draws 8va and 8vb lines over the runs of `cells` that are written an octave away. */
export function drawOctaveLines(drawing, cells) {
  const runs = [];
  for (const { event, x } of cells.flatMap((cell) => cell.placements)) {
    if (event.heads.length === 0) continue;
    const { octaveShift } = event.register;
    if (runs[runs.length - 1]?.octaveShift !== octaveShift) runs.push({ octaveShift, left: x });
    runs[runs.length - 1].right = x + getHeadWidth(event) + 5;
  }
  runs.filter((run) => run.octaveShift !== 0).forEach((run) => drawOctaveLine(drawing, run));
}
