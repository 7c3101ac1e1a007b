import { GLYPHS, measureText } from './glyphs';
import { ABOVE } from './skyline';

const TEXT_FONT_SIZE = 15;
const BAR_NUMBER_FONT_SIZE = 11;
const BOXED_NUMBER_FONT_SIZE = 9.5;
const BOX_PADDING = 2.5;
const BOX_THICKNESS = 0.6;
const SIGN_FONT_SIZE = 28;
const METRONOME_FONT_SIZE = 26;
const VOLTA_HEIGHT = 17;
const VOLTA_THICKNESS = 1.3;

const START_SIGNS = { segno: GLYPHS.segno, coda: GLYPHS.coda };
const END_TEXTS = { toCoda: 'To Coda', fine: 'Fine', daCapo: 'D.C.', dalSegno: 'D.S.' };

function drawAbove(drawing, text, x, fontSize, role) {
  const y = drawing.findBaseline(text, x, fontSize, ABOVE, 5);
  drawing.addText(text, x, y, fontSize, { role });
}

/** A number between notes is boxed, so that it cannot be read as a finger. */
function drawBoxedNumber(drawing, text, centreX) {
  const { width, top: textTop } = measureText(text, BOXED_NUMBER_FONT_SIZE);
  const [left, right] = [centreX - width / 2 - BOX_PADDING, centreX + width / 2 + BOX_PADDING];
  const bottom = Math.min(-18, drawing.skyline.getEdge(ABOVE, left, right) - 3);
  const top = bottom + textTop - 2 * BOX_PADDING;
  drawing.addText(text, left + BOX_PADDING, bottom - BOX_PADDING, BOXED_NUMBER_FONT_SIZE, {
    role: 'barNumber',
  });
  for (const y of [top, bottom]) drawing.addLine(left, y, right, y, BOX_THICKNESS);
  for (const x of [left, right]) drawing.addLine(x, top, x, bottom, BOX_THICKNESS);
}

function getEndText(mark, barTable) {
  if (mark !== 'daCapo' && mark !== 'dalSegno') return END_TEXTS[mark];
  const hasMark = (name) => barTable.some((entry) => entry.marks?.includes(name));
  if (hasMark('toCoda')) return `${END_TEXTS[mark]} al Coda`;
  return hasMark('fine') ? `${END_TEXTS[mark]} al Fine` : END_TEXTS[mark];
}

function drawJumpMarks(drawing, { model, left, right, opening }, barTable) {
  const drawAtEnd = (text) => {
    const x = Math.max(0, right - measureText(text, TEXT_FONT_SIZE).width - 2);
    drawAbove(drawing, text, x, TEXT_FONT_SIZE, 'mark');
  };
  if (model.repeatCount > 2) drawAtEnd(`Play ${model.repeatCount} times`);
  for (const mark of model.marks ?? []) {
    if (START_SIGNS[mark]) {
      drawAbove(drawing, START_SIGNS[mark], left + opening.width, SIGN_FONT_SIZE, 'mark');
    } else {
      drawAtEnd(getEndText(mark, barTable));
    }
  }
}

function drawTempo(drawing, x, { pulseBeats, pulsesPerMinute }) {
  const isDotted = pulseBeats % 1.5 === 0;
  const notes = {
    0.5: GLYPHS.metronomeEighth,
    1: GLYPHS.metronomeQuarter,
    2: GLYPHS.metronomeHalf,
  };
  const note = notes[isDotted ? pulseBeats / 1.5 : pulseBeats];
  const text = ` = ${pulsesPerMinute}`;
  const tag = { role: 'tempo' };
  const right = x + 20 + measureText(text, TEXT_FONT_SIZE).width;
  const y = Math.min(-14, drawing.skyline.getEdge(ABOVE, x, right) - 7);
  let textX = drawing.addText(note, x, y - 3, METRONOME_FONT_SIZE, tag);
  if (isDotted) textX = drawing.addText(GLYPHS.dot, textX + 2, y - 4, METRONOME_FONT_SIZE, tag);
  drawing.addText(text, textX, y, TEXT_FONT_SIZE, tag);
}

/** Draws first and second endings, all at one height. */
function drawVoltas(drawing, frames, barTable) {
  const voltaFrames = frames.filter(({ model }) => model.volta);
  const edges = voltaFrames.map(({ left, right }) => drawing.skyline.getEdge(ABOVE, left, right));
  const y = Math.min(-8, ...edges) - VOLTA_HEIGHT - 2;
  for (const { model, left, right, opening } of voltaFrames) {
    const label = model.volta.join(', ');
    const isStart = barTable[model.bar - 2]?.volta?.join(', ') !== label;
    const isEnd = barTable[model.bar]?.volta?.join(', ') !== label;
    const startX =
      left + (isStart || left === frames[0].left ? opening.width : 0) + (isStart ? 2 : 0);
    const endX = right - (isEnd ? 2 : 0);
    drawing.addLine(startX, y, endX, y, VOLTA_THICKNESS);
    if (isStart) {
      drawing.addLine(startX, y, startX, y + VOLTA_HEIGHT, VOLTA_THICKNESS);
      drawing.addText(`${label}.`, startX + 5, y + 15, TEXT_FONT_SIZE, { role: 'volta' });
    }
    if (isEnd && model.repeatEnd) drawing.addLine(endX, y, endX, y + VOLTA_HEIGHT, VOLTA_THICKNESS);
  }
}

/**
 * Draws what stands above the top staff: bar numbers, jump marks, endings and tempo marks.
 * A strip unrolls repeats and has its own tempo control, so it gets only the numbers.
 */
export function drawBarMarks(drawing, frames, notation, { numbersEveryBar, isStrip }) {
  frames.forEach(({ model: { displayNumber }, left }, index) => {
    if (index === 0 && !isStrip) {
      if (displayNumber > 1)
        drawAbove(drawing, String(displayNumber), left, BAR_NUMBER_FONT_SIZE, 'barNumber');
    } else if (numbersEveryBar && displayNumber > 0) {
      drawBoxedNumber(drawing, String(displayNumber), left);
    }
  });
  if (isStrip) return;
  frames.forEach((frame) => drawJumpMarks(drawing, frame, notation.barTable));
  drawVoltas(drawing, frames, notation.barTable);
  for (const { model, left, opening } of frames) {
    const tempoMark = notation.tempoMarks.get(model.bar);
    if (tempoMark) drawTempo(drawing, left + Math.max(0, opening.width - 18), tempoMark);
  }
}
