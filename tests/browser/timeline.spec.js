import { expect, test } from '@playwright/test';

import { saveEntry } from '../flows/steps';
import { entry, PAID, person, TODAY } from '../support/household';
import { openApp } from './browserUser';

const ana = person('Ana');

async function openTimeline(page, entries = [], options) {
  const user = await openApp(page, { records: [ana, ...entries], ...options });
  await user.tap('person-row');
  await user.tap('open-timeline');
  await expect.poll(() => scrollTop(page)).toBeGreaterThan(0);
  return user;
}

const scrollTop = (page) => page.getByTestId('timeline-scroll').evaluate((view) => view.scrollTop);

async function pointAt(page, hours) {
  const { y, height } = await page.getByTestId('timeline-grid').boundingBox();
  return { x: 200, y: y + (height * hours) / 24 };
}

function mouseOf(page) {
  return {
    async hold({ x, y }) {
      await page.mouse.move(x, y);
      await page.mouse.down();
    },
    move: ({ x, y }) => page.mouse.move(x, y, { steps: 8 }),
    release: () => page.mouse.up(),
  };
}

async function fingerOf(page) {
  const session = await page.context().newCDPSession(page);
  const send = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  let at;
  const touch = (point) => send('touchStart', (at = point));
  return {
    touch,
    async hold(point) {
      await touch(point);
      await expect(page.getByTestId('timeline-span')).toBeVisible();
    },
    async move(to) {
      for (let step = 1; step <= 8; step += 1)
        await send('touchMove', { x: to.x, y: at.y + ((to.y - at.y) * step) / 8 });
      at = to;
    },
    release: () => send('touchEnd'),
    cancel: () => send('touchCancel'),
  };
}

for (const [name, pointerOf] of Object.entries({ mouse: mouseOf, finger: fingerOf })) {
  test.describe(`with a ${name}`, () => {
    test.use({ hasTouch: name === 'finger' });

    test('acceptance 3: timeline entry', async ({ page }, testInfo) => {
      const user = await openTimeline(page);
      const pointer = await pointerOf(page);
      await pointer.hold(await pointAt(page, 9.05));
      await pointer.move(await pointAt(page, 10.45));
      await user.reads('timeline-span', '9:00 AM–10:30 AM · 1 h 30 min · $37.50');
      await page.screenshot({ path: testInfo.outputPath('drag.png') });
      await pointer.release();
      await user.reads('entry-working', '1 h 30 min × 25.00 = 37.50');
      await user.picked('entry-start', '09:00');
      await saveEntry(user);
      await user.sees('timeline-block', /9:00 AM–10:30 AM.*\$37\.50.*Unpaid/);
    });

    test('a drag works upward', async ({ page }) => {
      const user = await openTimeline(page);
      const pointer = await pointerOf(page);
      await pointer.hold(await pointAt(page, 14));
      await pointer.move(await pointAt(page, 12.25));
      await pointer.release();
      await user.picked('entry-start', '12:15');
      await user.picked('entry-end', '14:00');
    });

    test('a drag can rest on an hour near the edge', async ({ page }) => {
      const user = await openTimeline(page);
      const pointer = await pointerOf(page);
      const view = page.getByTestId('timeline-scroll');
      await view.evaluate((grid) => (grid.scrollTop = 16 + 16 * 60 + 20 - grid.clientHeight));
      await page.evaluate(() => new Promise(requestAnimationFrame));
      await pointer.hold(await pointAt(page, 9));
      await pointer.move(await pointAt(page, 16));
      await page.waitForTimeout(500);
      await user.sees('timeline-span', '9:00 AM–4:00 PM');
    });

    test('a drag to the edge scrolls on, and ends at midnight', async ({ page }) => {
      const user = await openTimeline(page);
      const pointer = await pointerOf(page);
      const view = await page.getByTestId('timeline-scroll').boundingBox();
      await pointer.hold(await pointAt(page, 15));
      await pointer.move({ x: 200, y: view.y + view.height - 4 });
      await user.sees('timeline-span', '3:00 PM–midnight · 9 h');
      await pointer.release();
      await user.picked('entry-end', '00:00');
    });
  });
}

test('the whole day opens as 24 h', async ({ page }) => {
  const user = await openTimeline(page);
  await page.getByTestId('timeline-scroll').evaluate((view) => (view.scrollTop = 0));
  await page.evaluate(() => new Promise(requestAnimationFrame));
  const mouse = mouseOf(page);
  await mouse.hold(await pointAt(page, 0.02));
  await mouse.move({ x: 200, y: 840 });
  await user.sees('timeline-span', '24 h · $600.00');
  await mouse.release();
  await user.holds('entry-hours', '24');
});

test.describe('a finger', () => {
  test.use({ hasTouch: true });

  test('scrolls without a hold, and a cancelled drag opens nothing', async ({ page }) => {
    const user = await openTimeline(page);
    const finger = await fingerOf(page);
    await finger.hold(await pointAt(page, 10));
    await finger.move(await pointAt(page, 12));
    await finger.cancel();
    await user.counts('timeline-span', 0);

    const before = await scrollTop(page);
    const [from, to] = [await pointAt(page, 14), await pointAt(page, 11)];
    await Promise.all([finger.touch(from), finger.move(to)]);
    await finger.release();
    await expect.poll(() => scrollTop(page)).toBeGreaterThan(before + 100);
    await user.counts('entry-save', 0);
  });

  test('taps for an hour', async ({ page }) => {
    const user = await openTimeline(page);
    const { x, y } = await pointAt(page, 11.6);
    await page.touchscreen.tap(x, y);
    await user.picked('entry-start', '11:30');
    await user.picked('entry-end', '12:30');
    await page.getByTestId('close').click({ trial: true });
  });
});

test('a skipped hour is named with its date', async ({ page }) => {
  const user = await openTimeline(page);
  await user.pick('timeline-date', '2026-03-08');
  await page.getByTestId('timeline-scroll').evaluate((view) => (view.scrollTop = 0));
  await page.evaluate(() => new Promise(requestAnimationFrame));
  const mouse = mouseOf(page);
  await mouse.hold(await pointAt(page, 1));
  await mouse.move(await pointAt(page, 2.5));
  await user.sees('timeline-span', '2:30 AM did not exist in the shift of Sun, Mar 8');
});

test('three overlapping blocks keep their times, and a short one is drawn to its true length', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const shifts = ['09:00-12:00', '09:30-10:15', '10:00-11:30', '14:00-14:05'];
  await openTimeline(
    page,
    shifts.map((when) => entry(ana, TODAY, when)),
  );
  const cutOff = (blocks) =>
    blocks.filter(
      (block) =>
        block.querySelector('[dir]').getBoundingClientRect().bottom >
        block.getBoundingClientRect().bottom,
    ).length;
  expect(await page.getByTestId('timeline-block').evaluateAll(cutOff)).toBe(0);
  await expect(page.getByTestId('timeline-block').nth(1)).toHaveText('9:30 AM 10:15 AM');
  await expect(page.getByTestId('block-shape').last()).toHaveAttribute('height', '4');
});

test('blocks sit side by side, and each can be opened', async ({ page }, testInfo) => {
  const user = await openTimeline(page, [
    entry(ana, TODAY, '09:00-12:00'),
    entry(ana, TODAY, '11:00-13:00', PAID),
    entry(ana, TODAY, '14:00-14:05'),
    entry(ana, TODAY, 45),
    entry(ana, '2026-06-16', '22:00-01:30'),
  ]);
  const boxOf = (text) =>
    page.getByTestId('timeline-block').filter({ hasText: text }).boundingBox();
  const [left, right] = [await boxOf('$75.00'), await boxOf('$50.00')];
  expect(left.x + left.width).toBeLessThanOrEqual(right.x);
  await page.screenshot({ path: testInfo.outputPath('blocks.png') });
  await user.sees('untimed-entry', '45 min');
  await user.sees('timeline-block', 'From last night, until 1:30 AM');
  await user.counts('now-line', 1);
  await user.tap('timeline-block', '$2.08');
  await user.picked('entry-end', '14:05');
  await user.tap('close');
  await user.pick('timeline-date', '2026-06-24');
  await expect(page.getByTestId('next-day')).toBeDisabled();
  await user.counts('now-line', 0);
  await user.tap('timeline-today');
  await user.counts('timeline-block', 4);
});
