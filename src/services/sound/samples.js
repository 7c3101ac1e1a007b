import { MIN_PITCH } from '../../domain/music/pitch';

/** The piano is sampled at every third key from A0, so no key is shifted by more than a semitone. */
export const SAMPLE_INTERVAL = 3;

/** Time in which a released note fades to silence. */
export const RELEASE_MS = 140;

/** Returns the sample that plays `pitch`, and the playback rate that tunes it. */
export function getPianoSample(pitch) {
  const samplePitch =
    MIN_PITCH + Math.round((pitch - MIN_PITCH) / SAMPLE_INTERVAL) * SAMPLE_INTERVAL;
  return { sampleName: `piano${samplePitch}`, rate: 2 ** ((pitch - samplePitch) / 12) };
}

/** Returns `{sampleName, rate, volume}` for a note or a click cue. */
export function getCueSound({ kind, pitch, velocity }) {
  if (kind !== 'note') return { sampleName: kind, rate: 1, volume: 1 };
  return { ...getPianoSample(pitch), volume: (velocity / 127) ** 1.5 };
}
