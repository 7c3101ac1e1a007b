import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import AppText from '../AppText';
import Banner from '../Banner';

const MAX_LISTED_BAR_COUNT = 6;

function formatBarList({ barTable, lowConfidenceBars }) {
  const numbers = lowConfidenceBars.map((bar) => barTable[bar - 1].displayNumber);
  if (numbers.length > MAX_LISTED_BAR_COUNT) return `the ${numbers.length} shaded bars`;
  if (numbers.length === 1) return `bar ${numbers[0]}`;
  return `bars ${numbers.slice(0, -1).join(', ')} and ${numbers[numbers.length - 1]}`;
}

/** Says how to correct an imported song, and which bars to check first. */
export default function ScoreHint({ song }) {
  if (song.lowConfidenceBars.length === 0) {
    return (
      <AppText variant="secondary" align="center">
        Is a note wrong? Tap it to correct it.
      </AppText>
    );
  }
  const message = `We weren’t sure about ${formatBarList(song)}. Tap a wrong note to correct it.`;
  return <Banner icon={CircleHelp} message={message} />;
}
