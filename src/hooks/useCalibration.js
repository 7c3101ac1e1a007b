import { useCallback, useEffect, useRef, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { listClickOffsets, measureLatency } from '../domain/input/measureLatency';
import { useMiddleC } from './useMiddleC';

export const COUNT_IN_CLICK_COUNT = 4;
export const CLICK_COUNT = 12;
const CLICK_INTERVAL_MS = 750;
const LEAD_IN_MS = 1000;

/**
 * Plays clicks and measures how late `input`'s notes arrive. `clickNumber` is `null` unless it is
 * running, and `result` is that of `measureLatency`. A successful result is saved. `heardClicks`
 * says, for each click after the count-in, whether a note has matched it.
 */
export function useCalibration(input) {
  const { clock, settings, sound } = useServices();
  const [clickNumber, setClickNumber] = useState(null);
  const [result, setResult] = useState(null);
  const [heardClicks, setHeardClicks] = useState([]);
  const scoredClickTimesRef = useRef([]);
  const noteTimesRef = useRef([]);
  const stopRef = useRef(null);

  useMiddleC(
    useCallback(
      (event) => {
        if (event.input !== input || !stopRef.current) return;
        // Events are already compensated by the stored latency, which this measurement replaces.
        const storedLatencyMs = settings.store.getState().latencyMs[input] ?? 0;
        noteTimesRef.current.push(event.timeMs + storedLatencyMs);
        const offsetsMs = listClickOffsets(scoredClickTimesRef.current, noteTimesRef.current);
        setHeardClicks(offsetsMs.map((offsetMs) => offsetMs !== undefined));
      },
      [input, settings]
    )
  );
  useEffect(() => () => stopRef.current?.(), []);

  function stopCalibration() {
    stopRef.current?.();
    stopRef.current = null;
    setClickNumber(null);
  }

  function finishCalibration() {
    stopCalibration();
    const measurement = measureLatency(scoredClickTimesRef.current, noteTimesRef.current);
    setResult(measurement);
    if (measurement.errorCode) return;
    const { latencyMs } = settings.store.getState();
    settings.update({ latencyMs: { ...latencyMs, [input]: measurement.latencyMs } });
  }

  function startCalibration() {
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
      setTimeout(finishCalibration, LEAD_IN_MS + CLICK_COUNT * CLICK_INTERVAL_MS),
    ];
    stopRef.current = () => {
      stopClicks();
      timeoutIds.forEach(clearTimeout);
    };
    scoredClickTimesRef.current = clickTimesMs.slice(COUNT_IN_CLICK_COUNT);
    noteTimesRef.current = [];
    setHeardClicks([]);
    setResult(null);
    setClickNumber(0);
  }

  return { clickNumber, heardClicks, result, startCalibration, stopCalibration };
}
