import { createClickCue, createCueTrack, createNoteCue } from '../../domain/practice/cues';

/**
 * Plays a run's clicks and accompaniment. A timed run is known ahead, so it is one mixed track. A run in
 * wait mode follows the player, so each cue plays when the run releases it.
 */
export function createRunSound({ lesson, sound }) {
  let stopTrack = null;
  let options = null;

  function stop() {
    stopTrack?.();
    stopTrack = null;
  }

  /** Starts again from the run's present motion. `nextOptions` are those of `createCueTrack`. */
  function start(run, nextOptions) {
    stop();
    options = nextOptions;
    if (!run.waitMode) stopTrack = sound.playTrack(createCueTrack(lesson, run, options));
  }

  function playDueCues(run, timeMs) {
    if (!run.waitMode) return;
    const { clicks, notes } = run.dequeueDueCues(timeMs);
    const { rate } = run.transport.getState();
    if (options.hasMetronome && clicks.length > 0) {
      sound.playCue(createClickCue(clicks[clicks.length - 1], timeMs));
    }
    if (options.soundedHands === 'none') return;
    notes.forEach((note) => sound.playCue(createNoteCue(note, timeMs, rate)));
  }

  return { start, stop, playDueCues };
}
