import { isSameTime } from '../../src/domain/notation/model/meterTree';

const DOT_FACTORS = [1, 1.5, 1.75];

function getWrittenBeats({ valueBeats, dotCount, tuplet }) {
  const ratio = tuplet ? (tuplet.end - tuplet.start) / (tuplet.count * tuplet.unit) : 1;
  return valueBeats * DOT_FACTORS[dotCount] * ratio;
}

/** True if the written values of `events` follow each other without a gap and fill `span`. */
export function fillsBar(events, span) {
  if (events[0].isBarRest) return events.length === 1;
  const roundingBeats = 1 / 32;
  return (
    Math.abs(events[0].start - span.start) < roundingBeats &&
    Math.abs(events[events.length - 1].end - span.end) < roundingBeats &&
    events.every(
      (event, index) =>
        isSameTime(getWrittenBeats(event), event.end - event.start) &&
        (index === 0 || isSameTime(event.start, events[index - 1].end))
    )
  );
}

export function listGlyphs(lines, role) {
  return lines.flatMap((line) =>
    line.layers.flatMap((layer) => layer.glyphs.filter((item) => item.role === role))
  );
}

export function listUndrawnNotes(lines, notes) {
  const drawnIds = new Set(listGlyphs(lines, 'head').flatMap((item) => item.noteIds));
  return notes.filter((note) => !drawnIds.has(note.id));
}

function listBoxes({ y: offset, glyphs, lines }) {
  return [
    ...glyphs.map(({ glyph, x, y, role }) => ({
      role,
      left: x + glyph.left,
      right: x + glyph.right,
      top: offset + y + glyph.top,
      bottom: offset + y + glyph.bottom,
    })),
    ...lines.map(({ x1, y1, x2, y2 }) => ({
      left: Math.min(x1, x2),
      right: Math.max(x1, x2),
      top: offset + Math.min(y1, y2),
      bottom: offset + Math.max(y1, y2),
    })),
  ];
}

/** Counts the finger numbers of `line` whose box meets that of another glyph or of a stroke. */
export function countFingerCollisions(line) {
  const boxes = line.layers.flatMap(listBoxes);
  const intersects = (first, second) =>
    first !== second &&
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom;
  return boxes.filter(
    (box) => box.role === 'finger' && boxes.some((other) => intersects(box, other))
  ).length;
}
