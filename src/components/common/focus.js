import { AccessibilityInfo } from 'react-native';

/** Moves the screen reader's cursor to the host component `element`. */
export function moveFocus(element) {
  AccessibilityInfo.sendAccessibilityEvent(element, 'focus');
}

/** A native Modal returns the screen reader's cursor by itself. */
export function useFocusRestoration() {}

/** A phone moves the focus for a hardware keyboard's arrow keys by itself. */
export function moveFocusInGroup() {}

/** A disabled native control keeps the screen reader's cursor. */
export function useDisabledProps(disabled) {
  return { disabled };
}
