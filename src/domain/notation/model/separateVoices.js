/**
 * A segment is the part of a note inside one bar: `{note, start, end, isTiedIn, isTiedOut}`.
 */

const TIME_TOLERANCE = 0.013;
const BEAM_WIDTH = 5;
const COSTS = {
  mixedLengths: 5,
  splitChord: 1.2,
  truncation: 6,
  carriedTie: 6,
  crossing: 2.5,
  semitone: 0.06,
  gap: 1.2,
  newVoice: 2.5,
  sourceVoiceChange: 1.5,
};

/** Groups segments, sorted by `start`, into the sets that begin together. */
export function groupByOnset(segments) {
  const groups = [];
  for (const segment of segments) {
    const group = groups[groups.length - 1];
    if (group && segment.start - group[0].start < TIME_TOLERANCE) group.push(segment);
    else groups.push([segment]);
  }
  return groups;
}

function haveSameEnd(first, second) {
  return Math.abs(first.end - second.end) < TIME_TOLERANCE;
}

/**
 * Without source voices, keys of a chord that are all released by the next onset share one length:
 * their differences come from the player's touch, not from the counterpoint.
 */
function equaliseReleases(groups) {
  return groups.map((group, index) => {
    const nextStart = groups[index + 1]?.[0].start ?? Infinity;
    const released = group.filter(
      ({ note, end, isTiedOut }) =>
        note.voice === undefined && !isTiedOut && end < nextStart + TIME_TOLERANCE
    );
    const end = Math.max(...released.map((segment) => segment.end));
    return group.map((segment) => (released.includes(segment) ? { ...segment, end } : segment));
  });
}

function isHomophonic(groups) {
  return groups.every((group, index) => {
    const nextStart = groups[index + 1]?.[0].start ?? Infinity;
    return group.every(
      (segment) => haveSameEnd(segment, group[0]) && segment.end < nextStart + TIME_TOLERANCE
    );
  });
}

function describeChord(segments) {
  if (segments.length === 0) return null;
  const end = Math.max(...segments.map((segment) => segment.end));
  return {
    segments,
    start: segments[0].start,
    end,
    lowPitch: segments[0].note.pitch,
    highPitch: segments[segments.length - 1].note.pitch,
    sourceVoice: segments[0].note.voice,
    isTiedOut: segments.some((segment) => segment.isTiedOut),
    hasMixedLengths: segments.some((segment) => !haveSameEnd(segment, { end })),
  };
}

function getAppendCost(previous, chord) {
  if (!chord) return 0;
  const cost = chord.hasMixedLengths ? COSTS.mixedLengths : 0;
  if (!previous) return cost + COSTS.newVoice;
  const leap =
    Math.abs(chord.lowPitch - previous.lowPitch) + Math.abs(chord.highPitch - previous.highPitch);
  const lineCost =
    (COSTS.semitone * leap) / 2 +
    (chord.sourceVoice === previous.sourceVoice ? 0 : COSTS.sourceVoiceChange);
  const overlap = previous.end - chord.start;
  if (overlap < -TIME_TOLERANCE) return cost + lineCost + COSTS.gap;
  if (overlap < TIME_TOLERANCE) return cost + lineCost;
  if (previous.isTiedOut) return cost + lineCost + COSTS.carriedTie;
  // A brief overlap in a performance is legato, but a source's own voices are meant as written.
  const lostShare = overlap / (previous.end - previous.start);
  const severity =
    chord.sourceVoice === undefined ? lostShare * Math.min(1, overlap) : lostShare + 0.5;
  return cost + lineCost + COSTS.truncation * severity;
}

function getPairCost(upper, lower, time) {
  if (!upper || !lower) return 0;
  const isConcurrent = Math.min(upper.end, lower.end) > time + TIME_TOLERANCE;
  const isCrossed = upper.highPitch < lower.highPitch;
  const crossingCost = isCrossed ? COSTS.crossing * (isConcurrent ? 1 : 0.1) : 0;
  const isSplitChord =
    Math.abs(upper.start - lower.start) < TIME_TOLERANCE &&
    upper.start > time - TIME_TOLERANCE &&
    haveSameEnd(upper, lower) &&
    (upper.sourceVoice === undefined || upper.sourceVoice === lower.sourceVoice);
  return crossingCost + (isSplitChord ? COSTS.splitChord : 0);
}

/** Lists the ways to share one onset between the voices: by pitch, and by length. */
function listSplits(group) {
  const sorted = [...group].sort((first, second) => first.note.pitch - second.note.pitch);
  const splits = [];
  for (let index = 0; index <= sorted.length; index++) {
    splits.push([sorted.slice(index), sorted.slice(0, index)]);
  }
  const endingWithTop = sorted.filter((segment) => haveSameEnd(segment, sorted[sorted.length - 1]));
  const others = sorted.filter((segment) => !endingWithTop.includes(segment));
  if (others.length > 0) splits.push([endingWithTop, others], [others, endingWithTop]);
  return splits.map((split) => split.map(describeChord));
}

function extendPath(path, chords, time) {
  const lastChords = chords.map((chord, index) => chord ?? path.lastChords[index]);
  const cost =
    path.cost +
    getAppendCost(path.lastChords[0], chords[0]) +
    getAppendCost(path.lastChords[1], chords[1]) +
    getPairCost(lastChords[0], lastChords[1], time);
  return { cost, chords, lastChords, previous: path };
}

/** Shares one staff's segments of a bar between one voice, or an upper and a lower one. */
export function separateVoices(segments) {
  const groups = equaliseReleases(groupByOnset(segments));
  if (isHomophonic(groups)) return [groups.flat()];

  let paths = [{ cost: 0, lastChords: [null, null], previous: null }];
  for (const group of groups) {
    const splits = listSplits(group);
    paths = paths
      .flatMap((path) => splits.map((chords) => extendPath(path, chords, group[0].start)))
      .sort((first, second) => first.cost - second.cost)
      .slice(0, BEAM_WIDTH);
  }
  const voices = [[], []];
  for (let path = paths[0]; path.previous; path = path.previous) {
    path.chords.forEach((chord, index) => chord && voices[index].unshift(...chord.segments));
  }
  return voices.filter((voice) => voice.length > 0);
}
