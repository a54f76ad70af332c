import { expect } from '@playwright/test';

const MAX_TAB_COUNT = 60;

/** Runs in the page. Returns the key that moves the focus towards `element`, or null if it is there. */
function getKeyTowards(element) {
  if (element === document.activeElement) return null;
  const position = document.activeElement.compareDocumentPosition(element);
  return position & Node.DOCUMENT_POSITION_PRECEDING ? 'Shift+Tab' : 'Tab';
}

/** Presses Tab or Shift+Tab until `control` has the focus. */
export async function tabTo(control) {
  await expect(control).toBeEnabled();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    const key = await control.evaluate(getKeyTowards);
    if (key === null) return;
    await control.page().keyboard.press(key);
  }
  throw new Error(`${control} was not reached within ${MAX_TAB_COUNT} Tab presses`);
}

export async function pressKeys(page, ...keys) {
  for (const key of keys) await page.keyboard.press(key);
}

/** Also checks that `control` shows a focus ring. */
export async function activateByKeyboard(control, key = 'Enter') {
  await tabTo(control);
  await expect(control).toHaveCSS('outline-style', 'solid');
  await control.page().keyboard.press(key);
}

export async function typeByKeyboard(field, text) {
  await tabTo(field);
  await field.page().keyboard.type(text);
}
