// The everyday flows, once with single taps and again with every tap doubled.
import { expect, test } from '@playwright/test';

import { entry, PAID, person, PRO } from '../support/household';
import { openApp } from './browserUser';

const [ana, ben] = [person('Ana'), person('Ben', { archived: true })];
const records = [
  ana,
  ben,
  entry(ana, '2026-06-03', '13:00-16:00', PAID),
  ...['02', '09'].map((day) => entry(ana, `2026-06-${day}`, '09:00-11:00')),
  entry(ana, '2026-06-01', 60),
  ...['08', '10', '16'].map((day) => entry(ana, `2026-06-${day}`, '13:00-16:00')),
];

// A control's handle, with its text where there are several. Arrows and nudges are meant to repeat.
const FLOWS = {
  logging: [
    ['card-log-time'],
    ['entry-yesterday'],
    ['entry-today'],
    ['other-shift'],
    ['entry-by-duration'],
    ['entry-change-rate'],
    ['entry-save-paid'],
    ['cancel'],
    ['close'],
    ['cancel'],
    ['entry-save'],
    ['undo'],
    ['dismiss-notice'],
    ['latest-entry'],
    ['close'],
    ['card-log-time'],
    ['entry-now'],
    ['entry-several'],
    ['day-2026-06-17'],
    ['day-shift'],
    ['entry-save'],
    ['person-row'],
    ['entry-row', 'Jun 16'],
    ['entry-delete'],
    ['open-timeline'],
    ['dismiss-notice'],
    ['timeline-block'],
    ['close'],
    ['back'],
  ],
  paying: [
    ['card-catch-up'],
    ['entry-save'],
    ['card-mark-paid'],
    ['entry-row', 'Jun 16'],
    ['select-all'],
    ['leave-out-week'],
    ['select-all'],
    ['copy-total'],
    ['share-hours'],
    ['mark-paid'],
    ['cancel'],
    ['mark-paid'],
    ['confirm'],
    ['filter-paid'],
    ['entry-row', 'Jun 16'],
    ['unpay-and-edit'],
    ['entry-save'],
    ['choice-2'],
    ['tab-entries'],
    ['entries-log-time'],
    ['close'],
    ['select-entries'],
    ['week-header', 'Jun 15'],
    ['stop-selecting'],
  ],
  people: [
    ['show-archived'],
    ['person-row', 'Ben'],
    ['edit-person'],
    ['role-tutor'],
    ['person-delete'],
    ['confirm'],
    ['undo'],
    ['add-person'],
    ['person-save'],
    ['close'],
  ],
};

/** Repeats the next tap after `gap`, on whatever is under it by then. Timed in the page, to be exact. */
function echoNextTap(gap) {
  function echo({ clientX, clientY }) {
    const target = document.elementFromPoint(clientX, clientY);
    const at = {
      clientX,
      clientY,
      bubbles: true,
      cancelable: true,
      pointerId: 1,
      pointerType: 'mouse',
    };
    for (const type of ['pointerdown', 'mousedown', 'pointerup', 'mouseup', 'click']) {
      target.dispatchEvent(
        new PointerEvent(type, { ...at, buttons: Number(type.endsWith('down')) }),
      );
    }
  }
  window.echoed = new Promise((resolve) => {
    const later = (event) => setTimeout(() => resolve(echo(event)), gap);
    addEventListener('pointerup', later, { capture: true, once: true });
  });
}

/** Every action that storage holds, without the ids, which are random. */
async function savedActions() {
  const answer = (request) =>
    new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const database = await answer(indexedDB.open('nanny-hours'));
  const values = await answer(database.transaction('ledger').objectStore('ledger').getAll());
  return values.map((value) => value.replace(/[\da-f-]{36}/g, 'id'));
}

async function tapRightSide(page, [id, hasText], gap) {
  const control = page.getByTestId(id).filter({ hasText }).last();
  const { width, height } = await control.boundingBox();
  if (gap) await page.evaluate(echoNextTap, gap);
  await control.click({ position: { x: width * 0.8, y: height / 2 } });
  await page.evaluate(() => window.echoed);
  await expect(page.getByTestId('tap-shield')).toHaveCount(0);
}

for (const [name, steps] of Object.entries(FLOWS)) {
  test(`${name}: a double tap on any control is one tap`, async ({ context, browser }) => {
    test.slow();
    const gaps = [0, 80, 450];
    const pages = [await context.newPage(), await browser.newPage(), await browser.newPage()];
    const users = await Promise.all(pages.map((page) => openApp(page, { records, local: PRO })));
    const outcomeOf = async (index) => ({
      screen: await users[index].everything(),
      saved: await pages[index].evaluate(savedActions),
    });

    for (const step of steps) {
      await Promise.all(pages.map((page, index) => tapRightSide(page, step, gaps[index])));
      await expect(async () => {
        const [single, ...doubled] = await Promise.all(gaps.map((_, index) => outcomeOf(index)));
        expect(doubled, step.join(' ')).toEqual([single, single]);
      }).toPass({ timeout: 5000 });
    }
    await Promise.all(pages.map((page) => page.close()));
  });
}

test('quick taps on a nudge, an arrow or different controls all count', async ({ page }) => {
  const user = await openApp(page, { records });
  await user.tap('card-log-time');
  await page.getByTestId('entry-longer').click({ clickCount: 3 });
  await user.picked('entry-end', '16:45');
  await user.tap('entry-several');
  await page.getByTestId('previous-week').dblclick();
  const days = ['02', '03', '04'].map((day) => page.getByTestId(`day-2026-06-${day}`));
  const boxes = await Promise.all(days.map((day) => day.boundingBox()));
  for (const { x, y, width, height } of boxes)
    await page.mouse.click(x + width / 2, y + height / 2);
  await user.sees('entry-working', '3 days');
});
