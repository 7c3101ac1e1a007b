import { findResumeTarget, listPractisedSongs, listUnplayedClassics } from './history';

const createSong = (id, collection) => ({ id, collection, status: 'ready', bars: 20 });
const SONGS = [
  createSong('import'),
  createSong('classic', 'classics'),
  createSong('warm-up', 'course'),
];
const EMPTY_COURSE = { lessons: [] };

const createSummary = (day, resumeBar = null) => ({
  lastPractisedAt: `2027-01-${day}T09:00:00.000Z`,
  lastLevel: 'medium',
  resumeBar,
});
const findTarget = (summaries) =>
  findResumeTarget(listPractisedSongs(SONGS, summaries), SONGS, EMPTY_COURSE);

test('a classic is unplayed until it has a take', () => {
  expect(listUnplayedClassics(SONGS, {}).map(({ id }) => id)).toEqual(['classic']);
  expect(listUnplayedClassics(SONGS, { classic: createSummary(10) })).toEqual([]);
});

describe('findResumeTarget', () => {
  it('resumes the last practised song at its bar and level', () => {
    const { options } = findTarget({ import: createSummary(10), classic: createSummary(11, 17) });

    expect(options).toEqual({ songId: 'classic', level: 'medium', startBar: 17 });
  });

  it('skips a warm-up', () => {
    const { song } = findTarget({ import: createSummary(10), 'warm-up': createSummary(11) });

    expect(song.id).toBe('import');
  });

  it('stays inside a song that has become shorter', () => {
    expect(findTarget({ import: createSummary(10, 35) }).options.startBar).toBe(20);
  });

  it('offers a classic when nothing has been played', () => {
    expect(findTarget({})).toMatchObject({ hasHistory: false, song: { id: 'classic' } });
  });
});
