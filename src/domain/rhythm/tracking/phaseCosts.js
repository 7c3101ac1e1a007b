import { TRACKING_COSTS } from './weights';

export const PHASE_BIN_COUNT = 96;

function buildTable(positions, tolerancePhase) {
  return Float64Array.from({ length: PHASE_BIN_COUNT }, (_, bin) => {
    let cost = TRACKING_COSTS.stray;
    for (const [phase, positionCost] of positions) {
      const error = ((bin + 0.5) / PHASE_BIN_COUNT - phase) / tolerancePhase;
      cost = Math.min(cost, positionCost + (error * error) / 2);
    }
    return cost;
  });
}

/** Returns the cost of an onset by its phase in a pulse, for binary and for ternary subdivision. */
export function buildPhaseCosts(periodSec) {
  const { half, firstQuarter, quarter, eighth, third, sixth, anticipation } = TRACKING_COSTS;
  const tolerancePhase = TRACKING_COSTS.toleranceShare + TRACKING_COSTS.toleranceSec / periodSec;
  const at = (cost, ...phases) => phases.map((phase) => [phase, cost]);
  const binaryPositions = [
    ...at(anticipation, 0, 1),
    ...at(half, 1 / 2),
    ...at(firstQuarter, 1 / 4),
    ...at(quarter, 3 / 4),
    ...at(eighth, 1 / 8, 3 / 8, 5 / 8, 7 / 8),
  ];
  const ternaryPositions = [
    ...at(anticipation, 0, 1),
    ...at(third, 1 / 3, 2 / 3),
    ...at(sixth, 1 / 6, 1 / 2, 5 / 6),
  ];
  return {
    binaryCosts: buildTable(binaryPositions, tolerancePhase),
    ternaryCosts: buildTable(ternaryPositions, tolerancePhase),
  };
}
