import { listClicks } from './metronome';
import { isHandSelected } from './noteRoles';

const VELOCITIES = { L: 68, R: 82 };

/** A cue is a sound at a clock time: `{kind: 'click'|'accent', timeMs}`, or a `'note'`. */
export function createClickCue({ isAccent }, timeMs) {
  return { kind: isAccent ? 'accent' : 'click', timeMs };
}

export function createNoteCue({ pitch, hand, startMs, endMs }, timeMs, rate) {
  const durationMs = (endMs - startMs) / rate;
  return { kind: 'note', timeMs, pitch, durationMs, velocity: VELOCITIES[hand] };
}

/**
 * Returns the track of a timed run at its current tempo: `{endTimeMs, listCues(fromTimeMs, toTimeMs)}`.
 * It holds the count-in, the clicks if `hasMetronome`, and the notes of `soundedHands`.
 *
 * @param {{hasMetronome: boolean, soundedHands: 'L'|'R'|'both'|'none'}} options
 */
export function createCueTrack(lesson, run, { hasMetronome, soundedHands }) {
  const { timeline } = run;
  const { anchorPositionMs, anchorTimeMs, rate } = run.transport.getState();
  const getTime = (positionMs) => anchorTimeMs + (positionMs - anchorPositionMs) / rate;
  const getPosition = (timeMs) => anchorPositionMs + (timeMs - anchorTimeMs) * rate;
  const resumeMs = run.getResumePosition() - 1e-3;
  const countInCues = run
    .getCountInClicks()
    .map((click) => createClickCue(click, getTime(click.startMs)));

  function listBarCues(playedBar) {
    const clicks = hasMetronome ? listClicks(lesson, playedBar) : [];
    const notes = soundedHands === 'none' ? [] : timeline.listNotes(playedBar);
    return [
      ...clicks
        .filter((click) => click.startMs >= resumeMs)
        .map((click) => createClickCue(click, getTime(click.startMs))),
      ...notes
        .filter((note) => note.startMs >= resumeMs && isHandSelected(soundedHands, note.hand))
        .map((note) => createNoteCue(note, getTime(note.startMs), rate)),
    ];
  }

  function listCues(fromTimeMs, toTimeMs) {
    const cues = [...countInCues];
    let playedBar = timeline.getPlayedBar(timeline.findBarIndex(getPosition(fromTimeMs) - 1));
    while (playedBar && playedBar.startMs <= getPosition(toTimeMs) + 1) {
      cues.push(...listBarCues(playedBar));
      playedBar = timeline.getPlayedBar(playedBar.barIndex + 1);
    }
    return cues.filter((cue) => cue.timeMs >= fromTimeMs && cue.timeMs < toTimeMs);
  }

  return { endTimeMs: getTime(timeline.durationMs), listCues };
}
