import Svg, { Path } from 'react-native-svg';
import { FERMATA_PATH } from '../constants/fermataMark';
import { useTheme } from '../contexts/PaletteContext';

export default function FermataMark({ size = 72 }) {
  const { colors } = useTheme();

  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Path d={FERMATA_PATH} fill={colors.accentFill} />
    </Svg>
  );
}
