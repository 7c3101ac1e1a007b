/** The length in quarter notes of each MusicXML `type` and `beat-unit`. */
export const NOTE_TYPE_BEATS = new Map([
  ['breve', 8],
  ['whole', 4],
  ['half', 2],
  ['quarter', 1],
  ['eighth', 0.5],
  ['16th', 0.25],
  ['32nd', 0.125],
  ['64th', 0.0625],
]);
