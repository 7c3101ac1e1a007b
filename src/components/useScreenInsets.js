import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../hooks/useLayout';

/** Returns the safe-area insets, less the edge that the tabs occupy if `isTab`. */
export function useScreenInsets(isTab) {
  const insets = useSafeAreaInsets();
  const { isLandscape } = useLayout();
  if (!isTab) return insets;
  return isLandscape ? { ...insets, left: 0 } : { ...insets, bottom: 0 };
}
