/** Starts at the first launch, and presses each `[name, role]` control. */
function createScene(...controls) {
  return {
    previewOptions: { isOnboarded: false },
    async run({ press }) {
      for (const [name, role] of controls) await press(name, role);
    },
  };
}

const START = ['Get started'];
const CONTINUE = ['Continue'];

export const scenes = {
  'onboarding-welcome': createScene(),
  'onboarding-input': createScene(START),
  'onboarding-microphone-denied': createScene(START, ['Microphone', 'radio'], CONTINUE),
  'onboarding-midi': createScene(START, ['MIDI keyboard', 'radio'], CONTINUE),
  'onboarding-experience': createScene(START, CONTINUE),
  'onboarding-goal': createScene(START, CONTINUE, CONTINUE),
};
