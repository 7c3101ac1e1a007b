import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';
import { HAND_COLORS } from '../../constants/hands';
import { fonts } from '../../constants/tokens';
import { useTheme } from '../../contexts/PaletteContext';

const SIZE = 170;
const PALM_PATH = 'M58 84 Q94 70 132 88 Q137 124 120 150 L120 170 L72 170 L72 152 Q52 134 58 84 Z';
// A right hand seen from above, thumb first.
const FINGERS = [
  { base: [74, 136], tip: [26, 92], width: 25 },
  { base: [69, 92], tip: [59, 28], width: 22 },
  { base: [88, 88], tip: [88, 15], width: 22 },
  { base: [106, 90], tip: [116, 25], width: 21 },
  { base: [123, 98], tip: [144, 51], width: 20 },
];

/** A hand with its finger numbers. The numbers in `activeFingers` take the hand's colour. */
export default function HandIllustration({ hand, activeFingers }) {
  const { colors } = useTheme();
  const isLeft = hand === 'L';
  const handColor = colors[HAND_COLORS[hand]];

  return (
    <View
      accessible
      role="img"
      aria-label={`${isLeft ? 'Left' : 'Right'} hand. The thumb is 1 and the little finger is 5.`}
    >
      <Svg width={SIZE * 0.8} height={SIZE * 0.8} viewBox={`0 0 ${SIZE} ${SIZE}`}>
        <G opacity={0.3} transform={isLeft ? `translate(${SIZE} 0) scale(-1 1)` : undefined}>
          <Path d={PALM_PATH} fill={colors.textMuted} />
          {FINGERS.map(({ base, tip, width }) => (
            <Line
              key={tip[0]}
              x1={base[0]}
              y1={base[1]}
              x2={tip[0]}
              y2={tip[1]}
              stroke={colors.textMuted}
              strokeWidth={width}
              strokeLinecap="round"
            />
          ))}
        </G>
        {FINGERS.map(({ tip }, fingerIndex) => {
          const x = isLeft ? SIZE - tip[0] : tip[0];
          const isActive = activeFingers.includes(fingerIndex + 1);
          return (
            <G key={fingerIndex}>
              {isActive && <Circle cx={x} cy={tip[1]} r={12.5} fill={handColor} />}
              <Text
                x={x}
                y={tip[1] + 5.5}
                textAnchor="middle"
                fontFamily={fonts.bold}
                fontSize={15}
                fill={isActive ? colors.onHand : colors.text}
              >
                {String(fingerIndex + 1)}
              </Text>
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
