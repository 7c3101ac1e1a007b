import { Fragment } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polyline, Text } from 'react-native-svg';
import { fonts } from '../../constants/tokens';
import { useTheme } from '../../contexts/PaletteContext';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { formatWholeAccuracy } from '../../utils/format';

const HEIGHT = 132;
const INSET = { top: 10, right: 10, bottom: 10, left: 38 };
const GRID_ACCURACIES = [0, 50, 80, 100];

const getY = (accuracy) => INSET.top + (1 - accuracy / 100) * (HEIGHT - INSET.top - INSET.bottom);

/** The accuracy of `takes`, oldest first. A hollow point is a take of part of the piece. */
export default function AccuracyChart({ takes }) {
  const { colors } = useTheme();
  const [{ width }, handleLayout] = useMeasuredSize({ width: 0 });
  const plotWidth = width - INSET.left - INSET.right;
  const points = takes.map((take, takeIndex) => ({
    x: INSET.left + plotWidth * (takes.length > 1 ? takeIndex / (takes.length - 1) : 0.5),
    y: getY(take.accuracy),
    isComplete: take.isComplete,
  }));
  const percentages = takes.map((take) => formatWholeAccuracy(take.accuracy)).join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={`Accuracy, oldest take first: ${percentages}`}
      style={{ height: HEIGHT }}
      onLayout={handleLayout}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {GRID_ACCURACIES.map((accuracy) => (
            <Fragment key={accuracy}>
              <Line
                x1={INSET.left}
                x2={width}
                y1={getY(accuracy)}
                y2={getY(accuracy)}
                stroke={colors.track}
              />
              <Text
                x={INSET.left - 8}
                y={getY(accuracy) + 4}
                textAnchor="end"
                fontSize={11}
                fontFamily={fonts.regular}
                fill={colors.textMuted}
              >
                {`${accuracy}%`}
              </Text>
            </Fragment>
          ))}
          <Polyline
            points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={colors.accentText}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          {points.map(({ x, y, isComplete }) => (
            <Circle
              key={x}
              cx={x}
              cy={y}
              r={3.5}
              stroke={colors.accentText}
              strokeWidth={2}
              fill={isComplete ? colors.accentText : colors.card}
            />
          ))}
        </Svg>
      )}
    </View>
  );
}
