import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE, sizes } from '../constants/tokens';

const MIN_TABLET_SHORT_SIDE = 600;
const MIN_REGULAR_WIDTH = 350;
const MIN_TALL_HEIGHT = 780;

export function isPhoneSize({ width, height }) {
  return Math.min(width, height) < MIN_TABLET_SHORT_SIDE;
}

/** `isNarrow` and `isTall` measure the room for text, so large text makes a screen narrow and short. */
export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const isPhone = isPhoneSize({ width, height });
  // A phone in landscape is wide too, so the short side must also be large.
  const isTablet = width >= sizes.tabletWidth && !isPhone;
  const textScale = Math.min(fontScale, MAX_FONT_SCALE);
  return {
    width,
    height,
    fontScale,
    isPhone,
    isTablet,
    isLandscape: width > height,
    isNarrow: width < MIN_REGULAR_WIDTH * textScale,
    isTall: height >= MIN_TALL_HEIGHT * textScale,
  };
}
