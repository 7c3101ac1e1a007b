import moment from 'moment';
import { EMPTY_STREAK, extendStreak, getStreakLength } from './streak';

const parseTime = (text) => moment.parseZone(text);
const buildStreak = (...goalTimes) =>
  goalTimes.reduce((streak, text) => extendStreak(streak, parseTime(text)), EMPTY_STREAK);

describe('streak', () => {
  it('counts a date once', () => {
    expect(buildStreak('2027-01-10T08:00Z', '2027-01-10T22:00Z').current).toBe(1);
  });

  it('counts goals on either side of midnight as two dates', () => {
    expect(buildStreak('2027-01-10T23:59+01:00', '2027-01-11T00:16+01:00').current).toBe(2);
  });

  it('lasts until the end of the day after the last goal', () => {
    const streak = buildStreak('2027-01-10T00:20+01:00');

    expect(getStreakLength(streak, parseTime('2027-01-11T23:59+01:00'))).toBe(1);
    expect(getStreakLength(streak, parseTime('2027-01-12T00:00+01:00'))).toBe(0);
  });

  it('restarts after a missed day and keeps the longest length', () => {
    const streak = buildStreak('2027-01-10T09:00Z', '2027-01-11T09:00Z', '2027-01-13T09:00Z');

    expect(streak).toMatchObject({ current: 1, longest: 2, lastGoalDate: '2027-01-13' });
  });

  it('continues across the end of a year', () => {
    expect(buildStreak('2026-12-31T09:00Z', '2027-01-01T09:00Z').current).toBe(2);
  });

  it('continues across the 23-hour day on which daylight saving starts', () => {
    const streak = buildStreak(
      '2027-03-27T23:50+00:00',
      '2027-03-28T23:50+01:00',
      '2027-03-29T00:20+01:00'
    );

    expect(streak.current).toBe(3);
  });

  it('counts the 25-hour day on which daylight saving ends once', () => {
    expect(buildStreak('2027-10-31T00:15+01:00', '2027-10-31T23:50+00:00').current).toBe(1);
  });

  it('ends after a missed day on which daylight saving starts', () => {
    const streak = buildStreak('2027-03-27T20:00+00:00');

    expect(getStreakLength(streak, parseTime('2027-03-29T00:30+01:00'))).toBe(0);
  });

  it('survives a flight east that skips a date', () => {
    expect(buildStreak('2027-01-10T18:00-08:00', '2027-01-12T10:00+11:00').current).toBe(2);
  });

  it('ends after a flight east if the date was also missed at home', () => {
    expect(buildStreak('2027-01-10T18:00-08:00', '2027-01-13T10:00+11:00').current).toBe(1);
  });

  it('neither grows nor ends when a flight west returns to an earlier date', () => {
    const streak = buildStreak(
      '2027-01-10T09:00+13:00',
      '2027-01-11T00:30+13:00',
      '2027-01-10T20:00-10:00'
    );

    expect(streak).toMatchObject({ current: 2, lastGoalDate: '2027-01-11' });
  });

  it('restarts after a clock that was set far ahead is corrected', () => {
    const streak = buildStreak('2031-05-01T09:00Z', '2027-01-10T09:00Z', '2027-01-11T09:00Z');

    expect(streak).toMatchObject({ current: 2, lastGoalDate: '2027-01-11' });
  });
});
