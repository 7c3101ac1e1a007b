import { createSound } from '../sound/createSound';
import { createPracticeOptions } from './createPracticeOptions';

export function createPracticeServices(dependencies) {
  const { keepAwake, orientation } = dependencies;
  return {
    keepAwake,
    orientation,
    sound: createSound(dependencies),
    practiceOptions: createPracticeOptions(dependencies),
  };
}
