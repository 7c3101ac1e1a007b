import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import { useThemedStyles } from '../../contexts/PaletteContext';
import AppText from '../AppText';
import { layOutPreview } from './layOutPreview';

const NOTE_HEIGHT = 5;

/** The opening bars of `lesson`, with each note in the colour of its hand. */
export default function PianoRoll({ lesson }) {
  const styles = useThemedStyles(createStyles);
  const { bars, notes } = useMemo(() => layOutPreview(lesson), [lesson]);

  return (
    <View accessible role="img" aria-label="The opening bars" style={styles.roll}>
      {bars.map(({ left, width, displayNumber }, barIndex) => (
        <View
          key={left}
          style={[
            styles.bar,
            barIndex > 0 && styles.barLine,
            displayNumber === 0 && styles.pickup,
            { left: `${left}%`, width: `${width}%` },
          ]}
        >
          {displayNumber > 0 && (
            <AppText variant="caption" color="textMuted" numberOfLines={1} ellipsizeMode="clip">
              {displayNumber}
            </AppText>
          )}
        </View>
      ))}
      <View style={styles.notes}>
        {notes.map(({ id, hand, left, width, top }) => (
          <View
            key={id}
            style={[
              styles.note,
              styles[hand],
              { left: `${left}%`, width: `${width * 0.94}%`, top: `${top}%` },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    roll: { height: 124, overflow: 'hidden' },
    bar: { position: 'absolute', top: 0, bottom: 0, paddingLeft: 6, paddingTop: spacing.xs },
    barLine: { borderLeftWidth: 1, borderLeftColor: colors.track },
    pickup: { backgroundColor: colors.accentSurface },
    notes: { flex: 1, marginTop: spacing.lg, marginBottom: spacing.sm + NOTE_HEIGHT },
    note: { position: 'absolute', minWidth: 3, height: NOTE_HEIGHT, borderRadius: NOTE_HEIGHT / 2 },
    L: { backgroundColor: colors.leftHand },
    R: { backgroundColor: colors.rightHand },
  });
