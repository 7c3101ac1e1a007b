import { getPitchForKey, MAX_COMPUTER_OCTAVE, MIN_COMPUTER_OCTAVE } from '../input/computerKeys';
import { MAX_PITCH, MIN_PITCH } from '../music/pitch';
import {
  getWhiteIndex,
  getWhitePitch,
  layOutKeyboard,
  MIN_TOUCH_KEY_WIDTH,
} from './keyboardLayout';

const MAX_KEY_WIDTH = 56;
const TWO_OCTAVE_WHITE_COUNT = 15;

/** Lays out Free Play's keys from the C of `octave`. The first and last octaves reach the piano's ends. */
export function layOutFreePlay(octave, viewportWidth) {
  const whiteCount = Math.min(
    TWO_OCTAVE_WHITE_COUNT,
    Math.floor(viewportWidth / MIN_TOUCH_KEY_WIDTH)
  );
  let firstIndex = getWhiteIndex(getPitchForKey('a', octave));
  if (octave === MIN_COMPUTER_OCTAVE) firstIndex = getWhiteIndex(MIN_PITCH);
  if (octave === MAX_COMPUTER_OCTAVE) firstIndex = getWhiteIndex(MAX_PITCH) - whiteCount + 1;
  const pitchRange = [getWhitePitch(firstIndex), getWhitePitch(firstIndex + whiteCount - 1)];
  return layOutKeyboard({ pitchRange, viewportWidth, maxKeyWidth: MAX_KEY_WIDTH });
}
