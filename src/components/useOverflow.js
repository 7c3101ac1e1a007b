import { useRef, useState } from 'react';

/** Returns `[hasOverflow, scrollViewProps]`: whether a ScrollView's content is taller than it. */
export function useOverflow() {
  const heights = useRef({ viewport: Infinity, content: 0 });
  const [hasOverflow, setHasOverflow] = useState(false);

  function updateHeights(patch) {
    const { viewport, content } = Object.assign(heights.current, patch);
    setHasOverflow(content > viewport + 1);
  }

  return [
    hasOverflow,
    {
      onLayout: ({ nativeEvent }) => updateHeights({ viewport: nativeEvent.layout.height }),
      onContentSizeChange: (_, height) => updateHeights({ content: height }),
    },
  ];
}
