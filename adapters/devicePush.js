import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/** Calls `callback` for a server push. The app's local notifications have no `linkId`. */
function forwardPush(notification, callback) {
  const { title, body, data } = notification.request.content;
  if (data?.linkId) callback({ title, body, data });
}

export function createDevicePush() {
  let hasPrompted = false;

  // Android reports "denied" before its first prompt, so `canAskAgain` decides and not `status`.
  async function ensurePermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted || !canAskAgain || hasPrompted) return granted;
    hasPrompted = true;
    return (await Notifications.requestPermissionsAsync()).granted;
  }

  return {
    async register() {
      // Android shows the permission prompt only once a channel exists.
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync('default', {
          name: 'Programs, messages and check-ins',
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      if (!(await ensurePermission())) return null;
      const { data, type } = await Notifications.getDevicePushTokenAsync();
      return { token: data, platform: type };
    },

    unregister: () => Notifications.unregisterForNotificationsAsync(),

    subscribe({ onReceive, onOpen }) {
      function handleResponse({ notification }) {
        Notifications.clearLastNotificationResponse();
        forwardPush(notification, onOpen);
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);

      const subscriptions = [
        Notifications.addNotificationResponseReceivedListener(handleResponse),
        Notifications.addNotificationReceivedListener((notification) =>
          forwardPush(notification, onReceive),
        ),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
