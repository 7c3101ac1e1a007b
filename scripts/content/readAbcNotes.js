import { getKeyAlter } from '../../src/domain/music/key';
import { getPitch, STEPS } from '../../src/domain/music/pitch';
import { TICKS_PER_BEAT } from './readAbcBars';

const MIDDLE_OCTAVE = 4;
const ALTERS = { dblflat: -2, flat: -1, natural: 0, sharp: 1, dblsharp: 2 };

/**
 * Resolves an abcjs pitch, counted in staff steps from middle C, and records its accidental in
 * `barAlters`, which holds until the bar line.
 */
function resolvePitch({ pitch: staffStep, accidental }, keyFifths, barAlters) {
  const octave = Math.floor(staffStep / 7);
  const step = STEPS[staffStep - 7 * octave];
  if (accidental) barAlters.set(staffStep, ALTERS[accidental]);
  const alter = barAlters.get(staffStep) ?? getKeyAlter(step, keyFifths);
  const spelling = { step, alter };
  return { pitch: getPitch(spelling, MIDDLE_OCTAVE + octave), spelling };
}

function getFingers(element) {
  return (element.decoration ?? []).filter((name) => /^[1-5]$/.test(name)).map(Number);
}

/**
 * Returns the notes of one voice, with ties merged. `voiceBars` comes from `readAbcBars`, and
 * `scoreBars[i]` gives `startTicks` and `keyFifths` of the same bar.
 */
export function readAbcNotes(voiceBars, scoreBars) {
  const notes = [];
  const tiedNotes = new Map();

  voiceBars.forEach(({ events }, barIndex) => {
    const { startTicks: barStartTicks, keyFifths } = scoreBars[barIndex];
    const barAlters = new Map();

    for (const { element, offsetTicks, durationTicks } of events) {
      const startTicks = barStartTicks + offsetTicks;
      const fingers = getFingers(element);
      const graceNotes = element.gracenotes?.map((head) =>
        resolvePitch(head, keyFifths, barAlters)
      );
      const heads = [...element.pitches].sort((left, right) => left.pitch - right.pitch);

      heads.forEach((head, headIndex) => {
        const resolvedPitch = resolvePitch(head, keyFifths, barAlters);
        let note = tiedNotes.get(head.pitch);
        tiedNotes.delete(head.pitch);
        if (note?.endTicks !== startTicks) {
          note = { ...resolvedPitch, startTicks, bar: barIndex + 1, finger: fingers[headIndex] };
          if (headIndex === heads.length - 1) note.graceNotes = graceNotes;
          notes.push(note);
        }
        note.endTicks = startTicks + durationTicks;
        if (head.startTie || element.startTie) tiedNotes.set(head.pitch, note);
      });
    }
  });

  return notes.map(({ startTicks, endTicks, ...note }) => ({
    ...note,
    startBeat: startTicks / TICKS_PER_BEAT,
    durationBeats: (endTicks - startTicks) / TICKS_PER_BEAT,
  }));
}
