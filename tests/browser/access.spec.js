// Every screen is checked with axe, and for clipping at the limits of size. Screenshots are kept in
// test-results, to be looked at.
import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { EXTREME, ORDINARY, tour } from './tour';

/** Doubles text as a phone's largest setting would, up to the app's limit of 32 points. */
function doubleText() {
  const fixed = '[role=tab], [data-testid=timeline-block], svg';
  for (const node of document.querySelectorAll('[dir=auto]:not([aria-hidden]), input, textarea')) {
    if (node.closest(fixed) || node.dataset.doubled) continue;
    node.style.fontSize = `${Math.min(32, 2 * parseFloat(getComputedStyle(node).fontSize))}px`;
    node.dataset.doubled = 'yes';
  }
}

/** Text that runs off the side of the screen or of its own box, and targets under 44 points. */
function layoutFaults() {
  const top = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const scrollsSideways = (node) =>
    node !== top &&
    (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
  const clipped = [...top.querySelectorAll('[dir=auto], input, textarea')].filter((node) => {
    const { left, right } = node.getBoundingClientRect();
    const spills = node.tagName !== 'INPUT' && node.scrollWidth > node.clientWidth + 1;
    return !scrollsSideways(node.parentElement) && (left < -1 || right > innerWidth + 1 || spills);
  });
  const small = [
    ...top.querySelectorAll(
      'button, input, [role=radio], [role=checkbox], [role=switch], [role=tab]',
    ),
  ].filter((node) => {
    const { width, height } = node.getBoundingClientRect();
    return Math.min(width, height) < 43.5;
  });
  return [...clipped, ...small].map((node) => node.ariaLabel ?? node.textContent);
}

test('axe finds nothing on any screen, sheet or dialog', async ({ page }, testInfo) => {
  test.slow();
  await tour(page, ORDINARY, async (name) => {
    await page.screenshot({ path: testInfo.outputPath(`${name}.png`) });
    const { violations } = await new AxeBuilder({ page }).analyze();
    const found = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
    );
    expect.soft(found, name).toEqual([]);
  });
});

const NARROW_CASES = [
  ['ordinary records', ORDINARY, false],
  ['long names, large amounts and 200% text', EXTREME, true],
];

for (const [title, records, isDoubled] of NARROW_CASES) {
  test(`nothing clips at 320 points with ${title}`, async ({ page }, testInfo) => {
    test.slow();
    await page.setViewportSize({ width: 320, height: 640 });
    await tour(page, records, async (name) => {
      if (isDoubled) await page.evaluate(doubleText);
      expect.soft(await page.evaluate(layoutFaults), name).toEqual([]);
      await page.screenshot({ path: testInfo.outputPath(`${name}.png`) });
    });
  });
}
