import { getStreakMedals, getTakeMedals, listMedals } from './medals';

const TAKE = { isComplete: true, accuracy: 90, level: 'pro', waitMode: false };
const SONG = { isCourseExercise: false };

describe('getTakeMedals', () => {
  it.each([
    ['a complete Pro take at 90%', {}, ['first_take', 'accuracy_90', 'song_pro']],
    ['an incomplete take', { isComplete: false }, ['first_take']],
    ['a Pro take at 80%', { accuracy: 80 }, ['first_take', 'song_pro']],
    ['a Pro take below 80%', { accuracy: 79.9 }, ['first_take']],
    ['a take in wait mode', { waitMode: true }, ['first_take', 'accuracy_90']],
    ['a Medium take', { level: 'medium' }, ['first_take', 'accuracy_90']],
  ])('returns the medals of %s', (_, fields, expectedKinds) => {
    expect(getTakeMedals({ ...TAKE, ...fields }, SONG)).toEqual(expectedKinds);
  });

  it('does not count a course exercise as a Pro song', () => {
    expect(getTakeMedals(TAKE, { isCourseExercise: true })).not.toContain('song_pro');
  });
});

describe('getStreakMedals', () => {
  it.each([
    [6, []],
    [7, ['streak_7']],
    [30, ['streak_7', 'streak_30']],
  ])('returns the medals of a longest streak of %i days', (longest, expectedKinds) => {
    expect(getStreakMedals({ longest })).toEqual(expectedKinds);
  });
});

describe('listMedals', () => {
  it('lists the newest medal first and locked medals last', () => {
    const medals = listMedals({ first_take: '2027-01-01T09:00Z', streak_7: '2027-01-08T09:00Z' });

    expect(medals.slice(0, 3).map(({ kind, earnedAt }) => [kind, earnedAt !== null])).toEqual([
      ['streak_7', true],
      ['first_take', true],
      ['accuracy_90', false],
    ]);
  });
});
