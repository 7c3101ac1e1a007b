import { ImportError } from '../ImportError';

export const MAX_NOTE_COUNT = 50000;
export const MAX_BAR_COUNT = 50000;

/** Throws `too_long` if `count`, named `countName` in the message, exceeds `maxCount`. */
export function assertWithinLimit(countName, count, maxCount) {
  if (count > maxCount) {
    throw new ImportError('too_long', `${countName} ${count} exceeds the limit of ${maxCount}`);
  }
}
