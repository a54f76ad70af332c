export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

/** Ignores the hidden screens that stay mounted behind the visible one. */
export function getText(scope, text) {
  return scope.getByText(text).filter({ visible: true });
}

export async function openTab(page, name) {
  await page.getByRole('tablist', { name: 'Main' }).getByRole('tab', { name }).click();
}
