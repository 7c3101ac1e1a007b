import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/tokens';
import { useThemedStyles } from '../../contexts/PaletteContext';
import { formatCount, joinDetails } from '../../utils/format';
import { formatTempo } from '../../utils/formatTempo';
import AppText from '../AppText';
import PianoRoll from './PianoRoll';

// Keeps the caption on one line, so that a rebuild does not move the controls below it.
const CAPTION_FONT_SCALE = 1.2;

/** Shows the effect of the adjustments on the opening bars. */
export default function AdjustPreview({ lesson, isRebuilding }) {
  const styles = useThemedStyles(createStyles);
  const { timeSig, bpm, bars } = lesson.song;

  return (
    <View aria-busy={isRebuilding} style={styles.preview}>
      <View style={isRebuilding && styles.stale}>
        <PianoRoll lesson={lesson} />
      </View>
      <View style={styles.caption}>
        <AppText
          variant="secondary"
          tabular
          aria-live="polite"
          maxFontSizeMultiplier={CAPTION_FONT_SCALE}
          style={styles.summary}
        >
          {isRebuilding
            ? 'Rebuilding the levels…'
            : joinDetails([timeSig, formatTempo({ bpm, timeSig }), formatCount(bars, 'bar')])}
        </AppText>
        <AppText
          variant="secondaryStrong"
          color="leftHand"
          maxFontSizeMultiplier={CAPTION_FONT_SCALE}
        >
          Left
        </AppText>
        <AppText
          variant="secondaryStrong"
          color="rightHand"
          maxFontSizeMultiplier={CAPTION_FONT_SCALE}
        >
          Right
        </AppText>
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    preview: {
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.background,
      overflow: 'hidden',
    },
    stale: { opacity: 0.5 },
    caption: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingHorizontal: 12,
      paddingVertical: spacing.sm,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
    summary: { flex: 1 },
  });
