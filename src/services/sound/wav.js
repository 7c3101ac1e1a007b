export const SAMPLE_RATE = 22050;

const HEADER_BYTE_COUNT = 44;

/** Allocates a mono 16-bit WAV file. Writing to the returned `samples` fills `bytes`. */
export function createWav(sampleCount) {
  const dataByteCount = sampleCount * 2;
  const bytes = new Uint8Array(HEADER_BYTE_COUNT + dataByteCount);
  const header = new DataView(bytes.buffer);
  const writeTag = (offset, tag) =>
    bytes.set(
      Array.from(tag, (character) => character.charCodeAt(0)),
      offset
    );
  writeTag(0, 'RIFF');
  header.setUint32(4, bytes.length - 8, true);
  writeTag(8, 'WAVEfmt ');
  header.setUint32(16, 16, true); // Format chunk size
  header.setUint16(20, 1, true); // PCM
  header.setUint16(22, 1, true); // Channel count
  header.setUint32(24, SAMPLE_RATE, true);
  header.setUint32(28, SAMPLE_RATE * 2, true); // Byte rate
  header.setUint16(32, 2, true); // Block size
  header.setUint16(34, 16, true); // Bits per sample
  writeTag(36, 'data');
  header.setUint32(40, dataByteCount, true);
  return { bytes, samples: new Int16Array(bytes.buffer, HEADER_BYTE_COUNT) };
}

/** Returns the samples of a file that `createWav` made, as the bundled sounds are. */
export function readWavSamples(bytes) {
  return new Int16Array(bytes.slice(HEADER_BYTE_COUNT).buffer);
}
