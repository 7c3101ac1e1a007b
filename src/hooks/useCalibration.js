import { useCallback, useEffect, useRef, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { measureLatency } from '../domain/input/measureLatency';
import { useMiddleC } from './useMiddleC';

export const COUNT_IN_CLICK_COUNT = 4;
export const CLICK_COUNT = 12;
const CLICK_INTERVAL_MS = 750;
const LEAD_IN_MS = 1000;

/**
 * Plays clicks and measures how late `input`'s notes arrive. `clickNumber` is `null` unless it is
 * running, and `result` is that of `measureLatency`. A successful result is saved.
 */
export function useCalibration(input) {
  const { clock, settings, sound } = useServices();
  const [clickNumber, setClickNumber] = useState(null);
  const [result, setResult] = useState(null);
  const noteTimesRef = useRef([]);
  const stopRef = useRef(null);

  useMiddleC(
    useCallback(
      (event) => {
        // Events are already compensated by the stored latency, which this measurement replaces.
        const storedLatencyMs = settings.store.getState().latencyMs[input] ?? 0;
        if (event.input === input) noteTimesRef.current.push(event.timeMs + storedLatencyMs);
      },
      [input, settings]
    )
  );
  useEffect(() => () => stopRef.current?.(), []);

  function stop() {
    stopRef.current?.();
    stopRef.current = null;
    setClickNumber(null);
  }

  function finish(clickTimesMs) {
    stop();
    const measurement = measureLatency(
      clickTimesMs.slice(COUNT_IN_CLICK_COUNT),
      noteTimesRef.current
    );
    setResult(measurement);
    if (measurement.errorCode) return;
    const { latencyMs } = settings.store.getState();
    settings.update({ latencyMs: { ...latencyMs, [input]: measurement.latencyMs } });
  }

  function start() {
    const delaysMs = Array.from(
      { length: CLICK_COUNT },
      (_, clickIndex) => LEAD_IN_MS + clickIndex * CLICK_INTERVAL_MS
    );
    const startMs = clock.now();
    const clickTimesMs = delaysMs.map((delayMs) => startMs + delayMs);
    const stopClicks = sound.playClicks(
      clickTimesMs.map((timeMs, clickIndex) => ({ timeMs, isAccent: clickIndex % 4 === 0 }))
    );
    const timeoutIds = [
      ...delaysMs.map((delayMs, index) => setTimeout(() => setClickNumber(index + 1), delayMs)),
      setTimeout(() => finish(clickTimesMs), LEAD_IN_MS + CLICK_COUNT * CLICK_INTERVAL_MS),
    ];
    stopRef.current = () => {
      stopClicks();
      timeoutIds.forEach(clearTimeout);
    };
    noteTimesRef.current = [];
    setResult(null);
    setClickNumber(0);
  }

  return { clickNumber, result, start, stop };
}
