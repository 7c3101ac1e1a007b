// A note-off this soon after a key is struck again belongs to the key's previous note.
const MAX_LEGATO_OVERLAP_BEATS = 1 / 8;
const UNRELEASED_DURATION_BEATS = 1;
// No piano string sounds for longer than this, so a longer note is stuck or a synthesiser's drone.
const MAX_HELD_BEATS = 32;
const SHORTENED_DURATION_BEATS = 4;

function groupByKey(events) {
  const eventsByKey = new Map();
  for (const event of events) {
    if (event.type !== 'noteOn' && event.type !== 'noteOff') continue;
    if (!eventsByKey.has(event.noteNumber)) eventsByKey.set(event.noteNumber, []);
    eventsByKey.get(event.noteNumber).push(event);
  }
  return [...eventsByKey.values()];
}

/** Returns the note-ons of one key, and the tick of each one's note-off, or null if it has none. */
function matchReleases(keyEvents, ticksPerBeat) {
  const noteOns = [];
  const releaseTicks = [];
  keyEvents.forEach((event, index) => {
    if (event.type === 'noteOn') noteOns.push(event);
    if (event.type === 'noteOn' || releaseTicks.length === noteOns.length) return;
    const overlapTicks = event.absoluteTime - noteOns[noteOns.length - 1].absoluteTime;
    const releasesOldestNote =
      keyEvents[index + 1]?.type === 'noteOff' ||
      overlapTicks <= MAX_LEGATO_OVERLAP_BEATS * ticksPerBeat;
    // Otherwise the older notes lack a note-off, and this one belongs to the newest.
    while (!releasesOldestNote && releaseTicks.length < noteOns.length - 1) releaseTicks.push(null);
    releaseTicks.push(event.absoluteTime);
  });
  return { noteOns, releaseTicks };
}

function getEndTick(startTick, releaseTick, nextStartTick, ticksPerBeat) {
  let endTick = releaseTick ?? startTick + UNRELEASED_DURATION_BEATS * ticksPerBeat;
  if (nextStartTick > startTick) endTick = Math.min(endTick, nextStartTick);
  const isTooLong = endTick - startTick > MAX_HELD_BEATS * ticksPerBeat;
  return isTooLong ? startTick + SHORTENED_DURATION_BEATS * ticksPerBeat : endTick;
}

/**
 * Returns `{noteOns, noteOffs}` for each key of one channel's `events`, with exactly one note-off
 * for each note-on, at the same index. A note ends no later than the next strike of its key.
 */
export function pairNoteEvents(events, ticksPerBeat) {
  return groupByKey(events).map((keyEvents) => {
    const { noteOns, releaseTicks } = matchReleases(keyEvents, ticksPerBeat);
    const noteOffs = noteOns.map(({ noteNumber, absoluteTime }, index) => ({
      type: 'noteOff',
      noteNumber,
      velocity: 0,
      absoluteTime: getEndTick(
        absoluteTime,
        releaseTicks[index],
        noteOns[index + 1]?.absoluteTime,
        ticksPerBeat
      ),
    }));
    return { noteOns, noteOffs };
  });
}
