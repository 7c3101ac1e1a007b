import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { darkColors } from '../../constants/tokens';
import { useTheme } from '../../contexts/PaletteContext';
import { MIDDLE_C } from '../../domain/music/pitch';
import {
  BLACK_KEY_HEIGHT_RATIO,
  getKey,
  layOutKeyboard,
} from '../../domain/practice/keyboardLayout';
import HeroCard from '../HeroCard';

const WIDTH = 320;
const HEIGHT = 230;
const KEYBOARD_TOP = 160;
const BEAT_HEIGHT = 25;
const LAYOUT = layOutKeyboard({ pitchRange: [48, 69], viewportWidth: WIDTH, maxKeyWidth: WIDTH });
// The opening of Ode to Joy, as [pitch, startBeat, durationBeats].
const NOTES = [
  [48, 0, 4],
  [55, 4, 4],
  [64, 0, 1],
  [64, 1, 1],
  [65, 2, 1],
  [67, 3, 1],
  [67, 4, 1],
  [65, 5, 1],
  [64, 6, 1],
];

/** Notes falling on to a keyboard. */
export default function WelcomeIllustration() {
  const { colors } = useTheme();
  const getHandColor = (pitch) => (pitch < MIDDLE_C ? darkColors.leftHand : darkColors.rightHand);
  const isSounding = (key) =>
    NOTES.some(([pitch, startBeat]) => pitch === key.pitch && startBeat === 0);
  const keyHeight = HEIGHT - KEYBOARD_TOP;

  return (
    <HeroCard style={styles.card}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} aria-hidden>
        {NOTES.map(([pitch, startBeat, durationBeats]) => (
          <Rect
            key={`${pitch}:${startBeat}`}
            x={getKey(LAYOUT, pitch).x + 3}
            y={KEYBOARD_TOP - (startBeat + durationBeats) * BEAT_HEIGHT}
            width={LAYOUT.whiteKeyWidth - 6}
            height={durationBeats * BEAT_HEIGHT - 3}
            rx={6}
            fill={getHandColor(pitch)}
          />
        ))}
        {LAYOUT.keys
          .filter((key) => !key.isBlack)
          .map((key) => (
            <Rect
              key={key.pitch}
              x={key.x}
              y={KEYBOARD_TOP}
              width={key.width}
              height={keyHeight + 2}
              stroke={colors.keyGap}
              fill={isSounding(key) ? getHandColor(key.pitch) : colors.whiteKeyGradient[0]}
            />
          ))}
        {LAYOUT.keys
          .filter((key) => key.isBlack)
          .map((key) => (
            <Rect
              key={key.pitch}
              x={key.x}
              y={KEYBOARD_TOP}
              width={key.width}
              height={keyHeight * BLACK_KEY_HEIGHT_RATIO}
              rx={2}
              fill={colors.blackKeyGradient[0]}
            />
          ))}
        <Rect y={KEYBOARD_TOP - 2} width={WIDTH} height={4} fill={colors.accentFill} />
      </Svg>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', aspectRatio: WIDTH / HEIGHT, padding: 0, overflow: 'hidden' },
});
