import { Dimensions } from 'react-native';

/**
 * Returns `setFontScale(scale)`, which sets the `fontScale` that the window reports from its next
 * resize; a browser always reports 1. Call before the first render, so that this listener runs first.
 */
export function createFontScaleSetter() {
  let fontScale = 1;
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));
  return (scale) => {
    fontScale = scale;
  };
}
