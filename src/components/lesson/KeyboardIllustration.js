import { View } from 'react-native';
import Svg, { Circle, G, Rect, Text } from 'react-native-svg';
import { HAND_COLORS } from '../../constants/hands';
import { fonts } from '../../constants/tokens';
import { useTheme } from '../../contexts/PaletteContext';
import { getNoteName, getPitchName, MIDDLE_C } from '../../domain/music/pitch';
import {
  BLACK_KEY_HEIGHT_RATIO,
  getPitchRange,
  layOutKeyboard,
} from '../../domain/practice/keyboardLayout';

const WIDTH = 320;
const KEY_HEIGHT = 132;
const MAX_KEY_WIDTH = 30;

function Key({ layoutKey: { pitch, x, width, isBlack }, note }) {
  const { colors } = useTheme();
  const height = isBlack ? KEY_HEIGHT * BLACK_KEY_HEIGHT_RATIO : KEY_HEIGHT;
  const restingFill = isBlack ? colors.blackKeyGradient[1] : colors.whiteKeyGradient[0];
  const centre = x + width / 2;
  const text = { x: centre, textAnchor: 'middle', fontFamily: fonts.bold, fontSize: 12 };

  return (
    <G>
      <Rect
        x={x}
        y={-4}
        width={width}
        height={height + 4}
        rx={4}
        fill={note ? colors[HAND_COLORS[note.hand]] : restingFill}
        stroke={colors.keyGap}
      />
      {note && (
        <>
          <Circle
            cx={centre}
            cy={height - 15}
            r={Math.min(10, width / 2 - 1)}
            fill={colors.onHand}
          />
          <Text {...text} y={height - 10.7} fill={colors.text}>
            {String(note.finger)}
          </Text>
        </>
      )}
      {note && (
        <Text {...text} y={KEY_HEIGHT + 17} fill={colors.text}>
          {getNoteName(pitch, note.spelling)}
        </Text>
      )}
      {pitch === MIDDLE_C && (
        <Text {...text} y={KEY_HEIGHT + 31} fontSize={10} fill={colors.accentText}>
          middle C
        </Text>
      )}
    </G>
  );
}

/** The keys that `notes` use, each with its name and the first finger that plays it. */
export default function KeyboardIllustration({ notes }) {
  const { colors } = useTheme();
  const notesByPitch = new Map([...notes].reverse().map((note) => [note.pitch, note]));
  const { keys } = layOutKeyboard({
    pitchRange: getPitchRange([...notes, { pitch: MIDDLE_C }]),
    viewportWidth: WIDTH,
    maxKeyWidth: MAX_KEY_WIDTH,
  });
  const usedNotes = keys.map((key) => notesByPitch.get(key.pitch)).filter(Boolean);
  const description = usedNotes
    .map((note) => `finger ${note.finger} on ${getPitchName(note.pitch, note.spelling)}`)
    .join(', ');
  const height = KEY_HEIGHT + 34;
  const paintOrder = [...keys.filter((key) => !key.isBlack), ...keys.filter((key) => key.isBlack)];

  return (
    <View
      accessible
      role="img"
      aria-label={`Keyboard: ${description}`}
      style={{ aspectRatio: (WIDTH + 16) / height }}
    >
      <Svg width="100%" height="100%" viewBox={`-8 0 ${WIDTH + 16} ${height}`}>
        {paintOrder.map((key) => (
          <Key key={key.pitch} layoutKey={key} note={notesByPitch.get(key.pitch)} />
        ))}
        <Rect x={-0.5} y={0} width={WIDTH + 1} height={3} fill={colors.accentFill} />
      </Svg>
    </View>
  );
}
