import { frameLine } from '../engraving/spaceBars';

// Ideal gaps may shrink to this share before a bar moves to the next system.
const MIN_STRETCH = 0.85;
const MIN_PAGE_STRETCH = 0.72;
const MAX_BARS_PER_SYSTEM = 9;

/** Returns the line spec of a system of the written bars `firstBar` to `lastBar`. */
export function createSystemSpec(notation, firstBar, lastBar) {
  return {
    bars: Array.from({ length: lastBar - firstBar + 1 }, (_, index) => firstBar + index),
    previousBar: firstBar > 1 ? firstBar - 1 : undefined,
    nextBar: lastBar < notation.barCount ? lastBar + 1 : undefined,
    hasHeader: true,
  };
}

/** Returns the spec of the longest system from `firstBar` that fits `width`: one bar at least. */
export function fitSystem(notation, firstBar, width, lastAllowedBar = notation.barCount) {
  const maxLastBar = Math.min(lastAllowedBar, firstBar + MAX_BARS_PER_SYSTEM - 1);
  let spec = createSystemSpec(notation, firstBar, firstBar);
  for (let lastBar = firstBar + 1; lastBar <= maxLastBar; lastBar++) {
    const longerSpec = createSystemSpec(notation, firstBar, lastBar);
    if (frameLine(notation, longerSpec).getWidth(MIN_STRETCH) > width) break;
    spec = longerSpec;
  }
  return spec;
}

/** Returns up to `systemCount` consecutive system specs from `firstBar`, without reading further. */
export function fitSystems(notation, firstBar, width, systemCount) {
  const specs = [];
  for (
    let bar = firstBar;
    bar && specs.length < systemCount;
    bar = specs[specs.length - 1].nextBar
  ) {
    specs.push(fitSystem(notation, bar, width));
  }
  return specs;
}

function getSystemCost(notation, spec, line, width) {
  const logStretch = Math.log(width / (1.08 * line.getWidth(1)));
  const lastEntry = notation.barTable[spec.bars[spec.bars.length - 1] - 1];
  const nextEntry = notation.barTable[spec.nextBar - 1];
  const endsSection =
    !nextEntry || nextEntry.repeatStart || (lastEntry.repeatEnd && !nextEntry.volta);
  const separatesUpbeat =
    nextEntry && lastEntry.repeatStart && lastEntry.durationBeats < nextEntry.durationBeats;
  return logStretch ** 2 + (endsSection ? 0 : 0.03) + (separatesUpbeat ? 0.2 : 0);
}

/**
 * Breaks the whole piece into systems that are as evenly filled as possible, the last included.
 * Yields progress and returns the system specs.
 */
export function* breakAllSystems(notation, width) {
  const bestBreaks = [{ cost: 0 }];
  for (let lastBar = 1; lastBar <= notation.barCount; lastBar++) {
    const minFirstBar = Math.max(1, lastBar - MAX_BARS_PER_SYSTEM + 1);
    for (let firstBar = lastBar; firstBar >= minFirstBar; firstBar--) {
      const spec = createSystemSpec(notation, firstBar, lastBar);
      const line = frameLine(notation, spec);
      if (firstBar < lastBar && line.getWidth(MIN_PAGE_STRETCH) > width) break;
      const cost = bestBreaks[firstBar - 1].cost + getSystemCost(notation, spec, line, width);
      if (!bestBreaks[lastBar] || cost < bestBreaks[lastBar].cost)
        bestBreaks[lastBar] = { cost, spec };
    }
    yield lastBar / notation.barCount;
  }
  const specs = [];
  for (let bar = notation.barCount; bar; bar = bestBreaks[bar].spec.previousBar) {
    specs.push(bestBreaks[bar].spec);
  }
  return specs.reverse();
}
