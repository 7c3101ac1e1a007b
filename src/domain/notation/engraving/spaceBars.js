import { sumValues } from '../model/meterTree';
import { measureBar } from './measureBar';
import { CLEF_CHANGE_WIDTH, layOutSignatures } from './signatures';

export const BRACE_WIDTH = 14;

const BAR_LINE_WIDTHS = { single: 0, double: 4, final: 9, repeat: 15 };
const REPEAT_START_WIDTH = 11;
const REPEAT_START_PADDING = 12;
const SECTION_END_MARKS = ['fine', 'daCapo', 'dalSegno'];
const BISECTION_STEP_COUNT = 14;
const MAX_STRETCH = 40;

function getBarLineType(notation, { bar, repeatEnd, keyFifths, marks = [] }) {
  if (repeatEnd) return 'repeat';
  if (bar === notation.barCount) return 'final';
  const endsSection = marks.some((mark) => SECTION_END_MARKS.includes(mark));
  return endsSection || notation.barTable[bar].keyFifths !== keyFifths ? 'double' : 'single';
}

/** Lays out the signatures of `model` that differ from `previous`, or a system's whole header. */
export function layOutOpening(notation, model, previous, isHeader) {
  const changesKey = previous !== undefined && previous.keyFifths !== model.keyFifths;
  const changesMeter = previous?.timeSig !== model.timeSig && (isHeader || previous !== undefined);
  return layOutSignatures({
    clefs: model.staves.map((staff) => staff.startClef),
    hasClef: isHeader,
    keyFifths: isHeader || changesKey ? model.keyFifths : undefined,
    cancelledFifths: changesKey && !isHeader ? previous.keyFifths : undefined,
    timeSig: changesMeter && notation.hasTimeSig ? model.timeSig : undefined,
  });
}

/** Describes the horizontal parts of one bar, given the bars that are read before and after it. */
function frameBar(notation, bar, { previousBar, nextBar, isHeader }) {
  const model = notation.getBar(bar);
  const opening = layOutOpening(notation, model, notation.barTable[previousBar - 1], isHeader);
  const repeatPadding = opening.width > 0 ? REPEAT_START_PADDING : 0;
  const endClefs = model.staves.map(({ endClef }, staffIndex) => {
    if (!nextBar) return null;
    const { clef } = notation.parts[staffIndex].getRegister(
      notation.barTable[nextBar - 1].startBeat
    );
    return clef === endClef ? null : clef;
  });
  const barLineType = getBarLineType(notation, model);
  return {
    ...measureBar(model),
    model,
    opening,
    endClefs,
    barLineType,
    repeatOffset: opening.width + repeatPadding,
    openingWidth: opening.width + (model.repeatStart ? repeatPadding + REPEAT_START_WIDTH : 0),
    closingWidth: BAR_LINE_WIDTHS[barLineType] + (endClefs.some(Boolean) ? CLEF_CHANGE_WIDTH : 0),
  };
}

function getGaps({ columns }, stretch) {
  return columns.map(({ minGap, idealGap }) => Math.max(minGap, idealGap * stretch));
}

function getFrameWidth(frame, stretch) {
  return (
    frame.openingWidth + frame.leadIn + sumValues(getGaps(frame, stretch)) + frame.closingWidth
  );
}

/**
 * Frames a line of music: `{bars, previousBar?, nextBar?, hasHeader}`. A line with a header is a
 * system; one without is a tile of a continuous strip.
 */
export function frameLine(notation, { bars, previousBar, nextBar, hasHeader }) {
  const frames = bars.map((bar, index) =>
    frameBar(notation, bar, {
      previousBar: bars[index - 1] ?? previousBar,
      nextBar: bars[index + 1] ?? nextBar,
      isHeader: hasHeader && index === 0,
    })
  );
  const lastEntry = notation.barTable[bars[bars.length - 1] - 1];
  const nextEntry = notation.barTable[nextBar - 1];
  const hasCourtesy =
    hasHeader &&
    nextEntry &&
    (nextEntry.keyFifths !== lastEntry.keyFifths || nextEntry.timeSig !== lastEntry.timeSig);
  const courtesy = hasCourtesy
    ? layOutOpening(notation, notation.getBar(nextBar), lastEntry, false)
    : null;
  const left = hasHeader && notation.parts.length > 1 ? BRACE_WIDTH : 0;
  const fixedWidth = left + (courtesy ? courtesy.width + 6 : 0);
  return {
    frames,
    courtesy,
    left,
    /** `stretch` multiplies the ideal gaps: 1 is the natural width and 0 the tightest. */
    getWidth: (stretch) =>
      fixedWidth + sumValues(frames.map((frame) => getFrameWidth(frame, stretch))),
  };
}

/** Returns the stretch at which `line` fills `width`, or 0 if even its tightest form is wider. */
export function findStretch(line, width) {
  if (line.getWidth(0) >= width) return 0;
  let [low, high] = [0, 1];
  while (high < MAX_STRETCH && line.getWidth(high) < width) [low, high] = [high, high * 2];
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const middle = (low + high) / 2;
    if (line.getWidth(middle) < width) low = middle;
    else high = middle;
  }
  return low;
}

/** Gives each frame of `line` its `left`, `right` and `columnXs`. */
export function positionFrames(line, stretch) {
  let x = line.left;
  return line.frames.map((frame) => {
    const left = x;
    x += frame.openingWidth + frame.leadIn;
    const columnXs = getGaps(frame, stretch).map((gap) => {
      x += gap;
      return x - gap;
    });
    x += frame.closingWidth;
    return { ...frame, left, right: x, columnXs };
  });
}
