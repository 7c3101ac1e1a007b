import Svg, { G, Line, Path, Rect } from 'react-native-svg';
import { FERMATA_PATH } from '../../constants/fermataMark';
import { useTheme } from '../../contexts/PaletteContext';

const STAFF_LINE_YS = [50, 57, 64, 71, 78];
const WHITE_KEY_XS = [112, 128, 144, 160, 176];
const BLACK_KEY_XS = [122.5, 138.5, 170.5];
const SHEET_NOTES = [
  [30, 68],
  [46, 61],
  [62, 54],
];

/** A page of music turning into falling notes over a keyboard. */
export default function ImportIllustration({ width = 200 }) {
  const { colors } = useTheme();

  return (
    <Svg width={width} height={width * 0.56} viewBox="0 0 200 112">
      <G transform="rotate(-7 50 56)">
        <Rect
          x={12}
          y={8}
          width={76}
          height={96}
          rx={9}
          fill={colors.scoreBackground}
          stroke={colors.scoreMuted}
          strokeOpacity={0.55}
        />
        <Path d={FERMATA_PATH} transform="translate(36 15) scale(0.28)" fill={colors.scoreInk} />
        {STAFF_LINE_YS.map((y) => (
          <Line key={y} x1={21} x2={79} y1={y} y2={y} stroke={colors.scoreMuted} opacity={0.5} />
        ))}
        {SHEET_NOTES.map(([x, y]) => (
          <Rect key={x} x={x} y={y} width={9} height={6.5} rx={3.2} fill={colors.scoreInk} />
        ))}
      </G>
      <Rect x={113} y={30} width={13} height={36} rx={4} fill={colors.leftHand} />
      <Rect x={145} y={48} width={13} height={18} rx={4} fill={colors.rightHand} />
      <Rect x={161} y={27} width={13} height={18} rx={4} fill={colors.rightHand} opacity={0.75} />
      <Rect x={177} y={6} width={13} height={18} rx={4} fill={colors.rightHand} opacity={0.5} />
      {WHITE_KEY_XS.map((x) => (
        <Rect
          key={x}
          x={x}
          y={70}
          width={15}
          height={36}
          rx={3}
          fill={colors.scoreBackground}
          stroke={colors.scoreMuted}
          strokeOpacity={0.55}
        />
      ))}
      {BLACK_KEY_XS.map((x) => (
        <Rect key={x} x={x} y={70} width={10} height={22} rx={2} fill={colors.scoreInk} />
      ))}
      <Rect x={110} y={68} width={83} height={3.5} rx={1.75} fill={colors.accentFill} />
    </Svg>
  );
}
