import { createEmitter } from '../../src/utils/createEmitter';

export function createMemoryAppState() {
  const changes = createEmitter();
  return { subscribe: changes.subscribe, setActive: changes.emit };
}

export function createMemoryHardwareKeys() {
  const events = createEmitter();
  return {
    subscribe: events.subscribe,
    press: (key) => events.emit({ key, isDown: true }),
    release: (key) => events.emit({ key, isDown: false }),
  };
}

export function createMemoryVibrator() {
  const playedKinds = [];
  return { playedKinds, play: (feedbackKind) => playedKinds.push(feedbackKind) };
}

export function createMemorySystemSettings() {
  const systemSettings = {
    openCount: 0,
    open() {
      systemSettings.openCount += 1;
    },
  };
  return systemSettings;
}

export const noSplashScreen = { hold() {}, hide() {} };
