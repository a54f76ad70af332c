import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

const reportFailure = (error) => console.warn('Haptic feedback failed', error);

export function playTickHaptic() {
  impactAsync(ImpactFeedbackStyle.Medium).catch(reportFailure);
}

export function playCompletionHaptic() {
  notificationAsync(NotificationFeedbackType.Success).catch(reportFailure);
}
