import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { darkColors } from '../constants/tokens';
import { useTheme } from '../contexts/PaletteContext';
import { MIDDLE_C } from '../domain/music/pitch';
import { BLACK_KEY_HEIGHT_RATIO, getKey, layOutKeyboard } from '../domain/practice/keyboardLayout';

const WIDTH = 320;
const KEY_HEIGHT_RATIO = 0.32;
const VISIBLE_BEAT_COUNT = 5.5;
const LAYOUT = layOutKeyboard({ pitchRange: [45, 71], viewportWidth: WIDTH, maxKeyWidth: WIDTH });
const WHITE_KEYS = LAYOUT.keys.filter((key) => !key.isBlack);
const BLACK_KEYS = LAYOUT.keys.filter((key) => key.isBlack);

// Each note is [pitch, startBeat, durationBeats]. `bothHands` is the opening of Ode to Joy.
const NOTES_BY_PHRASE = {
  middleC: [0, 1.5, 3, 4.5].map((beat) => [MIDDLE_C, beat, 1]),
  leftHand: [55, 53, 52, 50, 48].map((pitch, beat) => [pitch, beat, 1]),
  bothHands: [
    [48, 0, 4],
    [55, 4, 4],
    ...[64, 64, 65, 67, 67, 65, 64].map((pitch, beat) => [pitch, beat, 1]),
  ],
};

const getHandColor = (pitch) => (pitch < MIDDLE_C ? darkColors.leftHand : darkColors.rightHand);

/** Notes falling on to a keyboard, for a HeroCard. `height` is in units of a width of 320. */
export default function FallingNotesIllustration({ phrase = 'bothHands', height }) {
  const { colors } = useTheme();
  const notes = NOTES_BY_PHRASE[phrase];
  const keyHeight = height * KEY_HEIGHT_RATIO;
  const keyboardTop = height - keyHeight;
  const beatHeight = keyboardTop / VISIBLE_BEAT_COUNT;
  const isSounding = (key) =>
    notes.some(([pitch, startBeat]) => pitch === key.pitch && startBeat === 0);

  return (
    <View aria-hidden style={{ aspectRatio: WIDTH / height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${height}`}>
        {notes.map(([pitch, startBeat, durationBeats]) => (
          <Rect
            key={`${pitch}:${startBeat}`}
            x={getKey(LAYOUT, pitch).x + 3}
            y={keyboardTop - (startBeat + durationBeats) * beatHeight}
            width={LAYOUT.whiteKeyWidth - 6}
            height={durationBeats * beatHeight - 3}
            rx={4}
            fill={getHandColor(pitch)}
          />
        ))}
        {WHITE_KEYS.map((key) => (
          <Rect
            key={key.pitch}
            x={key.x}
            y={keyboardTop}
            width={key.width}
            height={keyHeight + 2}
            stroke={colors.keyGap}
            fill={isSounding(key) ? getHandColor(key.pitch) : colors.whiteKeyGradient[0]}
          />
        ))}
        {BLACK_KEYS.map((key) => (
          <Rect
            key={key.pitch}
            x={key.x}
            y={keyboardTop}
            width={key.width}
            height={keyHeight * BLACK_KEY_HEIGHT_RATIO}
            rx={2}
            fill={colors.blackKeyGradient[0]}
          />
        ))}
        <Rect y={keyboardTop - 2} width={WIDTH} height={4} fill={colors.accentFill} />
      </Svg>
    </View>
  );
}
