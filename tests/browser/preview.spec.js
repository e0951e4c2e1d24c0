// What only a browser can show: keyboard and focus, real double clicks, tabs, storage and traffic.
import { expect, test } from '@playwright/test';

import { historyOf } from '../support/ledgerFixtures';
import { entry, person } from '../support/household';
import { openApp } from './browserUser';

const ana = person('Ana');
const records = [ana, entry(ana, '2026-06-10', '13:00-16:00')];

async function press(page, id, key = 'Enter') {
  await page.getByTestId(id).first().waitFor();
  await expect(async () => {
    await page.keyboard.press('Tab');
    expect(await page.evaluate(() => document.activeElement.dataset.testid)).toBe(id);
  }).toPass({ intervals: [10], timeout: 15_000 });
  await page.keyboard.press(key);
}

test('time is logged and marked paid by keyboard alone', async ({ page }) => {
  const user = await openApp(page, { records });
  await press(page, 'card-log-time');
  await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  await page.keyboard.press('Escape');
  await expect(page.getByTestId('card-log-time')).toBeFocused();
  await page.keyboard.press('Enter');
  await press(page, 'entry-longer', 'Space');
  await press(page, 'entry-save');
  await user.reads('total-owed', '$156.25');
  await press(page, 'card-mark-paid');
  await press(page, 'entry-row', 'Space');
  await user.reads('selected-total', '$75.00');
  await press(page, 'mark-paid');
  await press(page, 'confirm');
  await user.reads('unpaid-amount', '$81.25');
});

test('a search keeps its focus while the list empties and fills', async ({ page }) => {
  const user = await openApp(page, { records });
  await user.tap('tab-entries');
  await user.tap('search');
  await page.keyboard.type('anx');
  await user.sees('empty-list');
  await page.keyboard.press('Backspace');
  await user.holds('search', 'an');
  await user.counts('entry-row', 1);
});

test('with reduced motion a sheet does not slide', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const user = await openApp(page, { records });
  await user.sees('card-log-time');
  await page.evaluate(() => addEventListener('animationstart', () => (window.hasMoved = true)));
  await user.tap('card-log-time');
  await user.tap('close');
  expect(await page.evaluate(() => window.hasMoved)).toBeUndefined();
});

test('a double click saves once, and its second half lands on nothing', async ({ page }) => {
  const user = await openApp(page, { records });
  await user.tap('card-log-time');
  await page.getByTestId('entry-save').dblclick({ delay: 40 });
  await user.reads('total-owed', '$150.00');
  await expect(page.getByTestId('tab-people')).toHaveAttribute('aria-selected', 'true');
});

test('in a desktop window the app is a column as wide as a phone', async ({ page }) => {
  await page.setViewportSize({ width: 1366, height: 768 });
  await openApp(page, { records });
  expect(await page.getByTestId('person-card').boundingBox()).toMatchObject({ x: 459, width: 448 });
});

test('a second tab waits, says why, and carries on when the first closes', async ({
  page,
  context,
}) => {
  await (await openApp(page, { records })).sees('total-owed');
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByTestId('trouble')).toContainText('Open in another tab');
  await page.close();
  await expect(second.getByTestId('total-owed')).toHaveText('$75.00');
});

test('a screen that cannot load shows a way back', async ({ page }) => {
  await page.route('**/SettingsScreen-*', (route) => route.abort());
  const user = await openApp(page, { records });
  await user.tap('tab-settings');
  await user.tap('retry', 'Back to People');
  await user.reads('total-owed', '$75.00');
});

test('with 12,500 entries the app starts, scrolls and saves, and asks no other host', async ({
  page,
  baseURL,
}) => {
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  const user = await openApp(page, { records: historyOf(12_500) });
  await user.reads('total-owed', '$937,500.00');
  await user.tap('person-row');
  await page.getByTestId('entry-row').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 6000);
    await expect(page.getByTestId('entry-row').filter({ hasText: '2025' }).first()).toBeVisible({
      timeout: 100,
    });
  }).toPass({ intervals: [50], timeout: 60_000 });
  expect(await page.getByTestId('entry-row').count()).toBeLessThan(60);
  await user.tap('log-time');
  await user.tap('entry-save');
  await user.reads('unpaid-amount', '$937,575.00');
  expect(requests.filter((url) => !url.startsWith(baseURL))).toEqual([]);
});

test.describe('in Germany', () => {
  test.use({ locale: 'de-DE', timezoneId: 'Europe/Berlin' });

  test('amounts, times and the rate field follow the region', async ({ page }) => {
    const user = await openApp(page, { records });
    await user.tap('person-row');
    await user.reads('unpaid-amount', '75,00 €');
    await user.sees('entry-row', '13:00–16:00');
    await user.tap('edit-person');
    await user.holds('person-rate', '25,00');
  });
});
