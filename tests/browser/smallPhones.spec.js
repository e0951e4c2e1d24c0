// What must be in view without scrolling, on the smallest phones.
import { expect, test } from '@playwright/test';

import { entry, PAID, person, PRO, routine, TODAY } from '../support/household';
import { openApp } from './browserUser';

const [ana, ben] = [person('Ana', { note: 'A long note. '.repeat(30) }), person('Ben')];
const MONDAYS = ['2026-06-01', '2026-06-08'];
const week = routine(ana, MONDAYS, { 1: '08:15-17:30', 3: '08:15-17:30' });
const WHOLE = { ratio: 0.99 };

test.use({ viewport: { width: 320, height: 568 } });

for (const [name, entries] of Object.entries({
  'a day': week,
  'a night still to come': routine(ana, MONDAYS, { 3: '22:00-06:00' }),
  'the second run of a day': [
    ...['07:30-09:00', '15:00-18:00'].flatMap((when) => routine(ana, MONDAYS, { 3: when })),
    entry(ana, TODAY, '07:30-09:00'),
  ],
})) {
  test(`Quick entry opens with the suggested times in view, for ${name}`, async ({ page }) => {
    const user = await openApp(page, { records: [ana, ben, ...entries], local: PRO });
    await page.getByTestId('card-log-time').first().click();
    await user.sees('entry-source', 'Usual on Wednesdays');
    await expect(page.getByTestId('entry-end')).toBeInViewport(WHOLE);
  });
}

test('every press of Save scrolls to its error', async ({ page }) => {
  const user = await openApp(page, { records: [ana, ...week] });
  await user.tap('card-log-time');
  await user.type('entry-note', 'x'.repeat(501));
  for (let press = 0; press < 2; press += 1) {
    await page.getByTestId('sheet-body').evaluate((body) => (body.scrollTop = 0));
    await expect(page.getByTestId('entry-note')).not.toBeInViewport(WHOLE);
    await user.tap('entry-save');
    await expect(page.getByTestId('field-error')).toBeInViewport(WHOLE);
  }
});

test('payday has a whole row in view, also under the notice of a save', async ({ page }) => {
  const user = await openApp(page, { records: [ana, ...week] });
  await user.tap('card-log-time');
  await user.tap('entry-save');
  await user.tap('card-mark-paid');
  await user.sees('undo');
  await expect(page.getByTestId('entry-row').first()).toBeInViewport(WHOLE);
});

test('with three buttons at 375x667 a whole row is in view', async ({ page }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  const others = [
    entry(ana, '2026-05-27', 60, PAID),
    entry(ana, '2026-05-28', 60, { rateCents: 2000 }),
  ];
  const user = await openApp(page, { records: [ana, ...week, ...others] });
  for (const id of ['person-row', 'select-entries', 'select-all']) await user.tap(id);
  for (const id of ['use-current-rate', 'mark-unpaid', 'mark-paid']) await user.sees(id);
  await expect(page.getByTestId('entry-row').first()).toBeInViewport(WHOLE);
});

test('a long note on a person is cut short until it is tapped', async ({ page }) => {
  const user = await openApp(page, { records: [ana] });
  await user.tap('person-row');
  const height = async () => (await page.getByTestId('person-note-text').boundingBox()).height;
  expect(await height()).toBeLessThan(50);
  await user.tap('person-note-text');
  await expect.poll(height).toBeGreaterThan(100);
});

test('the Paywall has both prices in view', async ({ page }) => {
  const user = await openApp(page, { records: [ana] });
  await user.tap('add-person');
  for (const id of ['buy-monthly', 'buy-lifetime'])
    await expect(page.getByTestId(id)).toBeInViewport(WHOLE);
});
