import { flushPromises, launchProgressServices } from '../../../dev/testing/launchProgressServices';

const EVENING_REMINDER = { isEnabled: true, hour: 20, minute: 30 };

let services;
const getScheduled = () => services.adapters.notifications.getScheduled();

beforeEach(async () => {
  services = await launchProgressServices();
});

describe('daily reminder', () => {
  it('is scheduled for the chosen time', async () => {
    await services.reminder.update(EVENING_REMINDER);

    expect(getScheduled()[0].date).toEqual(new Date(2027, 0, 12, 20, 30));
  });

  it('keeps its local time across a daylight saving change', async () => {
    services.adapters.clock.setDate(new Date(2027, 2, 25, 9));
    await services.reminder.update(EVENING_REMINDER);

    expect(new Set(getScheduled().map(({ date }) => date.getHours()))).toEqual(new Set([20]));
  });

  it('is skipped today once the goal is met', async () => {
    await services.reminder.update(EVENING_REMINDER);
    await services.practiceTime.addSeconds(900);
    await flushPromises();

    expect(getScheduled()[0].date).toEqual(new Date(2027, 0, 13, 20, 30));
  });

  it('is skipped on a second day whose goal is met in one report', async () => {
    await services.reminder.update(EVENING_REMINDER);
    await services.practiceTime.addSeconds(900);
    services.adapters.clock.setDate(new Date(2027, 0, 13, 9));
    await services.practiceTime.addSeconds(900);
    await flushPromises();

    expect(getScheduled()[0].date).toEqual(new Date(2027, 0, 14, 20, 30));
  });

  it('is cancelled when turned off', async () => {
    await services.reminder.update(EVENING_REMINDER);
    await services.reminder.update({ isEnabled: false });

    expect(getScheduled()).toEqual([]);
  });

  it('reports a denied permission, and recovers once it is granted', async () => {
    const { notifications, appState } = services.adapters;
    notifications.setPermitted(false);
    await services.reminder.update(EVENING_REMINDER);
    expect(services.reminder.statusStore.getState().problem).toBe('permission');

    notifications.setPermitted(true);
    appState.emit(true);
    await flushPromises();

    expect(services.reminder.statusStore.getState().problem).toBeNull();
    expect(getScheduled()).not.toEqual([]);
  });

  it.each(['replaceAll', 'requestPermission'])('reports a failure of %s', async (methodName) => {
    jest.spyOn(services.adapters.notifications, methodName).mockRejectedValue(new Error('refused'));

    await services.reminder.update(EVENING_REMINDER);

    expect(services.reminder.statusStore.getState().problem).toBe('scheduling');
  });
});
