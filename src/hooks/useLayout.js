import { useWindowDimensions } from 'react-native';
import { sizes } from '../constants/tokens';

const MIN_TABLET_SHORT_SIDE = 600;

export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  // A phone in landscape is wide too, so the short side must also be large.
  const isTablet = width >= sizes.tabletWidth && height >= MIN_TABLET_SHORT_SIDE;
  return { width, height, fontScale, isTablet, isLandscape: width > height };
}
