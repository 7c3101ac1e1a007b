import { useWindowDimensions } from 'react-native';
import { sizes } from '../constants/tokens';

const MIN_TABLET_SHORT_SIDE = 600;

export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const isPhone = Math.min(width, height) < MIN_TABLET_SHORT_SIDE;
  // A phone in landscape is wide too, so the short side must also be large.
  const isTablet = width >= sizes.tabletWidth && !isPhone;
  return { width, height, fontScale, isPhone, isTablet, isLandscape: width > height };
}
