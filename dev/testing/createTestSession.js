import { indexLesson } from '../../src/domain/practice/lessonBars';
import { createPracticeSession } from '../../src/services/practice/createPracticeSession';
import { createStore } from '../../src/utils/createStore';

const DEFAULT_OPTIONS = {
  tempoPct: 100,
  hands: 'both',
  waitMode: false,
  metronome: false,
  loop: null,
};
const DEFAULT_SETTINGS = {
  keyboardSize: 88,
  countIn: false,
  accompaniment: true,
  speedTrainer: false,
};

/**
 * Runs a practice session on Jest's fake timers, with recording stand-ins for its services. `cues` lists
 * the sounds played at once, and `tracks` those mixed ahead.
 */
export function createTestSession(
  { song, arrangement },
  { options, settings, input, startBar, requiredHands = 'both' } = {}
) {
  const record = { cues: [], tracks: [], haptics: [], practisedSec: 0, score: undefined };
  const services = {
    clock: { now: () => Date.now(), getDate: () => new Date() },
    haptics: { play: (kind) => record.haptics.push(kind) },
    inputs: { store: createStore({ activeInput: 'midi', deliveryDelayMs: 0, ...input }) },
    settings: { store: createStore({ ...DEFAULT_SETTINGS, ...settings }) },
    practiceTime: {
      addSeconds(seconds) {
        record.practisedSec += seconds;
      },
    },
    sound: {
      playCue: (cue) => record.cues.push(cue),
      playTrack(track) {
        record.tracks.push(track);
        return () => {};
      },
    },
  };
  const session = createPracticeSession(
    {
      lesson: indexLesson(song, arrangement),
      options: { ...DEFAULT_OPTIONS, ...options },
      startBar,
      requiredHands,
      onTakeEnd(score) {
        record.score = score;
      },
    },
    services
  );
  const getState = session.store.getState;

  /** Returns the clock time at which the cursor passes `positionMs`. */
  function getTime(positionMs) {
    const { anchorPositionMs, anchorTimeMs, rate } = getState().motion;
    return anchorTimeMs + (positionMs - anchorPositionMs) / rate;
  }

  function pressKey(pitch, timeMs = Date.now()) {
    session.pressKey({ pitch, timeMs, input: services.inputs.store.getState().activeInput });
  }

  function advanceTo(positionMs) {
    jest.advanceTimersByTime(Math.max(0, Math.ceil(getTime(positionMs) - Date.now())));
  }

  return {
    session,
    services,
    record,
    getState,
    getTime,
    pressKey,
    advanceTo,
    getDuePitches: () => getState().dueNotes.map((note) => note.pitch),
    /** Presses `pitch` `offsetMs` of real time after the cursor passes `positionMs`. */
    pressAt(pitch, positionMs, offsetMs = 0) {
      advanceTo(positionMs + offsetMs * getState().motion.rate);
      pressKey(pitch, getTime(positionMs) + offsetMs);
    },
    endTake() {
      session.endTake();
      return record.score;
    },
  };
}
