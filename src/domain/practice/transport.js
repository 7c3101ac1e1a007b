/** Returns the position at `timeMs` of a transport's state. `anchorTimeMs` is `null` while it is stopped. */
export function getMotionPosition({ anchorPositionMs, anchorTimeMs, rate, limitMs }, timeMs) {
  if (anchorTimeMs === null) return anchorPositionMs;
  return Math.min(limitMs, anchorPositionMs + (timeMs - anchorTimeMs) * rate);
}

/**
 * Maps clock time to a position in score time. The position is computed from one anchor and never
 * accumulated, so it cannot drift. It stops at `limitMs`, which is how wait mode holds playback.
 */
export function createTransport({ positionMs, rate }) {
  let state = { anchorPositionMs: positionMs, anchorTimeMs: null, rate, limitMs: Infinity };

  const getPosition = (timeMs) => getMotionPosition(state, timeMs);

  function updateState(patch) {
    state = { ...state, ...patch };
  }

  function updateAt(timeMs, patch) {
    const anchorTimeMs = state.anchorTimeMs === null ? null : timeMs;
    updateState({ anchorPositionMs: getPosition(timeMs), anchorTimeMs, ...patch });
  }

  return {
    getPosition,
    /** Returns an immutable snapshot, whose identity changes whenever the motion does. */
    getState: () => state,
    /** Returns the clock time at which a running transport passes `targetMs`, ignoring the limit. */
    getTime: (targetMs) => state.anchorTimeMs + (targetMs - state.anchorPositionMs) / state.rate,
    /** Runs so that the position is `anchorPositionMs` at `anchorTimeMs`. */
    runFrom: (anchorPositionMs, anchorTimeMs) => updateState({ anchorPositionMs, anchorTimeMs }),
    stopAt: (anchorPositionMs) => updateState({ anchorPositionMs, anchorTimeMs: null }),
    setRate: (nextRate, timeMs) => updateAt(timeMs, { rate: nextRate }),
    setLimit(limitMs, timeMs) {
      if (limitMs !== state.limitMs) updateAt(timeMs, { limitMs });
    },
  };
}
