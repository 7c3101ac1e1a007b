import { listDueNotes, listExpectedNotes } from '../../domain/practice/dueNotes';
import { isBarInLoop } from '../../domain/practice/practiceOptions';
import { createRun } from '../../domain/practice/run';
import { getRunView } from '../../domain/practice/runView';
import { getTrainerTempo } from '../../domain/practice/tempo';
import { createStore } from '../../utils/createStore';
import { createRunSound } from './createRunSound';
import { createTakeRecorder } from './createTakeRecorder';
import { getAccompanimentHands, getInstrument, isSameInstrument } from './runConditions';

const TICK_INTERVAL_MS = 16;
const RUN_OPTION_NAMES = ['hands', 'waitMode', 'loop'];

/**
 * The state of the Practice screen, outside React. `store` holds `status` (`'ready'`, `'playing'`,
 * `'paused'` or `'ended'`), `isListening`, `options`, `raisedPassIndex` (the loop pass that the
 * speed trainer last sped up), the fields of `getRunView` and the recorder's feedback. It changes
 * on notes and bars, never on frames.
 *
 * `onTakeEnd(score)` fires once, with the result of `getScore`.
 */
export function createPracticeSession(
  { lesson, options: initialOptions, startBar = 1, requiredHands, onTakeEnd },
  { clock, haptics, inputs, practiceTime, settings, sound }
) {
  const runSound = createRunSound({ lesson, sound });
  const readInstrument = () => getInstrument(inputs.store.getState(), settings.store.getState());
  const createRecorder = () =>
    createTakeRecorder({ lesson, requiredHands, clock, haptics, practiceTime });

  let options = initialOptions;
  let status = 'ready';
  let instrument = readInstrument();
  let recorder = createRecorder();
  let lastInput = null;
  let listenOrigin = null;
  let raisedPassIndex = null;
  let tickInterval = null;
  let run = openRun({ bar: startBar });
  const store = createStore(readState({}));

  function isListening() {
    return listenOrigin !== null;
  }

  function openRun({ bar, barIndex }) {
    recorder.startRun();
    raisedPassIndex = null;
    return createRun({
      lesson,
      startBar: bar,
      fromBarIndex: barIndex,
      loop: options.loop,
      waitMode: options.waitMode && !isListening(),
      tempoPct: options.tempoPct,
      rules: { ...instrument, hands: isListening() ? 'none' : options.hands },
      deliveryDelayMs: instrument.deliveryDelayMs,
      onJudgement(judgement) {
        const input = lastInput ?? inputs.store.getState().activeInput;
        recorder.addJudgement(judgement, { ...options, input });
      },
      onExtra: (extra) => recorder.addExtra(extra, run.getCurrentBar(clock.now())),
      onBarEnd: handleBarEnd,
    });
  }

  function handleBarEnd({ bar, passIndex }) {
    if (isListening()) return;
    recorder.addPlayedBar(bar, options.hands);
    if (bar !== options.loop?.[1]) return;
    const tempoPct = getTrainerTempo(options.tempoPct, recorder.closePass(passIndex));
    const isTraining = settings.store.getState().speedTrainer && run.isWholePass(passIndex);
    if (!isTraining || tempoPct === options.tempoPct) return;
    raisedPassIndex = passIndex + 1;
    setOptions({ tempoPct });
  }

  function readState(previousState) {
    const mode = { status, options, isListening: isListening() };
    return {
      ...mode,
      ...getRunView(run, clock.now(), previousState, mode),
      ...recorder.getFeedback(),
      hasScoredNotes: recorder.hasScoredNotes(),
      raisedPassIndex,
    };
  }

  function publishState() {
    const previousState = store.getState();
    const state = readState(previousState);
    if (Object.keys(state).some((field) => state[field] !== previousState[field])) {
      store.setState(state);
    }
  }

  function startSound() {
    const accompanimentHands = getAccompanimentHands(
      options.hands,
      inputs.store.getState(),
      settings.store.getState()
    );
    const soundedHands = isListening() ? 'both' : accompanimentHands;
    runSound.start(run, { hasMetronome: options.metronome, soundedHands });
  }

  function tick() {
    const timeMs = clock.now();
    run.advance(timeMs);
    runSound.playDueCues(run, timeMs);
    recorder.timer.update(timeMs);
    if (!run.isFinished()) publishState();
    else if (isListening()) stopListening();
    else endTake();
  }

  function startTicking() {
    status = 'playing';
    if (!isListening()) recorder.registerActivity();
    startSound();
    tickInterval = setInterval(tick, TICK_INTERVAL_MS);
  }

  function stopTicking(nextStatus) {
    const wasPlaying = status === 'playing';
    status = nextStatus;
    if (!wasPlaying) return;
    clearInterval(tickInterval);
    run.pause(clock.now());
    runSound.stop();
    recorder.timer.stop(clock.now());
  }

  function play() {
    if (status === 'playing' || status === 'ended') return;
    const hasCountIn = settings.store.getState().countIn && !isListening();
    run.play(clock.now(), { hasCountIn });
    startTicking();
    tick();
  }

  function pause() {
    if (isListening()) stopListening();
    if (status !== 'playing') return;
    stopTicking('paused');
    publishState();
  }

  /** Replaces the run with one from `origin` (`{bar, barIndex?}`), after `applyChange`. Playing continues if it was. */
  function reopenRun(origin, applyChange) {
    if (status === 'ended') return;
    const wasPlaying = status === 'playing';
    stopTicking('ready');
    applyChange?.();
    run = openRun(origin);
    if (wasPlaying) play();
    else publishState();
  }

  const getCurrentBar = () => run.getCurrentBar(clock.now());

  function setOptions(patch) {
    const applyPatch = () => {
      options = { ...options, ...patch };
    };
    if (RUN_OPTION_NAMES.some((name) => name in patch && patch[name] !== options[name])) {
      const isLoopChanged = 'loop' in patch;
      const origin = isLoopChanged
        ? { bar: patch.loop?.[0] ?? getCurrentBar().bar }
        : getCurrentBar();
      reopenRun(origin, applyPatch);
      return;
    }
    applyPatch();
    run.setTempo(options.tempoPct, clock.now());
    if (status === 'playing') startSound();
    publishState();
  }

  /** Moves to the start of `bar`. A bar outside the loop clears the loop. */
  function seek(bar) {
    reopenRun({ bar, barIndex: options.loop ? 0 : getCurrentBar().barIndex }, () => {
      if (!isBarInLoop(options.loop, bar)) options = { ...options, loop: null };
    });
  }

  /** Discards the score, and returns to the start of the piece or the loop. */
  function restart() {
    pause();
    reopenRun({ bar: options.loop?.[0] ?? lesson.playOrder[0] }, () => {
      recorder = createRecorder();
    });
  }

  function startListening() {
    pause();
    const origin = getCurrentBar();
    reopenRun(origin, () => {
      listenOrigin = origin;
    });
    play();
  }

  function stopListening() {
    stopTicking('ready');
    reopenRun(listenOrigin, () => {
      listenOrigin = null;
    });
  }

  /** Scores a key press. A run that is ready starts with its first note, so hands stay on the keys. */
  function pressKey({ pitch, timeMs, input }) {
    if (isListening()) return;
    if (status === 'ready' && listDueNotes(run, timeMs).some((note) => note.pitch === pitch)) {
      run.playFromFirstNote(timeMs);
      startTicking();
    }
    if (status !== 'playing') return;
    lastInput = input;
    recorder.registerActivity();
    recorder.clearMark(pitch);
    const { limitMs } = run.transport.getState();
    const hasAwaitedChord = run.waitMode && store.getState().dueNotes.length > 0;
    run.pressKey(pitch, timeMs);
    if (hasAwaitedChord && run.transport.getState().limitMs !== limitMs) haptics.play('step');
    tick();
  }

  function skipChord() {
    if (status !== 'playing') return;
    run.skipChord(clock.now());
    tick();
  }

  /** Starts a new run if the input or the keyboard size has changed what can be scored. */
  function updateInstrument() {
    if (isSameInstrument(instrument, readInstrument())) return;
    instrument = readInstrument();
    if (!isListening()) reopenRun(getCurrentBar());
  }

  /** Returns the take's score fields so far, or `null` if no note was scored. */
  function getScore() {
    const resumeBar = run.isFinished() ? null : getCurrentBar().bar;
    return recorder.hasScoredNotes() ? { ...recorder.summarise(), resumeBar } : null;
  }

  function endTake() {
    if (status === 'ended') return;
    if (isListening()) stopListening();
    stopTicking('ended');
    publishState();
    onTakeEnd(getScore());
  }

  return {
    store,
    play,
    pause,
    seek,
    restart,
    setOptions,
    startListening,
    pressKey,
    skipChord,
    updateInstrument,
    getScore,
    endTake,
    listExpectedNotes: () => listExpectedNotes(run, clock.now()),
  };
}
