import { getButton, getField } from './locators.js';

export function getExercise(page, name) {
  return page.getByRole('button', { name: new RegExp(`^${name}`) });
}

/** Opens an exercise, fills `valuesByLabel` and submits its sheet. */
export async function editExercise(page, name, valuesByLabel) {
  await getExercise(page, name).click();
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(page, label).fill(value);
  }
  await getButton(page, 'Done').click();
}

export async function chooseOption(page, itemName, optionName) {
  await getButton(page, `Options for ${itemName}`).click();
  await getButton(page.getByRole('dialog'), optionName).click();
}
