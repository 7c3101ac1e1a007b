/** The order of every note list: by `startBeat`, then `pitch`. */
export function compareNotes(left, right) {
  return left.startBeat - right.startBeat || left.pitch - right.pitch;
}

/** Rounds a position or length in beats to 6 decimals, so that equal tuplet positions are equal. */
export function roundBeats(beats) {
  return Math.round(beats * 1e6) / 1e6;
}
