import { useEffect, useLayoutEffect, useRef, useState } from 'react';

/** The focus path of the first of a sequence of dialogs, such as a menu and then a form. */
let pageFocusPath = [];

export function moveFocus(element) {
  if (element.tabIndex < 0) {
    element.tabIndex = -1;
    element.style.outline = 'none';
  }
  element.focus({ preventScroll: true });
}

/** Returns the focused element and then its ancestors, nearest first, up to the body. */
function captureFocusPath() {
  const focusPath = [];
  for (let node = document.activeElement; node !== document.body; node = node.parentElement) {
    focusPath.push(node);
  }
  if (!document.activeElement.closest('[role="dialog"]')) pageFocusPath = focusPath;
  return focusPath;
}

/**
 * Returns the focus to the control that opened the calling dialog or, if the dialog removed that
 * control, to its nearest ancestor. react-native-web records it after `autoFocus` has left it.
 */
export function useFocusRestoration() {
  const [focusPath] = useState(captureFocusPath);
  const autoFocusedRef = useRef(null);

  useLayoutEffect(() => {
    autoFocusedRef.current = document.querySelector('[aria-modal] :is(input, textarea):focus');
  }, []);

  useEffect(() => {
    // A menu that closed in the same commit has just returned the focus to its own opener.
    autoFocusedRef.current?.focus();
    return () => {
      const target = [...focusPath, ...pageFocusPath].find((element) => element.isConnected);
      // An ancestor must not take the focus from the title of a screen that the dialog opened.
      if (target && !target.contains(document.activeElement)) moveFocus(target);
    };
  }, [focusPath]);
}

/** Handles the arrow keys, Home and End on a tab or a radio button. Space selects. */
export function moveFocusInGroup(event) {
  const item = event.currentTarget;
  const group = item.closest('[role="tablist"], [role="radiogroup"]');
  if (!group || event.altKey || event.metaKey) return;
  const items = [...group.querySelectorAll('[role="tab"], [role="radio"]')];
  const previousIndex = items.indexOf(item) - 1;
  const nextIndex = (items.indexOf(item) + 1) % items.length;
  const targetIndex = {
    ArrowLeft: previousIndex,
    ArrowUp: previousIndex,
    ArrowRight: nextIndex,
    ArrowDown: nextIndex,
    Home: 0,
    End: -1,
  }[event.key];
  if (targetIndex === undefined) return;

  event.preventDefault();
  items.at(targetIndex).focus();
}

/**
 * Returns the props that disable a button. A disabled `<button>` loses the focus, so while it has
 * the keyboard focus it is only `aria-disabled`, and the caller must ignore its presses.
 */
export function useDisabledProps(disabled) {
  const [focusedButton, setFocusedButton] = useState(null);

  useLayoutEffect(() => {
    focusedButton?.setAttribute('aria-disabled', disabled);
  }, [focusedButton, disabled]);

  return {
    disabled: disabled && !focusedButton,
    onFocus: ({ target }) => setFocusedButton(target.matches(':focus-visible') ? target : null),
    onBlur() {
      focusedButton?.removeAttribute('aria-disabled');
      setFocusedButton(null);
    },
  };
}
