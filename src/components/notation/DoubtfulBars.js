import BarShade from './BarShade';

/** Marks the bars of `line` that recognition was unsure of. */
export default function DoubtfulBars({ line, scale, lowConfidenceBars = [] }) {
  return line.bars
    .filter(({ bar }) => lowConfidenceBars.includes(bar))
    .map((bar) => (
      <BarShade key={bar.bar} bar={bar} scale={scale} endFlag="?" testID="doubtful-bar" />
    ));
}
