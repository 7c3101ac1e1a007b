import { useState } from 'react';

/**
 * Returns `compute(previousValue)`, computed again when the string `inputKey` changes. A new
 * `layout` object resets it: `compute` then gets no previous value.
 */
export function useDerivedFromPrevious(layout, inputKey, compute) {
  const [state, setState] = useState(() => ({ layout, inputKey, value: compute(undefined) }));
  if (state.layout === layout && state.inputKey === inputKey) return state.value;
  const value = compute(state.layout === layout ? state.value : undefined);
  setState({ layout, inputKey, value });
  return value;
}
