const MS_PER_MINUTE = 60000;

/** Returns the index of the last item whose `field` is at most `value`, or 0. `items` is sorted. */
export function findLastIndexAtMost(items, field, value) {
  let lowIndex = 0;
  let highIndex = items.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex + 1) >> 1;
    if (items[middleIndex][field] <= value) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}

function buildTempoSegments(tempoMap) {
  const segments = [];
  tempoMap.forEach(({ startBeat, bpm }, index) => {
    const previous = segments[index - 1];
    const startMs = previous
      ? previous.startMs + (startBeat - previous.startBeat) * previous.msPerBeat
      : 0;
    segments.push({ startBeat, startMs, msPerBeat: MS_PER_MINUTE / bpm });
  });
  return segments;
}

/**
 * Indexes an arrangement by written bar, once per lesson. All `Ms` values here and in a timeline are
 * score time: milliseconds at 100% tempo.
 */
export function indexLesson(song, arrangement) {
  const segments = buildTempoSegments(song.tempoMap);

  function convertBeatToMs(beat) {
    const segment = segments[findLastIndexAtMost(segments, 'startBeat', beat)];
    return segment.startMs + (beat - segment.startBeat) * segment.msPerBeat;
  }

  const bars = song.barTable.map(({ startBeat, durationBeats, timeSig }) => {
    const startMs = convertBeatToMs(startBeat);
    const durationMs = convertBeatToMs(startBeat + durationBeats) - startMs;
    return { startBeat, durationBeats, timeSig, startMs, durationMs, notes: [] };
  });
  const noteCounts = { L: 0, R: 0 };
  for (const note of arrangement.notes) {
    bars[note.bar - 1].notes.push(note);
    noteCounts[note.hand] += 1;
  }

  return { bars, playOrder: song.playOrder, noteCounts, convertBeatToMs };
}
