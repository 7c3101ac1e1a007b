export { LEVELS } from '../domain/arrangement/levels/buildLevels';

export const LEVEL_NAMES = { easy: 'Easy', medium: 'Medium', pro: 'Pro' };

export const LEVEL_DESCRIPTIONS = {
  easy: 'The melody, with one bass note a bar',
  medium: 'The melody, the bass and light chords',
  pro: 'Every note',
};
