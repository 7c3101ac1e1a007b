import { createBleMidiDecoder } from './bleMidiDecoder';

const decodePitches = (packet) => createBleMidiDecoder()(packet, 0).map((event) => event.pitch);

function createNotePacket(timestampMs) {
  return [0x80 | (timestampMs >> 7), 0x80 | (timestampMs & 0x7f), 0x90, 60, 80];
}

test.each([
  ['nothing', []],
  ['a timestamp', [0x81]],
  ['a real-time message', [0x81, 0xf8]],
  ['a SysEx message', [0x81, 0xf0, 0x7e, 0x09, 0x81, 0xf7, 0x82]],
])('running status gives two note-ons with %s between them', (_, bytesBetween) => {
  const packet = [0x80, 0x80, 0x90, 0x39, 0x2e, ...bytesBetween, 0x35, 0x2f];
  expect(decodePitches(packet)).toEqual([0x39, 0x35]);
});

test('a SysEx message continues into the next packet', () => {
  const decode = createBleMidiDecoder();
  decode([0x80, 0x80, 0x90, 60, 80, 0x80, 0xf0, 1], 0);
  expect(decode([0x80, 62, 80, 0x81, 0xf7], 10)).toEqual([]);
});

test('timestamps space the events of one packet, across a wrap of the low byte', () => {
  const packet = [0x80, 0x80 | 120, 0x90, 60, 80, 0x80 | 4, 0x90, 64, 80];
  expect(createBleMidiDecoder()(packet, 1000).map((event) => event.timeMs)).toEqual([988, 1000]);
});

test.each([
  [8000, 5000],
  [0, 0],
])('time moves forward when timestamp %i is followed by %i', (firstMs, secondMs) => {
  const decode = createBleMidiDecoder();
  const events = [
    ...decode(createNotePacket(firstMs), 100),
    ...decode(createNotePacket(secondMs), 600),
  ];
  expect(events.map((event) => event.timeMs)).toEqual([100, 600]);
});
