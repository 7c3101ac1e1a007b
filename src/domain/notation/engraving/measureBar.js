import { DOWN, UP } from '../model/orientVoices';
import { getChordStamp } from './chordStamps';
import { getGlyph, GLYPHS } from './glyphs';
import { LEDGER_OVERHANG } from './moveStamp';
import { CLEF_CHANGE_WIDTH } from './signatures';

export const DOT_SPACING = 6;

const FLAG_WIDTH = 9;
const COLUMN_PADDING = 5;
const BAR_LINE_PADDING = 9;
const TIE_LENGTH = 13;
const QUARTER_NOTE_SPACE = 38;
const TWO_VOICE_SPACING_FACTOR = 1.15;
const TIME_RESOLUTION = 1920;

export function getHeadWidth({ valueBeats, heads }) {
  return getGlyph(valueBeats === 4 && heads.length ? GLYPHS.wholeHead : GLYPHS.blackHead).advance;
}

function hasSecond({ heads }) {
  return heads.some((head, index) => index > 0 && head.position - heads[index - 1].position < 2);
}

function getDisplacedWidth(event, stemDirection) {
  return event.stemDirection === stemDirection && hasSecond(event) ? getHeadWidth(event) : 0;
}

/** Returns how far right each voice moves so that heads and stems that start together clear. */
function getVoiceShifts(events) {
  const [upper, lower] = events;
  if (!lower || upper.heads.length === 0 || lower.heads.length === 0) return [0, 0];
  const upperHead = upper.heads[0];
  const lowerHead = lower.heads[lower.heads.length - 1];
  const distance = upperHead.position - lowerHead.position;
  const sharesHead =
    upperHead.note.pitch === lowerHead.note.pitch &&
    Math.max(upper.valueBeats, 1) === Math.max(lower.valueBeats, 1) &&
    !hasSecond(upper) &&
    !hasSecond(lower);
  if (distance > 1 || sharesHead) return [0, 0];
  const clearance = getDisplacedWidth(upper, UP) + getDisplacedWidth(lower, DOWN);
  if (distance === 1) return [0, getHeadWidth(upper) - 1 + clearance];
  return [getHeadWidth(lower) + 2, 0];
}

/** A cell is what one staff starts in a column, with its extents left and right of the column. */
function measureCell(events) {
  const chords = events.filter((event) => event.heads.length > 0);
  const cell = { events, chords, xShifts: getVoiceShifts(events), left: 0, right: 0, dotOffset: 0 };
  events.forEach((event, index) => {
    const headRight = cell.xShifts[index] + getHeadWidth(event) + getDisplacedWidth(event, UP);
    const hasUpFlag = event.valueBeats < 1 && event.stemDirection === UP && !event.isBeamed;
    const flagRight = cell.xShifts[index] + getHeadWidth(event) + (hasUpFlag ? FLAG_WIDTH : 0);
    cell.left = Math.max(cell.left, getDisplacedWidth(event, DOWN) - cell.xShifts[index]);
    cell.dotOffset = Math.max(cell.dotOffset, headRight + 3, event.dotCount ? flagRight + 1 : 0);
    const hasLedgerLine = event.heads.some((head) => Math.abs(head.position) > 5);
    cell.right = Math.max(cell.right, headRight + (hasLedgerLine ? LEDGER_OVERHANG : 0), flagRight);
    if (event.heads.some((head) => head.isTied)) {
      cell.right = Math.max(cell.right, headRight + TIE_LENGTH);
    }
  });
  const dotCount = Math.max(...events.map((event) => event.dotCount));
  if (dotCount > 0) cell.right = Math.max(cell.right, cell.dotOffset + dotCount * DOT_SPACING - 2);

  const hasModifiers = chords.some(
    ({ heads, graceHeads }) =>
      graceHeads.length > 0 || heads.some((head) => head.accidental !== undefined)
  );
  if (hasModifiers) cell.left = Math.max(cell.left, getChordStamp(cell).modifierWidth);
  cell.newClef = events.find((event) => event.newClef)?.newClef;
  if (cell.newClef) cell.left += CLEF_CHANGE_WIDTH + 2;
  return cell;
}

function listColumns({ staves, span }) {
  const columnsByTime = new Map();
  const getColumn = (start) => {
    const time = Math.round(start * TIME_RESOLUTION);
    if (!columnsByTime.has(time)) columnsByTime.set(time, { start, events: staves.map(() => []) });
    return columnsByTime.get(time);
  };
  getColumn(span.start);
  staves.forEach(({ voices }, staffIndex) => {
    for (const { events } of voices) {
      for (const event of events) {
        if (!event.isHidden) getColumn(event.start).events[staffIndex].push(event);
      }
    }
  });
  return [...columnsByTime.values()]
    .sort((first, second) => first.start - second.start)
    .map(({ start, events }) => ({
      start,
      shortestBeats: Math.min(...events.flat().map((event) => event.end - event.start)),
      cells: events.map((cellEvents) => (cellEvents.length > 0 ? measureCell(cellEvents) : null)),
    }));
}

/** A column's share of the width of its shortest note, which grows as the root of its length. */
function getIdealGap(gapBeats, shortestBeats) {
  const noteBeats = Number.isFinite(shortestBeats) ? Math.max(shortestBeats, gapBeats) : gapBeats;
  return gapBeats > 0 ? (QUARTER_NOTE_SPACE * gapBeats) / Math.sqrt(noteBeats) : 0;
}

const measurements = new WeakMap();

/**
 * Returns the bar's `{leadIn, columns}`. A column is the events that start together; it has the
 * `idealGap` and the `minGap` to the next column or the bar line.
 */
export function measureBar(barModel) {
  if (measurements.has(barModel)) return measurements.get(barModel);
  const columns = listColumns(barModel);
  const spacingFactor = barModel.staves.some(({ voices }) => voices.length > 1)
    ? TWO_VOICE_SPACING_FACTOR
    : 1;
  let overhangs = barModel.staves.map(() => 0);
  columns.forEach((column, index) => {
    const next = columns[index + 1];
    overhangs = overhangs.map((overhang, staff) =>
      Math.max(overhang, column.cells[staff]?.right ?? 0)
    );
    const clearances = overhangs.map((overhang, staff) => {
      if (!next) return overhang + BAR_LINE_PADDING;
      return next.cells[staff] ? overhang + COLUMN_PADDING + next.cells[staff].left : 0;
    });
    const gapBeats = (next?.start ?? barModel.span.end) - column.start;
    column.minGap = Math.max(COLUMN_PADDING, ...clearances);
    column.idealGap = getIdealGap(gapBeats, column.shortestBeats) * spacingFactor;
    overhangs = overhangs.map((overhang) => overhang - column.minGap);
  });
  const firstLeft = Math.max(...columns[0].cells.map((cell) => cell?.left ?? 0));
  const measurement = { leadIn: Math.max(13, firstLeft + 6), columns };
  measurements.set(barModel, measurement);
  return measurement;
}
