import { launchProgressServices } from '../../../dev/testing/launchProgressServices';

describe('practice time', () => {
  it('keeps time and streak for the next launch', async () => {
    const { practiceTime, adapters } = await launchProgressServices();
    await practiceTime.addSeconds(900);

    const relaunched = await launchProgressServices(adapters);

    expect(relaunched.practiceTime.store.getState()).toMatchObject({
      secondsByDate: { '2027-01-12': 900 },
      streak: { current: 1, lastGoalDate: '2027-01-12' },
    });
  });

  it('saves both months when time spans the end of one', async () => {
    const { practiceTime, adapters } = await launchProgressServices();
    adapters.clock.setDate(new Date(2027, 1, 1, 0, 0, 2));
    await practiceTime.addSeconds(5);

    const relaunched = await launchProgressServices(adapters);

    expect(relaunched.practiceTime.store.getState().secondsByDate).toEqual({
      '2027-01-31': 3,
      '2027-02-01': 2,
    });
  });

  it('reports a failed save, and saves that time with the next one', async () => {
    const { practiceTime, toasts, adapters } = await launchProgressServices();
    jest.spyOn(adapters.keyValueStore, 'multiSet').mockRejectedValueOnce(new Error('disk full'));
    await practiceTime.addSeconds(5);
    await practiceTime.addSeconds(5);

    const relaunched = await launchProgressServices(adapters);

    expect(toasts.store.getState().toast.tone).toBe('danger');
    expect(relaunched.practiceTime.store.getState().secondsByDate).toEqual({ '2027-01-12': 10 });
  });
});
