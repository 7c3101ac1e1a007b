import JSZip from 'jszip';

import { ImportError } from '../../ImportError';
import { assertWithinLimit } from '../../music/limits';
import { MAX_FILE_BYTES } from '../fileTypes';
import { decodeXml, findChild, getAttribute, parseElement } from './xml';

const CONTAINER_PATH = /(^|\/)META-INF\/container\.xml$/i;
const SCORE_PATH = /\.(musicxml|xml)$/i;
const METADATA_PATH = /(^|\/)(META-INF|__MACOSX)\//i;
const BYTES_PER_SLICE = 128 * 1024;

export function isZip(bytes) {
  return bytes[0] === 0x50 && bytes[1] === 0x4b;
}

function concatenateChunks(chunks, byteCount) {
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * Inflates `entry`, counting the output because the size that an archive declares may be false.
 * JSZip continues with `setImmediate`, which lets no frame draw in React Native, so the stream is
 * paused for a timer after every BYTES_PER_SLICE of output.
 */
function inflateEntry(entry) {
  // JSZip has no public accessor for the declared size, which spares inflating 50 MB to reject it.
  assertWithinLimit('Unzipped size', entry._data?.uncompressedSize ?? 0, MAX_FILE_BYTES);
  return new Promise((resolve, reject) => {
    const stream = entry.internalStream('uint8array');
    const chunks = [];
    let byteCount = 0;
    let sliceEndCount = BYTES_PER_SLICE;
    let resumeTimer = 0;

    function pauseUntilTimer() {
      sliceEndCount = byteCount + BYTES_PER_SLICE;
      stream.pause();
      clearTimeout(resumeTimer);
      resumeTimer = setTimeout(() => stream.resume(), 0);
    }

    stream
      .on('data', (chunk) => {
        byteCount += chunk.length;
        try {
          assertWithinLimit('Unzipped size', byteCount, MAX_FILE_BYTES);
          chunks.push(chunk);
          if (byteCount >= sliceEndCount) pauseUntilTimer();
        } catch (error) {
          stream.pause();
          clearTimeout(resumeTimer);
          reject(error);
        }
      })
      .on('error', reject)
      .on('end', () => resolve(concatenateChunks(chunks, byteCount)))
      .resume();
  });
}

async function findDeclaredEntry(zip) {
  const [containerEntry] = zip.file(CONTAINER_PATH);
  if (!containerEntry) return null;
  const container = parseElement(decodeXml(await inflateEntry(containerEntry)));
  const path = getAttribute(findChild(findChild(container, 'rootfiles'), 'rootfile'), 'full-path');
  return path ? zip.file(path) : null;
}

/** Returns the bytes of the score in an MXL archive. */
export async function extractScoreBytes(bytes) {
  const zip = await JSZip.loadAsync(bytes);
  const entry =
    (await findDeclaredEntry(zip)) ??
    zip.file(SCORE_PATH).find(({ name }) => !METADATA_PATH.test(name));
  if (!entry) throw new ImportError('unreadable', 'The archive has no MusicXML entry');
  return inflateEntry(entry);
}
