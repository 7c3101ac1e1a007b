import { useCallback, useState } from 'react';

/** Returns `[size, onLayout]`. `size` is `estimatedSize` until the view has been laid out. */
export function useMeasuredSize(estimatedSize) {
  const [size, setSize] = useState(null);
  const handleLayout = useCallback(({ nativeEvent: { layout } }) => {
    // A hidden screen is laid out at zero size.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }, []);
  return [size ?? estimatedSize, handleLayout];
}
