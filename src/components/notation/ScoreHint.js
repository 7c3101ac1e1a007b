import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import { formatBarList } from '../../utils/formatBars';
import AppText from '../AppText';
import Banner from '../Banner';

const MAX_LISTED_BAR_COUNT = 6;

function describeBars(song) {
  const barCount = song.lowConfidenceBars.length;
  if (barCount > MAX_LISTED_BAR_COUNT) return `the ${barCount} shaded bars`;
  return formatBarList(song, song.lowConfidenceBars);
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
  const message = `We weren’t sure about ${describeBars(song)}. Tap a wrong note to correct it.`;
  return <Banner icon={CircleHelp} message={message} />;
}
