import { ImportError } from '../ImportError';
import { assertWithinLimit } from '../music/limits';
import { MAX_FILE_BYTES } from './fileTypes';
import { isMidi } from './midi/chunks';
import { parseMidiFile } from './midi/parseMidiFile';
import { parseMusicXml } from './musicxml/parseMusicXml';
import { extractScoreBytes, isZip } from './musicxml/unzipScore';

/** The parsing libraries throw plain errors and strings on malformed input. */
function toImportError(error) {
  if (error instanceof ImportError) return error;
  return new ImportError('unreadable', `Malformed file: ${error.message ?? error}`, {
    cause: error,
  });
}

function* parseBytes(bytes) {
  try {
    return yield* isMidi(bytes) ? parseMidiFile(bytes) : parseMusicXml(bytes);
  } catch (error) {
    throw toImportError(error);
  }
}

/**
 * Opens a MIDI, MusicXML or MXL file, recognised by its content. Resolves to a generator that
 * yields progress and returns the source. Both stages throw only ImportError.
 *
 * @param {Uint8Array} bytes
 */
export async function openFile(bytes) {
  assertWithinLimit('File size', bytes.length, MAX_FILE_BYTES);
  try {
    return parseBytes(isZip(bytes) ? await extractScoreBytes(bytes) : bytes);
  } catch (error) {
    throw toImportError(error);
  }
}
