import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { HAND_COLORS } from '../../constants/hands';
import { fonts } from '../../constants/tokens';
import { useTheme } from '../../contexts/PaletteContext';
import { getNoteLabel } from '../../domain/practice/noteLabels';

const MIN_HEIGHT = 16;
const MIN_WIDTH = 12;
const NOTE_GAP = 2;
const MIN_HEIGHT_FOR_NAME = 32;

/** A note to play is solid, a missed one is hollow, and one that is not scored is faint and dashed. */
function getAppearance(colors, { note, isDue, isListening }) {
  const color = colors[HAND_COLORS[note.hand]];
  if (!note.isScored && !isListening) {
    return { textColor: null, style: [styles.unscored, { borderColor: color }] };
  }
  if (note.result && note.result !== 'hit') {
    return { textColor: colors.danger, style: [styles.outlined, { borderColor: colors.danger }] };
  }
  const glow = { borderColor: colors.text, boxShadow: `0 0 14px ${color}` };
  return {
    textColor: colors.onHand,
    style: [{ backgroundColor: color }, isDue && [styles.outlined, glow]],
  };
}

function FallingNote({ note, pianoKey, pixelsPerMs, isDue, isListening, noteNames }) {
  const { colors } = useTheme();
  const { textColor, style } = getAppearance(colors, { note, isDue, isListening });
  const height = Math.max(MIN_HEIGHT, (note.endMs - note.startMs) * pixelsPerMs - NOTE_GAP);
  const width = Math.max(MIN_WIDTH, pianoKey.width * (pianoKey.isBlack ? 0.95 : 0.82));
  const frame = {
    left: pianoKey.x + (pianoKey.width - width) / 2,
    top: -note.startMs * pixelsPerMs - height - 1,
    width,
    height,
    borderRadius: Math.min(7, width / 3),
    paddingBottom: Math.min(4, (height - MIN_HEIGHT) / 3),
  };
  const name =
    height >= MIN_HEIGHT_FOR_NAME ? getNoteLabel(noteNames, note.pitch, note.spelling) : null;
  const discTextColor = textColor === colors.onHand ? colors.text : colors.background;
  const isShaded = pianoKey.isBlack && note.isScored && !isDue;

  return (
    <View testID="falling-note" style={[styles.note, isShaded && styles.shaded, style, frame]}>
      {textColor && name ? (
        <Text
          allowFontScaling={false}
          style={[styles.name, { color: textColor, fontSize: Math.min(11, width * 0.4) }]}
        >
          {name}
        </Text>
      ) : null}
      {textColor ? (
        // Beside a name the finger is in a disc, so that "G" over "5" is not read as the pitch G5.
        <View style={name && [styles.disc, { backgroundColor: textColor }]}>
          <Text
            allowFontScaling={false}
            style={[styles.finger, { color: name ? discTextColor : textColor }]}
          >
            {note.finger}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

export default memo(FallingNote);

const styles = StyleSheet.create({
  note: { position: 'absolute', alignItems: 'center', justifyContent: 'flex-end' },
  outlined: { borderWidth: 2 },
  unscored: { borderWidth: 1.5, borderStyle: 'dashed', opacity: 0.55 },
  shaded: { opacity: 0.82 },
  disc: { width: 17, maxWidth: '100%', marginTop: 1, alignItems: 'center', borderRadius: 9 },
  name: { fontFamily: fonts.bold, lineHeight: 12 },
  finger: { fontFamily: fonts.extraBold, fontSize: 13, lineHeight: 17 },
});
