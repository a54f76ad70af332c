import { getButton } from './locators.js';

/** Selects the option `label` of a stand-in's setting in the dev panel. */
export async function chooseDevSetting(page, label) {
  await page.getByRole('button', { name: /^Dev panel/ }).click();
  await page.getByRole('radio', { name: label }).click();
  await page.getByRole('radio', { name: label, checked: true }).waitFor();
  await getButton(page, 'Hide dev panel').click();
}
