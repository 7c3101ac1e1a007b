import { createBleMidiDecoder } from '../../domain/input/bleMidiDecoder';
import { createMidiStreamDecoder } from '../../domain/input/midiDecoder';

const DECODER_FACTORIES = { usb: createMidiStreamDecoder, bluetooth: createBleMidiDecoder };

/**
 * Opens `device` on its transport adapter and decodes its bytes into `onEvent`. When the connection
 * ends, by `close()` or by `onLost`, every held key and the pedal are released.
 */
export async function createMidiConnection({ device, transport, clock, onEvent, onLost }) {
  const decode = DECODER_FACTORIES[device.transport]();
  const heldPitches = new Set();
  let isOpen = true;

  function handleBytes(bytes) {
    for (const event of decode(bytes, clock.now())) {
      if (event.type === 'noteOn') heldPitches.add(event.pitch);
      if (event.type === 'noteOff') heldPitches.delete(event.pitch);
      onEvent(event);
    }
  }

  function releaseKeys() {
    isOpen = false;
    heldPitches.forEach((pitch) => onEvent({ type: 'noteOff', pitch }));
    onEvent({ type: 'sustain', isDown: false });
  }

  const { name, close } = await transport.connect(device.address, {
    onBytes: handleBytes,
    onDisconnect() {
      if (!isOpen) return;
      releaseKeys();
      onLost();
    },
  });

  return {
    device: { ...device, name },
    close() {
      releaseKeys();
      close();
    },
  };
}
