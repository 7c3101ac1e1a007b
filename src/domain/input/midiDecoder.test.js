import { createMidiStreamDecoder } from './midiDecoder';

const decode = (bytes) => createMidiStreamDecoder()(bytes, 0);
const decodePitches = (bytes) => decode(bytes).map((event) => event.pitch);

test('a note-on carries its pitch, velocity and arrival time', () => {
  expect(createMidiStreamDecoder()([0x91, 60, 100], 25)).toEqual([
    { type: 'noteOn', pitch: 60, velocity: 100, timeMs: 25 },
  ]);
});

test('a note-on with velocity 0 is a note-off', () => {
  expect(decode([0x90, 60, 0])).toMatchObject([{ type: 'noteOff', pitch: 60 }]);
});

test('running status repeats the last status', () => {
  expect(decodePitches([0x90, 60, 80, 64, 80])).toEqual([60, 64]);
});

test('a real-time byte inside a message is ignored', () => {
  expect(decodePitches([0x90, 60, 0xf8, 80])).toEqual([60]);
});

test('SysEx data is not read as notes', () => {
  expect(decodePitches([0x90, 60, 80, 0xf0, 62, 80, 0xf7, 0x90, 64, 80])).toEqual([60, 64]);
});

test('a program change takes one data byte', () => {
  expect(decodePitches([0xc0, 5, 0x90, 60, 80])).toEqual([60]);
});

test('a message may be split across reads', () => {
  const decodeChunk = createMidiStreamDecoder();
  decodeChunk([0x90, 60], 0);
  expect(decodeChunk([80], 1)).toMatchObject([{ type: 'noteOn', pitch: 60 }]);
});

test('controller 64 is the sustain pedal', () => {
  expect(decode([0xb0, 64, 127, 64, 0]).map((event) => event.isDown)).toEqual([true, false]);
});

test('the drum channel plays no notes', () => {
  expect(decode([0x99, 36, 100])).toEqual([]);
});
