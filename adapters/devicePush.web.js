/** A browser has no APNs or FCM device token. Unread counts and new programs show in the app. */
export function createDevicePush() {
  return { register: async () => null, unregister: async () => {}, subscribe: () => () => {} };
}
