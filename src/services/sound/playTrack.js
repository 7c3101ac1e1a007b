import { runInSlices } from '../runInSlices';
import { fadeOut } from './createPlayerPool';
import { mixCues } from './mixCues';
import { getCueSound } from './samples';

/** Cues this soon after the start play on pooled players, while the first chunk is mixed. */
const DIRECT_WINDOW_MS = 700;

/** A cue this far in the past still plays: the key press that starts a take arrives late. */
const OVERDUE_TOLERANCE_MS = 60;

const FIRST_CHUNK_MS = 1500;
const CHUNK_MS = 3000;
/** A phone runs timers once a frame, so the mixer gets one slice in every 16.7 ms. */
const MIX_SLICE_MS = 6;

/** A chunk that starts later than this skips ahead, to stay in time. */
const LATE_START_TOLERANCE_MS = 25;
const RELEASE_MARGIN_MS = 500;

/**
 * Plays `track` (`{endTimeMs, listCues}`) and returns a function that stops it.
 *
 * expo-audio cannot schedule a start, so cues are mixed ahead into short WAV chunks, in which timing is
 * exact. A chunk holds the whole sound of each cue that starts in it, so chunks overlap and have no audible boundary.
 * Each starts by the clock, so errors do not accumulate.
 */
export function playTrack(track, { audioOutput, clock, loadSamples, playCue, onError }) {
  const abortController = new AbortController();
  const { signal } = abortController;
  const timeouts = new Set();
  const players = new Set();
  const releaseFunctions = [];

  function scheduleCallback(timeMs, callback) {
    const timeout = setTimeout(() => {
      timeouts.delete(timeout);
      callback();
    }, timeMs - clock.now());
    timeouts.add(timeout);
  }

  async function playChunk(cues, startTimeMs) {
    const samplesByName = await loadSamples(cues.map((cue) => getCueSound(cue).sampleName));
    const steps = mixCues(cues, startTimeMs, samplesByName);
    const chunk = await runInSlices(steps, { clock, signal, sliceDurationMs: MIX_SLICE_MS });
    const player = await audioOutput.createWavPlayer(chunk.bytes);
    if (signal.aborted) {
      player.release();
      return;
    }
    players.add(player);
    await new Promise((resolve) => scheduleCallback(startTimeMs, resolve));
    const latenessMs = clock.now() - startTimeMs;
    if (latenessMs > LATE_START_TOLERANCE_MS) await player.seek(latenessMs / 1000);
    if (signal.aborted) return;
    player.play({ rate: 1, volume: 1 });
    scheduleCallback(startTimeMs + chunk.durationMs + RELEASE_MARGIN_MS, () => {
      players.delete(player);
      player.release();
    });
  }

  function playChunksFrom(fromTimeMs, durationMs) {
    if (signal.aborted || fromTimeMs >= track.endTimeMs) return;
    const cues = track.listCues(fromTimeMs, fromTimeMs + durationMs);
    const playNext = () => playChunksFrom(fromTimeMs + durationMs, CHUNK_MS);
    if (cues.length === 0) scheduleCallback(fromTimeMs, playNext);
    else playChunk(cues, fromTimeMs).then(playNext, (error) => signal.aborted || onError(error));
  }

  const startTimeMs = clock.now();
  const directCues = track.listCues(
    startTimeMs - OVERDUE_TOLERANCE_MS,
    startTimeMs + DIRECT_WINDOW_MS
  );
  for (const cue of directCues)
    scheduleCallback(cue.timeMs, () => releaseFunctions.push(playCue(cue)));
  playChunksFrom(startTimeMs + DIRECT_WINDOW_MS, FIRST_CHUNK_MS);

  return function stopTrack() {
    abortController.abort();
    timeouts.forEach(clearTimeout);
    releaseFunctions.forEach((release) => release());
    players.forEach((player) => fadeOut(player, 1, player.release));
    players.clear();
  };
}
