// Only the phones' back swipe uses gestures, and the library would add Reanimated to the web bundle.
export { View as default } from 'react-native';
