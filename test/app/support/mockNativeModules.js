import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Only keyboard-controller needs Reanimated; gesture-handler works without it.
jest.mock('react-native-reanimated', () => ({}));
jest.mock('react-native-worklets', () => ({}));
jest.mock('@react-native-community/datetimepicker', () =>
  require('react-native').Platform.OS === 'android'
    ? { DateTimePickerAndroid: {} }
    : jest.requireActual('@react-native-community/datetimepicker'),
);
jest.mock('expo-notifications', () => ({
  cancelScheduledNotificationAsync: async () => {},
  getPermissionsAsync: async () => ({ granted: false }),
}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone }],
  getLocales: () => [{ regionCode: 'GB' }],
}));
jest.mock('expo-font', () => ({ isLoaded: () => true }));
jest.mock('expo-share-intent', () => ({ useShareIntent: () => ({ shareIntent: {} }) }));
jest.mock('react-native/Libraries/Modal/Modal', () => require('./MockModal'));

// The preset reports a version for which the stack navigator reads this deprecated module.
delete require('react-native').InteractionManager;
