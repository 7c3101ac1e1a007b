import { createEmitter } from '../../utils/createEmitter';
import { createKeyMonitor } from './createKeyMonitor';

function connectMonitor() {
  const events = createEmitter();
  const soundingPitches = [];
  const sound = {
    acquire: () => () => {},
    startNote(pitch) {
      soundingPitches.push(pitch);
      return () => soundingPitches.splice(soundingPitches.indexOf(pitch), 1);
    },
  };
  const monitor = createKeyMonitor({ inputs: events, sound });
  const emit = (event) => events.emit({ shouldSound: true, input: 'midi', ...event });
  return { monitor, disconnect: monitor.connect(), soundingPitches, emit };
}

test('sounds each key of a chord until it is released', () => {
  const { emit, soundingPitches } = connectMonitor();
  [60, 64].forEach((pitch) => emit({ type: 'noteOn', pitch }));
  emit({ type: 'noteOff', pitch: 60 });
  expect(soundingPitches).toEqual([64]);
});

test('sustains released keys until the pedal lifts, and keeps the held ones', () => {
  const { emit, soundingPitches } = connectMonitor();
  emit({ type: 'sustain', isDown: true });
  [60, 64].forEach((pitch) => emit({ type: 'noteOn', pitch }));
  emit({ type: 'noteOff', pitch: 60 });
  expect(soundingPitches).toEqual([60, 64]);
  emit({ type: 'sustain', isDown: false });
  expect(soundingPitches).toEqual([64]);
});

test('shows a key of an instrument with its own sound, without sounding it', () => {
  const { emit, monitor, soundingPitches } = connectMonitor();
  emit({ type: 'noteOn', pitch: 60, shouldSound: false });
  expect(monitor.store.getState().heldPitches).toEqual([60]);
  expect(soundingPitches).toEqual([]);
});

test('ignores a pitch beyond the piano', () => {
  const { emit, monitor, soundingPitches } = connectMonitor();
  [12, 120].forEach((pitch) => emit({ type: 'noteOn', pitch }));
  expect(monitor.store.getState().heldPitches).toEqual([]);
  expect(soundingPitches).toEqual([]);
});

test('silences every note on disconnecting', () => {
  const { emit, disconnect, soundingPitches } = connectMonitor();
  emit({ type: 'sustain', isDown: true });
  emit({ type: 'noteOn', pitch: 60 });
  disconnect();
  expect(soundingPitches).toEqual([]);
});
