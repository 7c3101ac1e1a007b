import moment from 'moment';
import { planReminders, REMINDER_DAY_COUNT } from './reminders';

const SIX_PM = { hour: 18, minute: 0 };
const MORNING = moment.parseZone('2027-01-10T09:00+01:00');

describe('planReminders', () => {
  it('starts today while the goal is unmet', () => {
    const times = planReminders(MORNING, SIX_PM, false);

    expect(times[0].format()).toBe('2027-01-10T18:00:00+01:00');
    expect(times).toHaveLength(REMINDER_DAY_COUNT);
  });

  it('skips today once the goal is met', () => {
    expect(planReminders(MORNING, SIX_PM, true)[0].format()).toBe('2027-01-11T18:00:00+01:00');
  });

  it('skips today once the time has passed', () => {
    const [firstTime] = planReminders(MORNING, { hour: 7, minute: 30 }, false);

    expect(firstTime.format()).toBe('2027-01-11T07:30:00+01:00');
  });
});
