import { findTakeLesson, getLessonPracticeOptions } from './course';

/** Returns `{song, summary}` for each of `songs` that has takes, most recently practised first. */
export function listPractisedSongs(songs, summariesBySongId) {
  return songs
    .filter((song) => summariesBySongId[song.id])
    .map((song) => ({ song, summary: summariesBySongId[song.id] }))
    .sort((left, right) => (left.summary.lastPractisedAt < right.summary.lastPractisedAt ? 1 : -1));
}

/** Returns the classics without a take, in the catalogue's order, which is easiest first. */
export function listUnplayedClassics(songs, summariesBySongId) {
  return songs.filter((song) => song.collection === 'classics' && !summariesBySongId[song.id]);
}

/**
 * Returns the last practised song and the Practice route's `options` that resume it. Warm-ups and
 * lessons that are no longer open are skipped. Without a history, offers the first classic.
 */
export function findResumeTarget(practisedSongs, songs, course) {
  for (const { song, summary } of practisedSongs) {
    const options = { songId: song.id, level: summary.lastLevel };
    const lesson = findTakeLesson(course, options);
    if (song.status === 'ready' && (lesson || song.collection !== 'course')) {
      const lessonOptions = lesson && getLessonPracticeOptions(lesson);
      const startBar = Math.min(summary.resumeBar ?? 1, song.bars);
      const displayNumber = summary.resumeDisplayNumber ?? 1;
      return {
        song,
        hasHistory: true,
        displayNumber,
        options: { ...lessonOptions, ...options, startBar },
      };
    }
  }
  const song = songs.find(({ collection }) => collection === 'classics');
  return { song, hasHistory: false, options: { songId: song?.id, level: 'easy', waitMode: true } };
}
