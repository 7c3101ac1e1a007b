import { fitSystem } from './breakSystems';

/**
 * Returns the specs of the two systems on screen, top first; one may be null. The system being
 * played stays where it is, and the other one is replaced by whatever is played next.
 */
export function assignSystems(notation, previousSpecs, { currentBar, upcomingBars, width }) {
  const currentIndex = previousSpecs.findIndex((spec) => spec?.bars.includes(currentBar));
  const current = previousSpecs[currentIndex] ?? fitSystem(notation, currentBar, width);
  let other = currentIndex < 0 ? null : previousSpecs[1 - currentIndex];

  const nextBar =
    upcomingBars.find((bar) => !current.bars.includes(bar)) ?? (other ? null : current.nextBar);
  if (nextBar && !other?.bars.includes(nextBar)) {
    // A system that a repeat leads back to stops before the current one, so no bar shows twice.
    const lastAllowedBar = nextBar < current.bars[0] ? current.bars[0] - 1 : notation.barCount;
    other = fitSystem(notation, nextBar, width, lastAllowedBar);
  }
  return currentIndex === 1 ? [other, current] : [current, other];
}
