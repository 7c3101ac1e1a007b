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

  function isGoalMet() {
    const today = formatLocalDate(moment(clock.getDate()));
    return getDailySession(practiceTime.store.getState().secondsByDate, today).goalMet;
  }

  async function replaceNotifications() {
    const { isEnabled, ...time } = record.store.getState();
    const isBlocked = isEnabled && !(await notifications.hasPermission());
    const times =
      isEnabled && !isBlocked ? planReminders(moment(clock.getDate()), time, isGoalMet()) : [];
    await notifications.replaceAll(times.map((at) => ({ ...MESSAGE, date: at.toDate() })));
    return isBlocked ? 'permission' : null;
  }

  async function reschedule() {
    const problem = await enqueue(replaceNotifications).catch(() => 'scheduling');
    statusStore.setState({ problem });
  }

  async function load() {
    await record.load();
    let wasGoalMet = isGoalMet();
    unsubscribers = [
      appState.subscribe((isActive) => isActive && reschedule()),
      practiceTime.store.subscribe(() => {
        if (isGoalMet() === wasGoalMet) return;
        wasGoalMet = !wasGoalMet;
        reschedule();
      }),
    ];
    // Not awaited: launch does not wait for the system's scheduler.
    reschedule();
  }

  /** Applies a patch of `isEnabled`, `hour` and `minute`. Enabling asks for the permission. */
  async function update(patch) {
    await record.update(patch);
    if (patch.isEnabled) await notifications.requestPermission();
    await reschedule();
  }

  return {
    store: record.store,
    statusStore,
    load,
    update,
    reschedule,
    dispose: () => unsubscribers.forEach((unsubscribe) => unsubscribe()),
  };
}
