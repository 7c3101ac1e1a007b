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
