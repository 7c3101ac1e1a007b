import { getPulseBeats } from '../domain/music/meter';

/** Formats `tempoPct` of a song's tempo in counted pulses, as its metronome and score show it. */
export function formatTempo({ bpm, timeSig }, tempoPct = 100) {
  return `${Math.round((bpm * tempoPct) / 100 / getPulseBeats(timeSig))} bpm`;
}
