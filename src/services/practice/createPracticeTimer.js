const IDLE_TIMEOUT_MS = 60000;
const REPORT_INTERVAL_MS = 5000;

/** Measures a take's running time, and reports the part within 60 s of a played note as practised. */
export function createPracticeTimer({ practiceTime }) {
  let previousTimeMs = null;
  let idleDeadlineMs = 0;
  let unreportedMs = 0;
  let runningMs = 0;
  let reportedMs = 0;

  function reportPractisedTime() {
    if (unreportedMs > 0) practiceTime.addSeconds(unreportedMs / 1000);
    reportedMs += unreportedMs;
    unreportedMs = 0;
  }

  function update(timeMs) {
    if (previousTimeMs === null) return;
    runningMs += timeMs - previousTimeMs;
    unreportedMs += Math.max(0, Math.min(timeMs, idleDeadlineMs) - previousTimeMs);
    previousTimeMs = timeMs;
    if (unreportedMs >= REPORT_INTERVAL_MS || timeMs >= idleDeadlineMs) reportPractisedTime();
  }

  /** Starts the timer if it is stopped, and restarts the idle timeout. */
  function registerActivity(timeMs) {
    update(timeMs);
    previousTimeMs = timeMs;
    idleDeadlineMs = timeMs + IDLE_TIMEOUT_MS;
  }

  function stop(timeMs) {
    update(timeMs);
    previousTimeMs = null;
    reportPractisedTime();
  }

  const summarise = () => ({
    durationSec: Math.round(runningMs / 1000),
    practisedSec: Math.round(reportedMs / 1000),
  });

  return { registerActivity, update, stop, summarise };
}
