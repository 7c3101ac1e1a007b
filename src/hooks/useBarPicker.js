import { useState } from 'react';
import { createLoop } from '../domain/practice/practiceOptions';

/** Decides what a tap on a bar does: a seek, or in `'loop'` mode, setting A and then B. */
export function useBarPicker({ session, mode, barCount }) {
  const [pendingBar, setPendingBar] = useState(null);
  if (mode !== 'loop' && pendingBar !== null) setPendingBar(null);

  function handleBarPress(bar) {
    if (mode !== 'loop') {
      session.seek(bar);
      return;
    }
    session.setOptions({ loop: createLoop(pendingBar ?? bar, bar, barCount) });
    setPendingBar(pendingBar === null ? bar : null);
  }

  function handleLoopClear() {
    setPendingBar(null);
    session.setOptions({ loop: null });
  }

  return { isAwaitingLastBar: pendingBar !== null, handleBarPress, handleLoopClear };
}
