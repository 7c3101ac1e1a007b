// Steps that fill the score's caches during a bar. Without them the next bar's engraving would run
// on its downbeat, and delay the keys that are pressed on it.
import { measureBar } from '../../domain/notation/engraving/measureBar';
import { getLayerPaths } from './layerPaths';

const PREFETCHED_BAR_COUNT = 3;

/** Builds and measures the first few of `upcomingBars` that are not among `drawnBars`. */
export function* prefetchBars(notation, upcomingBars, drawnBars) {
  const bars = upcomingBars.filter((bar) => !drawnBars.includes(bar));
  for (const bar of bars.slice(0, PREFETCHED_BAR_COUNT)) {
    const barModel = notation.getBar(bar);
    yield;
    measureBar(barModel);
    yield;
  }
}

export function* prefetchPaths(line) {
  for (const layer of line.layers) {
    yield;
    getLayerPaths(layer);
  }
}
