import { StyleSheet, View } from 'react-native';
import { HAND_NAMES } from '../../constants/hands';
import { LEVEL_NAMES } from '../../constants/levels';
import { spacing } from '../../constants/tokens';
import { GOOD_TAKE_ACCURACY, LOW_ACCURACY } from '../../domain/practice/coach';
import { useLayout } from '../../hooks/useLayout';
import { useSong } from '../../hooks/useSong';
import { joinDetails } from '../../utils/format';
import { formatBarRange } from '../../utils/formatBars';
import AppText from '../AppText';
import ProgressRing from '../ProgressRing';

const COMPACT_HEIGHT = 700;

function getHeadline(accuracy) {
  if (accuracy === 100) return 'Note perfect';
  if (accuracy >= GOOD_TAKE_ACCURACY) return 'Beautifully played';
  if (accuracy >= LOW_ACCURACY) return 'Nearly there';
  return accuracy >= 40 ? 'Getting there' : 'One step at a time';
}

/** Only a complete take is compared with the best. */
function compareWithBest({ accuracy, isComplete }, previousBest) {
  if (!isComplete || !previousBest) return { text: 'Accuracy', color: 'textMuted' };
  const gain = accuracy - previousBest.accuracy;
  if (gain > 0) return { text: `▲ ${gain.toFixed(1)} on your best`, color: 'success' };
  return { text: `Your best is ${previousBest.accuracy}%`, color: 'textMuted' };
}

/** The take's accuracy and conditions. `song`, with its bars, is undefined until it has loaded. */
export default function AccuracySummary({ song, take, previousBest }) {
  const summary = useSong(take.songId);
  const { isTablet, height, fontScale } = useLayout();
  // A smaller ring keeps the coach's advice on the first screenful.
  const isCompact = height / fontScale < COMPACT_HEIGHT;
  const phoneRingSize = isCompact ? 148 : 172;
  const comparison = compareWithBest(take, previousBest);

  return (
    <View style={styles.summary}>
      <AppText variant="label" align="center" numberOfLines={2}>
        {joinDetails([summary?.title, summary?.collection !== 'course' && LEVEL_NAMES[take.level]])}
      </AppText>
      <AppText
        variant="title"
        color="accentText"
        align="center"
        role="heading"
        maxFontSizeMultiplier={1.25}
      >
        {getHeadline(take.accuracy)}
      </AppText>
      <View style={styles.ring}>
        <ProgressRing
          progress={take.accuracy / 100}
          size={isTablet ? 240 : phoneRingSize}
          strokeWidth={isCompact ? 10 : 13}
        >
          <AppText
            variant="display"
            maxFontSizeMultiplier={1}
            aria-label={`Accuracy ${take.accuracy}%`}
            style={!isTablet && (isCompact ? styles.compactAccuracy : styles.accuracy)}
          >
            {take.accuracy}%
          </AppText>
          <AppText variant="caption" color={comparison.color} maxFontSizeMultiplier={1}>
            {comparison.text}
          </AppText>
        </ProgressRing>
      </View>
      <AppText variant="secondary" align="center">
        {joinDetails([
          HAND_NAMES[take.hands],
          `${take.tempoPct}% tempo`,
          take.waitMode && 'wait mode',
          song && take.loopA && formatBarRange(song, [take.loopA, take.loopB]),
          !take.isComplete && !take.loopA && take.resumeBar && 'ended early',
        ])}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.sm },
  ring: { marginVertical: spacing.sm },
  accuracy: { fontSize: 36, lineHeight: 42 },
  compactAccuracy: { fontSize: 30, lineHeight: 36 },
});
