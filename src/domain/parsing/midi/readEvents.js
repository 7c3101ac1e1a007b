import { parseMidi } from 'midi-file';

import { ImportError } from '../../ImportError';
import { assertWithinLimit, MAX_NOTE_COUNT } from '../../music/limits';
import { splitChunks } from './chunks';

export const DRUM_CHANNEL = 9;

// 80 bytes for each permitted note: enough for dense controller data, yet a bound on parsing time.
const MAX_TRACK_BYTES = 80 * MAX_NOTE_COUNT;
const MAX_TRACK_COUNT = 1000;
const SEQUENTIAL_FORMAT = 2;

function parseTrack(headerChunk, trackChunk) {
  const bytes = new Uint8Array(headerChunk.length + trackChunk.length);
  bytes.set(headerChunk);
  bytes.set(trackChunk, headerChunk.length);
  const { header, tracks } = parseMidi(bytes);
  const endIndex = tracks[0].findIndex((event) => event.type === 'endOfTrack');
  return { header, events: endIndex < 0 ? tracks[0] : tracks[0].slice(0, endIndex + 1) };
}

/**
 * Yields progress, and returns `{header, tracks}`. Each track is a list of midi-file events, with
 * the tick of each in `absoluteTime`.
 */
export function* readEvents(bytes) {
  const { headerChunk, trackChunks } = splitChunks(bytes);
  if (trackChunks.length === 0) throw new ImportError('no_notes', 'The file has no track');
  assertWithinLimit('Track count', trackChunks.length, MAX_TRACK_COUNT);
  const byteCount = trackChunks.reduce((sum, chunk) => sum + chunk.length, 0);
  assertWithinLimit('Track data size', byteCount, MAX_TRACK_BYTES);

  const tracks = [];
  let header = null;
  let noteCount = 0;
  let tick = 0;
  for (const trackChunk of trackChunks) {
    const track = parseTrack(headerChunk, trackChunk);
    header = track.header;
    if (header.format !== SEQUENTIAL_FORMAT) tick = 0;
    for (const event of track.events) {
      if (event.deltaTime < 0) {
        throw new ImportError('unreadable', `Invalid delta time after tick ${tick}`);
      }
      tick += event.deltaTime;
      event.absoluteTime = tick;
      if (event.type === 'noteOn' && event.channel !== DRUM_CHANNEL) noteCount += 1;
    }
    assertWithinLimit('Note count', noteCount, MAX_NOTE_COUNT);
    tracks.push(track.events);
    yield tracks.length / trackChunks.length;
  }
  return { header, tracks };
}
