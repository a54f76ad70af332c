import { AxeBuilder } from '@axe-core/playwright';
import { PALETTES, SIZES } from '../../../src/constants/theme.js';

export const NARROW_VIEWPORT = { width: 320, height: 640 };

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const EMPTY_SCRIPT = ';';
const DEV_PANEL = '[data-testid="dev-panel"]';

/** Runs in the page. A link inside a sentence is exempt, as in WCAG. */
function listSmallTargets({ minSize, ignoredSelector }) {
  const roles = ['checkbox', 'radio', 'switch', 'tab'].map((role) => `[role="${role}"]`);
  return [...document.querySelectorAll(['button', 'input', 'textarea', ...roles].join())]
    .filter((control) => control.checkVisibility() && !control.closest(ignoredSelector))
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
    .map((control) => `"${control.ariaLabel ?? control.textContent}" is under ${minSize} px`);
}

/** Runs in the page. A row of chips may scroll sideways. */
function listOverflowingElements() {
  function isInChipRow(element) {
    const row = element.closest('[role="tablist"], [role="radiogroup"]');
    if (!row) return false;
    // OptionScroller nests the row in a measured view and the scroll view's content container.
    const scrollView = row.parentElement.parentElement.parentElement;
    return getComputedStyle(scrollView).overflowX === 'auto';
  }
  return [...document.querySelectorAll('[dir="auto"], button, img')]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return Math.round(left) < 0 || Math.round(right) > window.innerWidth;
    })
    .filter((element) => !isInChipRow(element))
    .map((element) => `"${element.ariaLabel ?? element.textContent}" overflows the window`);
}

async function listAxeViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await waitForBackground(page, PALETTES[colorScheme].background);
  // Injecting axe again, or finishing in a second page as only frames need, costs more than a run.
  const isInjected = await page.evaluate(() => 'axe' in window);
  const axe = new AxeBuilder({
    page,
    axeSource: isInjected ? EMPTY_SCRIPT : undefined,
  }).setLegacyMode();
  const { violations } = await axe
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_AA_TAGS)
    .exclude(DEV_PANEL)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id} in ${colorScheme}: ${html} ${failureSummary}`),
  );
}

function waitForBackground(page, color) {
  return page.waitForFunction((expectedColor) => {
    const { style } = document.createElement('div');
    style.color = expectedColor;
    return document.querySelector('[data-testid="app"]').style.backgroundColor === style.color;
  }, color);
}

/** Describes the small targets, the overflow and the axe violations of both appearances. */
export async function findProblems(page) {
  const targetOptions = { minSize: SIZES.touchTarget, ignoredSelector: DEV_PANEL };
  return [
    ...(await page.evaluate(listSmallTargets, targetOptions)),
    ...(await page.evaluate(listOverflowingElements)),
    ...(await listAxeViolations(page, 'light')),
    ...(await listAxeViolations(page, 'dark')),
  ];
}
