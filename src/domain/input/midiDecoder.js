const NOTE_OFF = 0x80;
const NOTE_ON = 0x90;
const CONTROL_CHANGE = 0xb0;
const PROGRAM_CHANGE = 0xc0;
const CHANNEL_PRESSURE = 0xd0;
const SYSTEM_EXCLUSIVE = 0xf0;
const FIRST_REAL_TIME_BYTE = 0xf8;
const SUSTAIN_CONTROLLER = 64;
const PEDAL_DOWN_THRESHOLD = 64;
const DRUM_CHANNEL = 9;

export const isStatusByte = (byte) => byte >= 0x80;

function createEvent(status, [first, second]) {
  const command = status & 0xf0;
  // A keyboard's own rhythm section and metronome play on the drum channel.
  if ((status & 0x0f) === DRUM_CHANNEL) return null;
  if (command === NOTE_ON && second > 0) return { type: 'noteOn', pitch: first, velocity: second };
  if (command === NOTE_ON || command === NOTE_OFF) return { type: 'noteOff', pitch: first };
  if (command === CONTROL_CHANGE && first === SUSTAIN_CONTROLLER) {
    return { type: 'sustain', isDown: second >= PEDAL_DOWN_THRESHOLD };
  }
  return null;
}

/** Returns `decodeByte(byte)`, which gives the note or sustain event that `byte` completes, or `null`. */
export function createMidiByteDecoder() {
  let runningStatus = null;
  let isInSystemMessage = false;
  let dataBytes = [];

  function readStatusByte(byte) {
    if (byte >= FIRST_REAL_TIME_BYTE) return;
    dataBytes = [];
    // Running status outlives a system message, as Bluetooth keyboards expect.
    isInSystemMessage = byte >= SYSTEM_EXCLUSIVE && byte < 0xf4;
    if (byte < SYSTEM_EXCLUSIVE) runningStatus = byte;
  }

  return function decodeByte(byte) {
    if (isStatusByte(byte)) {
      readStatusByte(byte);
      return null;
    }
    if (isInSystemMessage || runningStatus === null) return null;
    dataBytes.push(byte);
    const dataLength = [PROGRAM_CHANGE, CHANNEL_PRESSURE].includes(runningStatus & 0xf0) ? 1 : 2;
    return dataBytes.length === dataLength ? createEvent(runningStatus, dataBytes.splice(0)) : null;
  };
}

/** Returns `decode(bytes, arrivalMs)` for a MIDI 1.0 byte stream, cut at any point. */
export function createMidiStreamDecoder() {
  const decodeByte = createMidiByteDecoder();

  return function decode(bytes, arrivalMs) {
    return Array.from(bytes, (byte) => decodeByte(byte))
      .filter(Boolean)
      .map((event) => ({ ...event, timeMs: arrivalMs }));
  };
}
