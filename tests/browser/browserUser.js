// Uses the app in Chromium. `tests/screens/nativeUser` offers the same calls under Jest.
import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { storedPairs } from '../support/fakeAsyncStorage';
import { NOW } from '../support/household';

/** Replaces what the browser has stored with `pairs` of key and value. */
export async function store(page, pairs) {
  await page.goto('/metadata.json');

  await page.evaluate(async (json) => {
    const request = indexedDB.open('nanny-hours');
    request.onupgradeneeded = () => request.result.createObjectStore('ledger');
    await new Promise((resolve) => (request.onsuccess = resolve));
    const transaction = request.result.transaction('ledger', 'readwrite');
    const ledger = transaction.objectStore('ledger');
    ledger.clear();
    JSON.parse(json).forEach(([key, value]) => ledger.put(value, key));
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  }, JSON.stringify(pairs));
}

/** Fills the browser's storage as the app itself would have. */
export const seed = async (page, records, local) => store(page, await storedPairs(records, local));

export async function openApp(page, { records = [], local, now = NOW } = {}) {
  if (records.length > 0 || local) await seed(page, records, local);
  await page.clock.setFixedTime(now);
  await page.goto('/');

  // With a sheet open, only the top one can be used.
  const find = (id, text) => page.getByTestId(id).filter({ hasText: text }).last();
  const type = (id, value) => find(id).fill(value);
  const user = {
    taps: 0,
    async tap(id, text) {
      user.taps += 1;
      await find(id, text).click();
    },
    choose: (label) => page.getByRole('radio', { name: label }).last().click(),
    longPress: (id, text) => find(id, text).click({ delay: 700 }),
    type,
    pick: type,
    holds: (id, value) => expect(find(id)).toHaveValue(value),
    picked: (id, value) => user.holds(id, value),
    sees: (id, text = '') => expect(find(id, text)).toBeVisible(),
    reads: (id, text) => expect(find(id)).toHaveText(text),
    isTicked: (id, text, state) => expect(find(id, text)).toHaveAttribute('aria-checked', state),
    isDisabled: (id) => expect(find(id)).toBeDisabled(),
    counts: (id, count, text) =>
      expect(page.getByTestId(id).filter({ hasText: text })).toHaveCount(count),
    /** All the text and labels on show. */
    everything: () =>
      page.evaluate(() => {
        const labels = [...document.querySelectorAll('[aria-label]')].map((node) => node.ariaLabel);
        const values = [...document.querySelectorAll('input')].map((input) => input.value);
        return [document.body.innerText, ...labels, ...values].join('\n');
      }),
    async shared(action) {
      const [download] = await Promise.all([page.waitForEvent('download'), action()]);
      return readFile(await download.path(), 'utf8');
    },
    async copied(action) {
      await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
      await page.evaluate(() => navigator.clipboard.writeText(''));
      await action();
      const read = () => page.evaluate(() => navigator.clipboard.readText());
      await expect.poll(read).not.toBe('');
      return read();
    },
    sharedText: (action) => user.copied(action),
    async comeBackAt(moment) {
      await page.clock.setFixedTime(moment);
      await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    },
    restart: () => page.reload(),
  };
  return user;
}
