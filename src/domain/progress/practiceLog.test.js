import moment from 'moment';
import { addPractisedTime } from './practiceLog';
import { EMPTY_STREAK } from './streak';

const createLog = (secondsByDate) => ({ secondsByDate, streak: EMPTY_STREAK });
const NOON = moment.parseZone('2027-01-10T12:00:00+01:00');
const AFTER_MIDNIGHT = moment.parseZone('2027-01-11T00:00:04+01:00');

describe('addPractisedTime', () => {
  it('does not extend the streak one second before 15 minutes', () => {
    expect(addPractisedTime(createLog({}), NOON, 899).streak.current).toBe(0);
  });

  it('extends the streak at exactly 15 minutes', () => {
    expect(addPractisedTime(createLog({ '2027-01-10': 899 }), NOON, 1).streak.current).toBe(1);
  });

  it('adds fractions of a second without drift', () => {
    const log = Array(10)
      .fill(0.1)
      .reduce((sum, seconds) => addPractisedTime(sum, NOON, seconds), createLog({}));

    expect(log.secondsByDate).toEqual({ '2027-01-10': 1 });
  });

  it('splits time at local midnight', () => {
    const log = addPractisedTime(createLog({}), AFTER_MIDNIGHT, 10);

    expect(log.secondsByDate).toEqual({ '2027-01-10': 6, '2027-01-11': 4 });
  });

  it('credits a goal reached just before midnight to that date', () => {
    const log = addPractisedTime(createLog({ '2027-01-10': 895 }), AFTER_MIDNIGHT, 10);

    expect(log.streak).toMatchObject({ current: 1, lastGoalDate: '2027-01-10' });
  });
});
