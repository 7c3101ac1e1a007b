import { createClickCue } from '../../domain/practice/cues';
import { createPlayerPool } from './createPlayerPool';
import { playTrack } from './playTrack';
import { getCueSound, getPianoSample } from './samples';
import { readWavSamples } from './wav';

const CLICK_DURATION_MS = 120;

/** The piano and the metronome. Call `acquire` before playing. */
export function createSound({ audioOutput, clock, toasts }) {
  const pool = createPlayerPool({ audioOutput, onError: showError });
  const samplesByName = new Map();
  const cueTimeouts = new Set();
  let userCount = 0;

  function showError() {
    toasts.show('The sound stopped working. Close this screen and try again.', { tone: 'danger' });
  }

  /** Returns a release function. Every player is freed once the last user has released. */
  function acquire() {
    userCount += 1;
    return function release() {
      userCount -= 1;
      if (userCount > 0) return;
      cueTimeouts.forEach(clearTimeout);
      cueTimeouts.clear();
      pool.releaseAll();
      samplesByName.clear();
    };
  }

  /** Loads players for the click and for `pitches`, most needed first, so that they start at once. */
  function preparePitches(pitches) {
    const sampleNames = pitches.map((pitch) => getPianoSample(pitch).sampleName);
    pool.loadSamples([...new Set(['click', 'accent', ...sampleNames])]);
  }

  async function loadSamples(sampleNames) {
    const loadedSamples = new Map();
    for (const sampleName of new Set(sampleNames)) {
      if (!samplesByName.has(sampleName)) {
        samplesByName.set(sampleName, readWavSamples(await audioOutput.readSample(sampleName)));
      }
      loadedSamples.set(sampleName, samplesByName.get(sampleName));
    }
    return loadedSamples;
  }

  /** Plays `cue` now, for its duration. Returns a function that ends it sooner. */
  function playCue(cue) {
    const releaseSound = pool.playSound(getCueSound(cue));
    const timeout = setTimeout(endCue, cue.durationMs ?? CLICK_DURATION_MS);
    cueTimeouts.add(timeout);
    function endCue() {
      clearTimeout(timeout);
      cueTimeouts.delete(timeout);
      releaseSound();
    }
    return endCue;
  }

  function startTrack(track) {
    const release = acquire();
    const stop = playTrack(track, { audioOutput, clock, loadSamples, playCue, onError: showError });
    let isStopped = false;
    return function stopTrack() {
      if (isStopped) return;
      isStopped = true;
      stop();
      release();
    };
  }

  /** Plays `clicks` (`{timeMs, isAccent}`, in order) by the clock. Returns a stop function. */
  function playClicks(clicks) {
    const cues = clicks.map((click) => createClickCue(click, click.timeMs));
    return startTrack({
      endTimeMs: clicks[clicks.length - 1].timeMs + 1,
      listCues: (fromTimeMs, toTimeMs) =>
        cues.filter((cue) => cue.timeMs >= fromTimeMs && cue.timeMs < toTimeMs),
    });
  }

  return {
    /** Sets the audio mode at launch, so that it never overrides the microphone's. */
    load: () => audioOutput.configure().catch(showError),
    acquire,
    preparePitches,
    playCue,
    playClicks,
    /** Plays a track of `createCueTrack`. Returns a stop function. */
    playTrack: startTrack,
    /** Starts a piano note, and returns the function that releases it. */
    startNote: (pitch, velocity) => pool.playSound(getCueSound({ kind: 'note', pitch, velocity })),
  };
}
