import { entry, NOW, person, PRO, TODAY } from '../support/household';
import { selectAll } from './steps';

const [ana, ben] = [person('Ana'), person('Ben')];
const DAY_MS = 86_400_000;

async function buyWith(user, ...switches) {
  for (const name of switches) await user.tap(`switch-${name}`);
  await user.tap('see-pro');
  await user.tap('buy-monthly');
}

export const pro = [
  {
    name: 'a purchase that fails, waits or is cancelled unlocks nothing',
    async run(user) {
      await user.tap('tab-settings');
      await buyWith(user, 'pending');
      await user.sees('purchase-message', 'awaiting approval');
      await user.tap('close');
      await buyWith(user, 'cancelling');
      await user.counts('purchase-message', 0);
      await user.tap('close');
      await buyWith(user, 'failing');
      await user.sees('purchase-message', 'try again');
      await user.tap('restore');
      await user.sees('purchase-message', 'no purchase to restore');
      await user.tap('close');
      await user.tap('switch-unreachable');
      await user.tap('see-pro');
      await user.sees('store-trouble', 'cannot be reached');
      await user.tap('close');
      await user.sees('pro-status', 'Free plan');
    },
  },
  {
    name: 'Pro lasts seven days without the store, and returns with it',
    local: PRO,
    async run(user) {
      await user.tap('tab-settings');
      await user.tap('switch-unreachable');
      await user.comeBackAt(NOW + 6 * DAY_MS);
      await user.sees('pro-status', 'Pro is active');
      await user.comeBackAt(NOW + 8 * DAY_MS);
      await user.sees('pro-status', 'not been reached for 7 days');
      await user.tap('tab-summaries');
      await user.sees('locked-preview', 'Go online');
      await user.counts('open-paywall', 0);
      await user.tap('tab-settings');
      await user.tap('switch-unreachable');
      await user.sees('pro-status', 'Pro is active');
      await user.tap('switch-expired');
      await user.sees('pro-status', 'has ended');
    },
  },
  {
    name: 'a failed restore is forgotten after a purchase, and monthly can become lifetime',
    async run(user) {
      await user.tap('tab-settings');
      await user.tap('restore-purchases');
      await user.sees('purchase-message', 'no purchase to restore');
      await buyWith(user);
      await user.sees('pro-status', 'monthly');
      await user.counts('purchase-message', 0);
      await user.tap('see-pro', 'Switch to lifetime');
      await user.sees('buy-lifetime');
      await user.counts('buy-monthly', 0);
      await user.tap('buy-lifetime');
      await user.sees('pro-status', 'for life');
      await user.counts('restore', 0);
    },
  },
  {
    name: 'Summaries come back to this week, put people before the chart, and stop at 2000',
    local: PRO,
    records: [ana, entry(ana, TODAY, 60)],
    async run(user, expect) {
      await user.tap('tab-summaries');
      for (const id of ['previous-month', 'next-month', 'period-week']) await user.tap(id);
      await user.reads('summary-earned', '$25.00');
      expect(await user.everything()).toMatch(/Total\s*Hours.*Ana\s*Hours.*Hours per day/s);
      await user.tap('period-year');
      await user.comeBackAt(Date.parse('2000-06-17T18:00:00-04:00'));
      await user.restart();
      await user.tap('tab-summaries');
      await user.tap('period-year');
      await user.isDisabled('previous-year');
    },
  },
  {
    name: 'the Paywall closes onto Export, which explains a backward or empty range',
    records: [ana, entry(ana, TODAY, 60)],
    async run(user) {
      await user.tap('tab-settings');
      await user.tap('settings-export');
      await user.tap('buy-lifetime');
      await user.sees('export-count', '1 entry');
      await user.pick('export-to', '2025-12-31');
      await user.tap('export-share');
      await user.sees('field-error', 'before the start');
      await user.pick('export-to', '2026-01-01');
      await user.sees('field-error', 'no entries in this range');
    },
  },
  {
    name: 'Select all skips read-only people and says so',
    records: [
      ana,
      ben,
      entry(ana, TODAY, 60),
      entry(ben, TODAY, 120),
      entry(ben, '2026-06-16', 120),
    ],
    async run(user) {
      await user.tap('tab-entries');
      await selectAll(user);
      await user.reads('selected-total', '$25.00');
      await user.sees('skipped', 'Skipped 2 entries');
      await user.choose('Ana');
      await user.counts('skipped', 0);
    },
  },
  {
    name: 'the currency relabels amounts, and the week start regroups them',
    records: [ana, entry(ana, '2026-06-14', 61)],
    async run(user) {
      await user.tap('tab-settings');
      await user.tap('week-sun');
      await user.tap('open-currency');
      await user.type('currency-search', 'japan');
      await user.tap('currency-JPY');
      await user.sees('notice', 'Nothing was converted');
      await user.restart();
      await user.reads('total-owed', '¥25.42');
      await user.tap('tab-entries');
      await user.sees('week-header', 'Jun 14 – Jun 20');
      await user.tap('tab-settings');
      await user.tap('week-mon');
      await user.tap('tab-entries');
      await user.sees('week-header', 'Jun 8 – Jun 14');
    },
  },
];
