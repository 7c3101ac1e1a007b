import { ImportError } from '../../ImportError';

const CHUNK_HEADER_LENGTH = 8;
const MIDI_HEADER_LENGTH = 6;
const TRACK_COUNT_OFFSET = 10;
// RMID and MacBinary files wrap a standard MIDI file in a short header of their own.
const MAX_WRAPPER_LENGTH = 512;
const HEADER_SIGNATURE = 'MThd\0\0';

function readAscii(bytes, offset, length) {
  return String.fromCharCode(...bytes.subarray(offset, offset + length));
}

function findHeaderOffset(bytes) {
  return readAscii(bytes, 0, MAX_WRAPPER_LENGTH).indexOf(HEADER_SIGNATURE);
}

export function isMidi(bytes) {
  return findHeaderOffset(bytes) >= 0;
}

function readChunk(bytes, offset) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const hasHeader = offset + CHUNK_HEADER_LENGTH <= bytes.length;
  const endOffset = offset + CHUNK_HEADER_LENGTH + (hasHeader ? view.getUint32(offset + 4) : 0);
  if (endOffset > bytes.length) {
    throw new ImportError(
      'unreadable',
      `The chunk at offset ${offset} ends at ${endOffset}, past the file length ${bytes.length}`
    );
  }
  return bytes.subarray(offset, endOffset);
}

/** Returns the header chunk and every track chunk, skipping unknown chunks. Throws if truncated. */
export function splitChunks(bytes) {
  let offset = findHeaderOffset(bytes);
  const headerChunk = readChunk(bytes, offset);
  if (headerChunk.length < CHUNK_HEADER_LENGTH + MIDI_HEADER_LENGTH) {
    throw new ImportError('unreadable', `The header chunk has only ${headerChunk.length} bytes`);
  }
  const trackCount = (headerChunk[TRACK_COUNT_OFFSET] << 8) | headerChunk[TRACK_COUNT_OFFSET + 1];
  const trackChunks = [];
  offset += headerChunk.length;
  while (trackChunks.length < trackCount) {
    const chunk = readChunk(bytes, offset);
    if (readAscii(chunk, 0, 4) === 'MTrk') trackChunks.push(chunk);
    offset += chunk.length;
  }
  return { headerChunk, trackChunks };
}
