import { createCueTrack } from '../../domain/practice/cues';
import { KEYBOARD_RANGES } from '../../domain/practice/keyboardLayout';
import { indexLesson } from '../../domain/practice/lessonBars';
import { createRun } from '../../domain/practice/run';

const END_MARGIN_MS = 500;

/** Plays an arrangement from its start, then calls `onEnd`. Returns a function that stops it. */
export function playLesson({ song, arrangement, onEnd }, { clock, sound }) {
  const lesson = indexLesson(song, arrangement);
  const run = createRun({
    lesson,
    startBar: song.playOrder[0],
    loop: null,
    waitMode: false,
    tempoPct: 100,
    rules: { hands: 'none', pitchRange: KEYBOARD_RANGES[88], maxChordSize: Infinity },
  });
  run.play(clock.now(), { hasCountIn: false });
  const track = createCueTrack(lesson, run, { hasMetronome: false, soundedHands: 'both' });
  const stopTrack = sound.playTrack(track);
  const timeout = setTimeout(onEnd, track.endTimeMs - clock.now() + END_MARGIN_MS);

  return function stop() {
    clearTimeout(timeout);
    stopTrack();
  };
}
