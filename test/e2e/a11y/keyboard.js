import { expect } from '@playwright/test';

const MAX_TAB_COUNT = 60;

/** Presses Tab until `control` has the focus. */
export async function tabTo(control) {
  await expect(control).toBeEnabled();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await control.page().keyboard.press('Tab');
  }
  throw new Error(`${control} was not reached within ${MAX_TAB_COUNT} Tab presses`);
}

export async function activateByKeyboard(control, key = 'Enter') {
  await tabTo(control);
  await control.page().keyboard.press(key);
}
