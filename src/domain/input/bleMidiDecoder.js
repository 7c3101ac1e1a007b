import { createMidiByteDecoder, isStatusByte } from './midiDecoder';

const TIMESTAMP_LOW_RANGE_MS = 128;

/**
 * Returns `decode(packet, arrivalMs)` for BLE-MIDI. A packet is a header byte, then messages, each
 * preceded by a timestamp byte that running status may omit.
 *
 * Keyboards' clocks wrap, jump or stay at 0, so timestamps only space the events of one packet,
 * whose last timestamp is taken as `arrivalMs`. Event times never decrease.
 */
export function createBleMidiDecoder() {
  const decodeByte = createMidiByteDecoder();
  let previousTimeMs = -Infinity;

  return function decode(packet, arrivalMs) {
    const timedEvents = [];
    let offsetMs = 0;
    let timestampLow = null;
    let followsTimestamp = false;

    for (const byte of packet.slice(1)) {
      const isTimestamp = isStatusByte(byte) && !followsTimestamp;
      followsTimestamp = isTimestamp;
      if (isTimestamp) {
        const nextLow = byte & 0x7f;
        const stepMs = nextLow - (timestampLow ?? nextLow);
        offsetMs += (stepMs + TIMESTAMP_LOW_RANGE_MS) % TIMESTAMP_LOW_RANGE_MS;
        timestampLow = nextLow;
        continue;
      }
      const event = decodeByte(byte);
      if (event) timedEvents.push([event, offsetMs]);
    }

    return timedEvents.map(([event, eventOffsetMs]) => {
      previousTimeMs = Math.max(previousTimeMs, arrivalMs - (offsetMs - eventOffsetMs));
      return { ...event, timeMs: previousTimeMs };
    });
  };
}
