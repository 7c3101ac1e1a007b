import { SEMITONE_COUNT } from './bands';

const PARTIAL_OFFSETS = [0, 12, 19, 24];
const RELEASE_DROP_DB = 18;
const MAX_SOUNDING_FRAME_COUNT = 200;

/** Tracks struck keys until their strongest partial has faded. A key release has no onset to detect. */
export function createSoundingKeys() {
  const soundsByKey = new Map();

  return {
    has: (key) => soundsByKey.has(key),
    add(key, frame, semitoneLevels) {
      const partial = PARTIAL_OFFSETS.map((offset) => key + offset)
        .filter((semitone) => semitone < SEMITONE_COUNT)
        .reduce((best, next) => (semitoneLevels[next] > semitoneLevels[best] ? next : best));
      soundsByKey.set(key, { partial, frame, peakLevel: semitoneLevels[partial] });
    },
    /** Removes and returns the keys that no longer sound. */
    removeFaded(frame, semitoneLevels) {
      const fadedKeys = [];
      soundsByKey.forEach((sound, key) => {
        const level = semitoneLevels[sound.partial];
        sound.peakLevel = Math.max(sound.peakLevel, level);
        const hasFaded = level < sound.peakLevel - RELEASE_DROP_DB;
        if (hasFaded || frame - sound.frame > MAX_SOUNDING_FRAME_COUNT) fadedKeys.push(key);
      });
      fadedKeys.forEach((key) => soundsByKey.delete(key));
      return fadedKeys;
    },
  };
}
