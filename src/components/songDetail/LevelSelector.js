import { StyleSheet, View } from 'react-native';
import { LEVEL_DESCRIPTIONS, LEVEL_NAMES, LEVELS } from '../../constants/levels';
import { spacing } from '../../constants/tokens';
import { formatCount, formatWholeAccuracy, joinDetails } from '../../utils/format';
import AppText from '../AppText';
import Card from '../Card';
import DifficultyMeter from '../DifficultyMeter';

// Any larger, and the three cards would not share a row on a phone.
const CARD_FONT_SCALE = 1.2;

function describeLevel(levels, level) {
  const { noteCount } = levels[level];
  const equalLevels = LEVELS.filter((other) => levels[other].noteCount === noteCount);
  if (equalLevels.length === 1 || level === 'pro') {
    return joinDetails([LEVEL_DESCRIPTIONS[level], formatCount(noteCount, 'note')]);
  }
  const names = equalLevels.map((other) => LEVEL_NAMES[other]);
  const lastName = names.pop();
  return `${names.join(', ')} and ${lastName} are the same: there is nothing more to leave out.`;
}

function describeBest(best) {
  if (!best) return 'Play every bar with both hands to set a best.';
  const { accuracy, tempoPct, waitMode } = best;
  return `Your best: ${accuracy}% at ${tempoPct}% tempo, wait mode ${waitMode ? 'on' : 'off'}`;
}

export default function LevelSelector({ levels, bestByLevel = {}, value, onChange }) {
  return (
    <View style={styles.selector}>
      <AppText variant="label">Level</AppText>
      <View role="radiogroup" aria-label="Level" style={styles.cards}>
        {LEVELS.map((level) => (
          <Card
            key={level}
            role="radio"
            label={LEVEL_NAMES[level]}
            accessibilityHint={`Difficulty ${levels[level].difficulty} of 10`}
            aria-checked={level === value}
            isSelected={level === value}
            onPress={() => onChange(level)}
            style={styles.card}
          >
            <AppText variant="strong" maxFontSizeMultiplier={CARD_FONT_SCALE}>
              {LEVEL_NAMES[level]}
            </AppText>
            <DifficultyMeter difficulty={levels[level].difficulty} />
            <View>
              <AppText variant="secondary" maxFontSizeMultiplier={CARD_FONT_SCALE}>
                Difficulty {levels[level].difficulty}
              </AppText>
              <AppText
                variant="secondary"
                color={bestByLevel[level] ? 'text' : 'textMuted'}
                maxFontSizeMultiplier={CARD_FONT_SCALE}
              >
                {bestByLevel[level]
                  ? `Best ${formatWholeAccuracy(bestByLevel[level].accuracy)}`
                  : 'No best yet'}
              </AppText>
            </View>
          </Card>
        ))}
      </View>
      <View>
        <AppText variant="secondary">{describeLevel(levels, value)}</AppText>
        <AppText variant="secondary">{describeBest(bestByLevel[value])}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { gap: spacing.sm + 2 },
  cards: { flexDirection: 'row', gap: spacing.sm },
  card: { flex: 1, gap: 6, paddingVertical: 12, paddingLeft: 10, paddingRight: 2 },
});
