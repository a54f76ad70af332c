import * as Notifications from 'expo-notifications';

const NOTIFICATION_ID = 'workout-timer';

/**
 * Schedules a local notification for the end of `timer`, which reaches a locked phone. It replaces
 * the previous one; a null `timer` only cancels. It never asks for permission.
 */
export async function scheduleTimerAlert(timer) {
  await Notifications.cancelScheduledNotificationAsync(NOTIFICATION_ID);
  if (!timer || !(await Notifications.getPermissionsAsync()).granted) return;
  await Notifications.scheduleNotificationAsync({
    identifier: NOTIFICATION_ID,
    content: { title: timer.hold ? 'Time is up' : 'Rest is over', sound: true },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: timer.endsAt },
  });
}
