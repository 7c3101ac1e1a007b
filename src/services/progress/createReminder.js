import moment from 'moment';
import { z } from 'zod';
import { getDailySession, GOAL_MINUTES } from '../../domain/progress/dailyGoal';
import { formatLocalDate } from '../../domain/progress/localDate';
import { planReminders } from '../../domain/progress/reminders';
import { createStore } from '../../utils/createStore';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { createRecordStore } from '../storage/createRecordStore';

const REMINDER_FORMAT = {
  version: 1,
  schema: z.object({
    isEnabled: z.boolean().default(false),
    hour: z.int().min(0).max(23).default(18),
    minute: z.int().min(0).max(59).default(0),
  }),
};

const MESSAGE = {
  title: 'Time to play',
  body: `${GOAL_MINUTES} minutes at the piano meets today’s goal.`,
};

/**
 * The daily reminder. `store` is `{isEnabled, hour, minute}`. `statusStore.problem` is `'permission'`
 * or `'scheduling'` while reminders cannot be delivered, and otherwise `null`.
 */
export function createReminder({ records, toasts, clock, appState, notifications, practiceTime }) {
  const record = createRecordStore({ records, toasts }, 'reminder', REMINDER_FORMAT);
  const statusStore = createStore({ problem: null });
  const enqueue = createTaskQueue();
  let unsubscribers = [];

  /** Returns today's date once its goal is met, and otherwise `null`. */
  function getMetGoalDate() {
    const today = formatLocalDate(moment(clock.getDate()));
    const { goalMet } = getDailySession(practiceTime.store.getState().secondsByDate, today);
    return goalMet ? today : null;
  }

  async function replaceNotifications(shouldRequestPermission) {
    if (shouldRequestPermission) await notifications.requestPermission();
    const isGoalMet = getMetGoalDate() !== null;
    const { isEnabled, ...time } = record.store.getState();
    const isBlocked = isEnabled && !(await notifications.hasPermission());
    const times =
      isEnabled && !isBlocked ? planReminders(moment(clock.getDate()), time, isGoalMet) : [];
    await notifications.replaceAll(times.map((at) => ({ ...MESSAGE, date: at.toDate() })));
    return isBlocked ? 'permission' : null;
  }

  async function reschedule(shouldRequestPermission = false) {
    const problem = await enqueue(() => replaceNotifications(shouldRequestPermission)).catch(
      () => 'scheduling'
    );
    statusStore.setState({ problem });
  }

  async function load() {
    await record.load();
    let metGoalDate = getMetGoalDate();
    unsubscribers = [
      appState.subscribe((isActive) => isActive && reschedule()),
      practiceTime.store.subscribe(() => {
        if (getMetGoalDate() === metGoalDate) return;
        metGoalDate = getMetGoalDate();
        reschedule();
      }),
    ];
    // Not awaited: launch does not wait for the system's scheduler.
    reschedule();
  }

  /** Applies a patch of `isEnabled`, `hour` and `minute`. Enabling asks for the permission. */
  async function update(patch) {
    await record.update(patch);
    await reschedule(patch.isEnabled);
  }

  return {
    store: record.store,
    statusStore,
    load,
    update,
    retry: () => reschedule(true),
    dispose: () => unsubscribers.forEach((unsubscribe) => unsubscribe()),
  };
}
