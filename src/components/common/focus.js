import { AccessibilityInfo } from 'react-native';

/** Moves the screen reader's cursor to the host component `element`. */
export function moveFocus(element) {
  AccessibilityInfo.sendAccessibilityEvent(element, 'focus');
}

/** A native Modal returns the screen reader's cursor by itself. */
export function useFocusRestoration() {}
