export const MEDAL_KINDS = [
  'first_take',
  'accuracy_90',
  'course_unit',
  'streak_7',
  'song_pro',
  'streak_30',
];

export const STREAK_MEDAL_DAYS = { streak_7: 7, streak_30: 30 };

const HIGH_ACCURACY = 90;
const PRO_ACCURACY = 80;

/**
 * Returns the medal kinds that `take` qualifies for. A course exercise is stored at the Pro level but
 * is not a Pro song, so `isCourseExercise` rules out `song_pro`.
 */
export function getTakeMedals(take, { isCourseExercise }) {
  const kinds = ['first_take'];
  if (!take.isComplete) return kinds;
  if (take.accuracy >= HIGH_ACCURACY) kinds.push('accuracy_90');
  const isProPerformance = take.level === 'pro' && !take.waitMode && !isCourseExercise;
  if (isProPerformance && take.accuracy >= PRO_ACCURACY) kinds.push('song_pro');
  return kinds;
}

export function getStreakMedals({ longest }) {
  return Object.keys(STREAK_MEDAL_DAYS).filter((kind) => longest >= STREAK_MEDAL_DAYS[kind]);
}

/** Returns every Medal: the earned ones first, newest first, then the locked ones. */
export function listMedals(earnedAtByKind) {
  const medals = MEDAL_KINDS.map((kind) => ({
    id: kind,
    kind,
    earnedAt: earnedAtByKind[kind] ?? null,
  }));
  const earned = medals.filter(({ earnedAt }) => earnedAt !== null);
  earned.sort((left, right) => Date.parse(right.earnedAt) - Date.parse(left.earnedAt));
  return [...earned, ...medals.filter(({ earnedAt }) => earnedAt === null)];
}
