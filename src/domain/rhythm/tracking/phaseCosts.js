export const PHASE_BIN_COUNT = 96;

function buildTable(positions, tolerancePhase, strayCost) {
  return Float64Array.from({ length: PHASE_BIN_COUNT }, (_, bin) => {
    let cost = strayCost;
    for (const [phase, positionCost] of positions) {
      const error = ((bin + 0.5) / PHASE_BIN_COUNT - phase) / tolerancePhase;
      cost = Math.min(cost, positionCost + (error * error) / 2);
    }
    return cost;
  });
}

/** Returns the cost of an onset by its phase in a pulse, for binary and for ternary subdivision. */
export function buildPhaseCosts(periodSec, costs) {
  const { half, firstQuarter, quarter, eighth, third, sixth, anticipation } = costs;
  const tolerancePhase = costs.toleranceShare + costs.toleranceSec / periodSec;
  const createPositions = (cost, ...phases) => phases.map((phase) => [phase, cost]);
  const binaryPositions = [
    ...createPositions(anticipation, 0, 1),
    ...createPositions(half, 1 / 2),
    ...createPositions(firstQuarter, 1 / 4),
    ...createPositions(quarter, 3 / 4),
    ...createPositions(eighth, 1 / 8, 3 / 8, 5 / 8, 7 / 8),
  ];
  const ternaryPositions = [
    ...createPositions(anticipation, 0, 1),
    ...createPositions(third, 1 / 3, 2 / 3),
    ...createPositions(sixth, 1 / 6, 1 / 2, 5 / 6),
  ];
  return {
    binaryCosts: buildTable(binaryPositions, tolerancePhase, costs.stray),
    ternaryCosts: buildTable(ternaryPositions, tolerancePhase, costs.stray),
  };
}
