import { isSameTime } from '../model/meterTree';
import { UP } from '../model/orientVoices';
import { getPositionY, STAFF_HEIGHT } from './glyphs';
import { getHeadWidth } from './measureBar';

const STEM_THICKNESS = 1.5;
const BEAM_THICKNESS = 5;
const BEAM_SPACING = 7.5;
const HOOK_LENGTH = 10;
const QUARTER_SPACE = 2.5;
const MAX_RISE = 12.5;
const MAX_SLOPE = 0.2;
// From the nearest head to the centre of the outer beam, for one or two beams.
const STEM_LENGTHS = { normal: [30, 32.5], short: [25, 30] };

function describeStem({ event, x }) {
  const { heads, stemDirection, valueBeats } = event;
  const [lowY, highY] = [heads[0], heads[heads.length - 1]].map((head) =>
    getPositionY(head.position)
  );
  const isUp = stemDirection === UP;
  return {
    event,
    x: x + (isUp ? getHeadWidth(event) - STEM_THICKNESS / 2 : STEM_THICKNESS / 2),
    // Distances along the stem's direction, from y = 0.
    base: isUp ? -lowY : highY,
    reach: isUp ? -highY : lowY,
    beamCount: Math.round(-Math.log2(valueBeats)),
  };
}

/** The beam follows the outer notes gently, and is level if an inner note is nearest to it. */
function getRise(stems) {
  const [first, last] = [stems[0], stems[stems.length - 1]];
  const endReach = Math.max(first.reach, last.reach);
  if (stems.slice(1, -1).some(({ reach }) => reach >= endReach)) return 0;
  const interval = last.reach - first.reach;
  const rise = Math.min(Math.abs(interval) / 2, MAX_RISE, (last.x - first.x) * MAX_SLOPE);
  return Math.sign(interval) * Math.round(rise / QUARTER_SPACE) * QUARTER_SPACE;
}

/** Rounds a beam end outwards so that inside the staff it touches a line, leaving no thin wedge. */
function snapToStaffLines(distance) {
  const snapped = Math.ceil(distance / QUARTER_SPACE - 0.01) * QUARTER_SPACE;
  return Math.abs(snapped % 10) === 5 ? snapped + QUARTER_SPACE : snapped;
}

/** Returns the function from x to the distance of the outer beam's centre. */
function positionBeam(stems, sign) {
  const [first, last] = [stems[0], stems[stems.length - 1]];
  const rise = getRise(stems);
  const getRiseAt = (x) => (rise * (x - first.x)) / (last.x - first.x);
  const reaches = stems.map(({ x, reach }) => reach - getRiseAt(x));
  const nearest = Math.max(...reaches);
  const middleLine = (sign * STAFF_HEIGHT) / 2;
  const isShort = nearest - Math.min(...reaches) > 15 || nearest > middleLine + 5;
  const beamCount = Math.max(...stems.map((stem) => stem.beamCount));
  const length =
    STEM_LENGTHS[isShort ? 'short' : 'normal'][Math.min(beamCount, 2) - 1] +
    Math.max(0, beamCount - 2) * BEAM_SPACING;
  const minDistance = first.event.isShared ? -Infinity : middleLine - Math.min(0, rise);
  const start = snapToStaffLines(Math.max(nearest + length, minDistance));
  const end = rise === 0 ? start : snapToStaffLines(start + rise);
  return (x) => start + ((end - start) * (x - first.x)) / (last.x - first.x);
}

/** A long run of 32nd notes shows its eighths by keeping only the outer beam between them. */
function sharesBeam(stems, index, level) {
  const [left, right] = [stems[index], stems[index + 1]];
  if (!left || !right || Math.min(left.beamCount, right.beamCount) < level) return false;
  const { start, tuplet } = right.event;
  const startsEighth = !tuplet && isSameTime(start * 2, Math.round(start * 2));
  return !(level > 1 && startsEighth && stems.length > 6 && left.beamCount > 2);
}

/** A hook points towards the note with which its own note completes a longer value. */
function getHookDirection(stems, index, level) {
  if (index === 0 || index === stems.length - 1) return index === 0 ? 1 : -1;
  const pairCount = stems[index].event.start * 2 ** (level - 1);
  return isSameTime(pairCount, Math.round(pairCount)) ? 1 : -1;
}

function listBeamSpans(stems, level) {
  const spans = [];
  stems.forEach(({ x, beamCount }, index) => {
    if (beamCount < level) return;
    if (sharesBeam(stems, index - 1, level)) spans[spans.length - 1][1] = x;
    else if (sharesBeam(stems, index, level)) spans.push([x, x]);
    else spans.push([x, x + getHookDirection(stems, index, level) * HOOK_LENGTH]);
  });
  return spans;
}

/** Draws the stems and beams of a group of `placements` whose heads are already drawn. */
export function drawBeam(drawing, placements) {
  const stems = placements.map(describeStem);
  const sign = placements[0].event.stemDirection === UP ? -1 : 1;
  const getDistance = positionBeam(stems, sign);
  for (const { x, base } of stems) {
    drawing.addLine(x, sign * (base + 1), x, sign * getDistance(x), STEM_THICKNESS);
  }
  for (let level = 1; stems.some(({ beamCount }) => beamCount >= level); level++) {
    const getY = (x) => sign * (getDistance(x) - (level - 1) * BEAM_SPACING);
    for (const span of listBeamSpans(stems, level)) {
      const left = Math.min(...span) - STEM_THICKNESS / 2;
      const right = Math.max(...span) + STEM_THICKNESS / 2;
      drawing.addBeam(left, getY(left), right, getY(right), BEAM_THICKNESS);
    }
  }
}
