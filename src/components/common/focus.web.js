import { useEffect, useLayoutEffect, useRef, useState } from 'react';

/** The control that opened the first of a sequence of dialogs, such as a menu and then a form. */
let pageOpener = null;

export function moveFocus(element) {
  element.tabIndex = -1;
  element.style.outline = 'none';
  element.focus({ preventScroll: true });
}

function captureOpener() {
  const opener = document.activeElement;
  if (!opener.closest('[role="dialog"]')) pageOpener = opener;
  return opener;
}

/**
 * Returns the focus to the control that opened the calling dialog. react-native-web records that
 * control after `autoFocus` has already left it.
 */
export function useFocusRestoration() {
  const [opener] = useState(captureOpener);
  const autoFocusedRef = useRef(null);

  useLayoutEffect(() => {
    autoFocusedRef.current = document.querySelector('[aria-modal] :is(input, textarea):focus');
  }, []);

  useEffect(() => {
    // A menu that closed in the same commit has just returned the focus to its own opener.
    autoFocusedRef.current?.focus();
    return () => (opener.isConnected ? opener : pageOpener)?.focus();
  }, [opener]);
}
