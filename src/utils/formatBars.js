const PICKUP_NUMBER = 0;

/** Returns the printed number of the written `bar`. */
export function getBarNumber(song, bar) {
  return song.barTable[bar - 1]?.displayNumber ?? bar;
}

export function isPickup(song, bar) {
  return getBarNumber(song, bar) === PICKUP_NUMBER;
}

/** Names the bar with a printed `displayNumber` inside a sentence: "bar 3" or "the pickup". */
export function formatBarName(displayNumber) {
  return displayNumber === PICKUP_NUMBER ? 'the pickup' : `bar ${displayNumber}`;
}

/** Formats the written `bar` as a short label: "3" or "Pickup". */
export function formatBarLabel(song, bar) {
  return isPickup(song, bar) ? 'Pickup' : String(getBarNumber(song, bar));
}

/** Formats the written `bar` as a title: "Bar 3" or "Pickup". */
export function formatBarTitle(song, bar) {
  return `${isPickup(song, bar) ? '' : 'Bar '}${formatBarLabel(song, bar)}`;
}

/** Formats `[a, b]` as a short label: "3–4", "3" or "Pickup–2". */
export function formatRangeLabel(song, range) {
  return [...new Set(range)].map((bar) => formatBarLabel(song, bar)).join('–');
}

/** Formats `[a, b]` inside a sentence: "bars 3–4", "bar 3" or "the pickup to bar 2". */
export function formatBarRange(song, range) {
  const bars = [...new Set(range)];
  if (bars.length === 2 && !bars.some((bar) => isPickup(song, bar))) {
    return `bars ${formatRangeLabel(song, range)}`;
  }
  const separator = range[1] === range[0] + 1 ? ' and ' : ' to ';
  return bars.map((bar) => formatBarName(getBarNumber(song, bar))).join(separator);
}

/** Formats ascending written `bars` inside a sentence: "bars 2, 5 and 7" or "the pickup and bar 5". */
export function formatBarList(song, bars) {
  const numbers = bars.map((bar) => getBarNumber(song, bar));
  const items =
    numbers.length === 1 || numbers.includes(PICKUP_NUMBER)
      ? numbers.map(formatBarName)
      : [`bars ${numbers[0]}`, ...numbers.slice(1)];
  return [items.slice(0, -1).join(', '), items[items.length - 1]].filter(Boolean).join(' and ');
}
