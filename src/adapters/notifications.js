import * as Notifications from 'expo-notifications';

const CHANNEL_ID = 'practice-reminders';

/** Android shows the permission prompt only once a channel exists. On iOS this does nothing. */
function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Practice reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Local notifications. */
export const notifications = {
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

  async requestPermission() {
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  /** Cancels every scheduled notification, then schedules `entries` of `{title, body, date}`. */
  async replaceAll(entries) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    if (entries.length > 0) await createChannel();
    for (const { title, body, date } of entries) {
      await Notifications.scheduleNotificationAsync({
        content: { title, body },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          channelId: CHANNEL_ID,
          date,
        },
      });
    }
  },
};
