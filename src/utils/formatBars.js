/** Returns the printed number of the written `bar`. */
export function getBarNumber(song, bar) {
  return song.barTable[bar - 1]?.displayNumber ?? bar;
}

/** Formats `[a, b]` in printed numbers: "3–4", or "3" for one bar. */
export function formatBarNumbers(song, [firstBar, lastBar]) {
  const firstNumber = getBarNumber(song, firstBar);
  return firstBar === lastBar ? `${firstNumber}` : `${firstNumber}–${getBarNumber(song, lastBar)}`;
}

/** Formats `[a, b]` as "bars 3–4" or "bar 3". */
export function formatBarRange(song, range) {
  return `${range[0] === range[1] ? 'bar' : 'bars'} ${formatBarNumbers(song, range)}`;
}
