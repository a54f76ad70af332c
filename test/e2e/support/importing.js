import { expect } from './fixtures.js';
import { getButton, getField } from './locators.js';

export function getImportBox(page) {
  return getField(page, 'Program text');
}

export function getFlagCards(page) {
  return page.getByRole('group', { name: /^Line to check/ });
}

export async function openReview(page) {
  await getButton(page, 'Parse').click();
  await expect(page.getByRole('heading', { name: 'Review', exact: true })).toBeVisible();
}

export async function parseText(page, text) {
  await getImportBox(page).fill(text);
  await openReview(page);
}

/** Opens the + menu, taps each of `itemNames` in turn, and gives `files` to the file chooser. */
export async function chooseFiles(page, itemNames, files) {
  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(page, 'Add a photo, file or day').click();
  for (const itemName of itemNames) {
    await page.getByRole('button', { name: new RegExp(`^${itemName}`) }).click();
  }
  await (await chooserPromise).setFiles(files);
}
