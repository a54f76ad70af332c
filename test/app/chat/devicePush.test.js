import * as Notifications from 'expo-notifications';
import { createDevicePush } from '../../../adapters/devicePush';

jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getDevicePushTokenAsync: async () => ({ type: 'ios', data: 'apns-token' }),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationReceivedListener: () => ({ remove() {} }),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));

beforeEach(() => jest.clearAllMocks());

function launchFromNotification(content) {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content } },
  });
  const onOpen = jest.fn();
  createDevicePush().subscribe({ onOpen, onReceive: jest.fn() });
  return onOpen;
}

test('the first registration asks for permission and returns the device token', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ canAskAgain: true, granted: false });
  expect(await createDevicePush().register()).toEqual({ token: 'apns-token', platform: 'ios' });
});

test('a denied permission is not requested again', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ canAskAgain: false, granted: false });
  expect(await createDevicePush().register()).toBeNull();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('the tap that launched the app is reported and then cleared', () => {
  const content = {
    title: 'New message',
    body: 'From Sam',
    data: { kind: 'message', linkId: 'a' },
  };
  expect(launchFromNotification(content)).toHaveBeenCalledWith(content);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('a tap on a local notification opens no other screen', () => {
  expect(launchFromNotification({ title: 'Rest is over', data: {} })).not.toHaveBeenCalled();
});
