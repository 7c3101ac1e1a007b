const BEAT_TOLERANCE = 1e-3;

/**
 * Describes `bars` of an engraved line for the cursor, as plain numbers that can be copied to the
 * UI thread: each bar's `beats` and `xs`, ending at the first note of the bar drawn after it.
 */
export function createCursorTrack(bars) {
  return bars.map((bar, index) => ({
    beats: [...bar.columnBeats, bar.endBeat],
    xs: [...bar.columnXs, bars[index + 1]?.columnXs[0] ?? bar.right],
  }));
}

/** Returns the bar of `track` that holds `beat`, looking forwards from `currentIndex`, then back. */
export function findTrackBar(track, currentIndex, beat) {
  'worklet';
  for (let step = 0; step < track.length; step++) {
    const index =
      currentIndex + step < track.length ? currentIndex + step : track.length - 1 - step;
    const { beats } = track[index];
    const shiftedBeat = beat + BEAT_TOLERANCE;
    if (shiftedBeat > beats[0] && shiftedBeat < beats[beats.length - 1]) return track[index];
  }
  return track[currentIndex];
}

function interpolateX({ beats, xs }, firstIndex, lastIndex, beat) {
  'worklet';
  const ratio = (beat - beats[firstIndex]) / (beats[lastIndex] - beats[firstIndex] || 1);
  return xs[firstIndex] + Math.min(1, Math.max(0, ratio)) * (xs[lastIndex] - xs[firstIndex]);
}

/** Returns the x of the cursor, which is on each note at that note's beat. */
export function getCursorX(trackBar, beat) {
  'worklet';
  let index = 0;
  while (index < trackBar.beats.length - 2 && trackBar.beats[index + 1] <= beat) index++;
  return interpolateX(trackBar, index, index + 1, beat);
}

/** Returns an x that crosses the bar at constant speed, for smooth scrolling. */
export function getLinearX(trackBar, beat) {
  'worklet';
  return interpolateX(trackBar, 0, trackBar.beats.length - 1, beat);
}
