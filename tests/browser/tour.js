// A visit to every screen, sheet and dialog, on an ordinary household or on an extreme one.
import { addDays } from '@/ledger/days';

import { entry, PAID, person, PRO, TODAY } from '../support/household';
import { openApp, store } from './browserUser';

function householdOf(first, second) {
  const weekdays = ['2026-06-08', '2026-06-09', '2026-06-11', '2026-06-12'];
  return [
    first,
    second,
    ...weekdays.map((day) => entry(first, day, '08:30-15:00', PAID)),
    entry(first, '2026-06-10', '13:00-16:00', PAID),
    ...['2026-06-02', '2026-06-09'].map((day) => entry(second, day, 90, PAID)),
    entry(first, '2026-06-15', '08:30-15:15', { note: 'Library, then the park' }),
    entry(first, '2026-06-16', '08:30-15:00'),
    entry(first, '2026-06-16', '19:00-00:30', { rateCents: 2000 }),
    entry(second, '2026-06-15', 90),
  ];
}

export const ORDINARY = householdOf(
  person('Nanny'),
  person('Maths tutor', { role: 'tutor', rateCents: 4000 }),
);

const longNamed = person('Maria-Antonia Wolfeschlegelsteinhausenbergerdorff de la Cruz', {
  rateCents: 100_000,
});
export const EXTREME = [
  ...householdOf(
    longNamed,
    person('W'.repeat(60), { role: 'babysitter', note: 'A long note. '.repeat(20) }),
  ),
  ...Array.from({ length: 52 }, (_, age) => entry(longNamed, addDays(TODAY, -20 - age), 1439)),
];

/** Calls `look(name)` at each stop. */
export async function tour(page, records, look) {
  let user = await openApp(page);
  async function stop(name, landmark, ...taps) {
    for (const id of taps) await page.getByTestId(id).first().click();
    await user.sees(landmark);
    // A trial click waits for a sheet to finish sliding.
    if (await page.getByTestId('close').count())
      await page.getByTestId('close').last().click({ trial: true });
    await look(name);
  }
  const dismiss = async (...ids) => {
    for (const id of ids) await user.tap(id);
  };

  await stop('welcome', 'add-person');
  await stop('person-errors', 'field-error', 'add-person', 'person-save');
  await dismiss('close');
  await stop('entries-empty', 'empty-list', 'tab-entries');
  await stop('summaries-locked', 'open-paywall', 'tab-summaries');
  await stop('paywall', 'buy-lifetime', 'open-paywall');

  user = await openApp(page, { records, local: PRO });
  await stop('people', 'total-owed');
  await stop('quick-entry', 'entry-save', 'card-log-time');
  await stop('cash-at-the-door', 'confirm-total', 'entry-save-paid');
  await stop(
    'several-days',
    'day-shift',
    'cancel',
    'entry-several',
    'day-2026-06-17',
    'day-2026-06-18',
  );
  await stop('one-of-several', 'entry-start', 'day-shift');
  await user.tap('entry-several');
  await user.pick('entry-end', '04:00');
  await stop('slip', 'entry-fix');
  await stop('duration', 'entry-hours', 'entry-fix', 'entry-by-duration', 'entry-change-rate');
  await stop('discard', 'confirm', 'close');
  await dismiss('cancel');
  await stop('logged', 'undo', 'entry-save');
  await stop('payday', 'mark-paid', 'dismiss-notice', 'card-mark-paid');
  await stop('confirm-paid', 'confirm', 'mark-paid');
  await stop('confirm-rate', 'new-total', 'cancel', 'use-current-rate');
  await stop('person', 'log-time', 'cancel', 'stop-selecting', 'filter-all');
  await stop('edit-person', 'person-delete', 'edit-person');
  await stop('delete-person', 'confirm', 'person-delete');
  await dismiss('cancel', 'close');
  await stop('timeline-today', 'untimed-entry', 'open-timeline');
  await stop('timeline', 'timeline-block', 'previous-day');
  await user.tap('timeline-block');
  await stop('edit-entry', 'entry-delete');
  await stop('rate-question', 'confirm', 'entry-save');
  await dismiss('cancel', 'close');
  await stop('entries', 'entry-row', 'tab-entries');
  await stop('paid-lock', 'paid-lock', 'filter-paid', 'entry-row');
  await stop('paid-again', 'confirm', 'unpay-and-edit', 'entry-longer', 'entry-save');
  await dismiss('confirm');
  await stop('summaries', 'chart', 'dismiss-notice', 'tab-summaries');
  await stop('export', 'export-share', 'period-year', 'open-export');
  await stop('settings', 'pro-status', 'close', 'tab-settings');
  await stop('currency', 'currency-search', 'open-currency');

  user = await openApp(page, { records });
  await page.getByTestId('person-row').last().click();
  await stop('read-only', 'read-only');

  const departed = person('Sitter', { deleted: true });
  const unpaidBySync = records.filter(({ status }) => status === 'unpaid').map(({ id }) => id);
  user = await openApp(page, {
    records: [...records, departed, entry(departed, TODAY, 120)],
    local: { ...PRO, unpaidBySync },
  });
  await stop('sync-notices', 'unpaid-again');
  await stop('strays', 'confirm', 'review-strays');

  user = await openApp(page, {
    records: [...records, { ...records[0], id: person().id, createdAt: departed.createdAt }],
    local: { wasRecovered: true, replacedBySync: [{ id: unpaidBySync[0], amountCents: 12_500 }] },
  });
  await stop('more-notices', 'replaced');
  await stop('twins', 'confirm', 'review-twins');

  await store(page, [['ledger/1/commit/1', '{']]);
  await page.goto('/');
  await stop('storage-trouble', 'storage-recover');
  await stop('recovered', 'recovered', 'storage-recover');
}
