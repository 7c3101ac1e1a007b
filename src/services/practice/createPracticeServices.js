import { createSound } from '../sound/createSound';
import { createPracticeOptions } from './createPracticeOptions';
import { createTakeCheckpoint } from './createTakeCheckpoint';

export function createPracticeServices(dependencies) {
  return {
    keepAwake: dependencies.keepAwake,
    sound: createSound(dependencies),
    practiceOptions: createPracticeOptions(dependencies),
    takeCheckpoint: createTakeCheckpoint(dependencies),
  };
}
