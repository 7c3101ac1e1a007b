import BarShade from './BarShade';

/** Marks the bars of `line` that were recognised with low confidence. */
export default function LowConfidenceBars({ line, scale, lowConfidenceBars = [] }) {
  return line.bars
    .filter(({ bar }) => lowConfidenceBars.includes(bar))
    .map((bar) => (
      <BarShade key={bar.bar} bar={bar} scale={scale} endFlag="?" testID="low-confidence-bar" />
    ));
}
