import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../contexts/PaletteContext';

const MAX_DIFFICULTY = 10;
// One vertical stroke for each difficulty, each taller than the last.
const STROKES = Array.from(
  { length: MAX_DIFFICULTY },
  (_, strokeIndex) => `M${2 + 6 * strokeIndex} 13v-${2 + strokeIndex}`
);

export default function DifficultyMeter({ difficulty }) {
  const { colors } = useTheme();

  return (
    <View role="img" aria-label={`Difficulty ${difficulty} of ${MAX_DIFFICULTY}`}>
      <Svg width={58} height={15} strokeWidth={4} strokeLinecap="round">
        <Path d={STROKES.join('')} stroke={colors.track} />
        <Path d={STROKES.slice(0, difficulty).join('')} stroke={colors.accentStroke} />
      </Svg>
    </View>
  );
}
