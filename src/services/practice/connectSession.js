const LOST_INPUT_MESSAGES = {
  midi: 'Your MIDI keyboard disconnected, so the take is paused. Reconnect it and press play.',
  mic: 'The microphone stopped, so the take is paused. Press play to carry on.',
};

/**
 * Connects a practice session to the player's input and to the app's state. Returns the function that
 * disconnects it.
 */
export function connectSession(session, { appState, inputs, settings, toasts }) {
  let previousInput = inputs.store.getState();
  let previousState = {};
  let isHoldingInput = false;
  let releaseInput = null;

  function handleInputChange(input) {
    const { status, isListening } = session.store.getState();
    const lostInput = previousInput.activeInput;
    const isLost =
      previousInput.status === 'ready' &&
      lostInput === settings.store.getState().defaultInput &&
      (input.status !== 'ready' || input.activeInput !== lostInput);
    previousInput = input;
    if (isLost && status === 'playing' && !isListening) {
      session.pause();
      toasts.show(LOST_INPUT_MESSAGES[lostInput], { tone: 'danger' });
    }
    session.updateInstrument();
  }

  /** Listen plays through the speaker, so it releases the microphone. */
  function holdInput(shouldHold) {
    if (shouldHold === isHoldingInput) return;
    isHoldingInput = shouldHold;
    if (shouldHold) releaseInput = inputs.acquire();
    else releaseInput();
  }

  function handleSessionChange(state) {
    const hasMoved = ['dueNotes', 'scrollMs', 'motion'].some(
      (field) => state[field] !== previousState[field]
    );
    previousState = state;
    const isMicrophone = inputs.store.getState().activeInput === 'mic';
    if (hasMoved && isMicrophone) inputs.setExpectedNotes(session.listExpectedNotes());
    holdInput(!(state.isListening && isMicrophone));
  }

  const unsubscribeFunctions = [
    inputs.subscribe((event) => event.type === 'noteOn' && session.pressKey(event)),
    inputs.store.subscribe(handleInputChange),
    settings.store.subscribe(session.updateInstrument),
    appState.subscribe((isActive) => isActive || session.pause()),
    session.store.subscribe(handleSessionChange),
  ];
  handleSessionChange(session.store.getState());

  return function disconnect() {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    inputs.setExpectedNotes([]);
    holdInput(false);
  };
}
