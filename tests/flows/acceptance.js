// The acceptance checks that need only taps. Check 3 is with the timeline's tests, and 11 with sync's.
import { entry, NOW, PAID, person, PRO, TODAY } from '../support/household';
import { addPerson, confirmPaid, pickTimes, reopen, saveEntry } from './steps';

const [ana, ben, cleo] = ['Ana', 'Ben', 'Cleo'].map((name) => person(name));

export const acceptance = [
  {
    name: 'acceptance 1: empty start',
    async run(user, expect) {
      await user.sees('add-person');
      expect(await user.everything()).toContain('Add the first person you pay by the hour');
      await user.tap('tab-summaries');
      await user.sees('locked-preview', 'made up');
      await user.sees('open-paywall');
    },
  },
  {
    name: 'acceptance 2: amount calculation',
    async run(user) {
      await addPerson(user, 'Ana', '25.00');
      await reopen(user, 'Ana');
      await user.tap('log-time');
      await pickTimes(user, '13:00', '16:00');
      await user.reads('entry-working', '3 h × 25.00 = 75.00');
      await saveEntry(user);
      await reopen(user, 'Ana');
      await user.sees('entry-row', /Wed, Jun 17.*\$75\.00.*1:00 PM–4:00 PM · 3 h.*Unpaid/);
      await user.reads('unpaid-amount', '$75.00');
      await user.reads('total-hours', '3 h');
    },
  },
  {
    name: 'acceptance 4: mark paid',
    records: [ana, entry(ana, '2026-06-15', '13:00-16:00'), entry(ana, '2026-06-16', 120)],
    async run(user) {
      await user.tap('person-row');
      await user.tap('select-entries');
      await user.reads('selected-total', '$0.00');
      await user.tap('entry-row', '$75.00');
      await user.tap('entry-row', '$50.00');
      await user.reads('selected-total', '$125.00');
      await confirmPaid(user);
      await reopen(user);
      await user.reads('unpaid-amount', '$0.00');
      await user.reads('paid-amount', '$125.00');
      await user.tap('filter-unpaid');
      await user.sees('empty-list', 'No unpaid entries');
      await user.counts('entry-row', 0);
    },
  },
  {
    name: 'acceptance 5: rate snapshot',
    records: [ana, entry(ana, TODAY, '13:00-16:00')],
    async run(user) {
      await user.tap('person-row');
      await user.tap('edit-person');
      await user.type('person-rate', '30.00');
      await user.sees('keeping-rate', '1 unpaid entry keeps its old rate');
      await user.tap('person-save');
      await user.sees('person-row', '$30.00/h');
      await reopen(user);
      await user.sees('entry-row', /\$75\.00.*At \$25\.00\/h, not the current rate/);
      await user.reads('unpaid-amount', '$75.00');
    },
  },
  {
    name: 'acceptance 6: free limit',
    records: [ana],
    async run(user) {
      await user.tap('add-person');
      await user.sees('buy-lifetime');
      await user.counts('person-name', 0);
      await user.tap('close');
      await user.restart();
      await user.counts('person-row', 1);
    },
  },
  {
    name: 'acceptance 7: Pro unlock',
    records: [ana],
    async run(user) {
      await user.tap('add-person');
      await user.tap('buy-lifetime');
      await user.type('person-name', 'Ben');
      await user.type('person-rate', '18');
      await user.tap('person-save');
      await user.counts('person-row', 2);
      await user.restart();
      await user.tap('tab-summaries');
      await user.reads('summary-earned', '$0.00');
      await user.counts('open-paywall', 0);
    },
  },
  {
    name: 'acceptance 8: monthly summary',
    local: PRO,
    records: [
      ana,
      ben,
      entry(ana, '2026-05-31', '22:00-02:00'),
      entry(ana, '2026-06-01', 180, PAID),
      entry(ben, '2026-06-16', 120),
    ],
    async run(user, expect) {
      await user.tap('tab-summaries');
      await user.tap('period-month');
      await user.reads('period-title', 'June 2026');
      await user.reads('summary-hours', '5 h');
      await user.reads('summary-earned', '$125.00');
      await user.reads('summary-paid', '$75.00');
      await user.reads('summary-unpaid', '$50.00');
      expect(await user.everything()).toContain('Jun 1: 3 h, Jun 16: 2 h');
      await user.tap('previous-month');
      await user.reads('summary-earned', '$100.00');
    },
  },
  {
    name: 'acceptance 9: CSV export',
    local: PRO,
    records: [
      ana,
      ben,
      entry(ana, '2025-12-31', 60),
      entry(ana, '2026-01-01', '13:00-16:00', PAID),
      entry(ben, TODAY, 90, { note: 'zoo' }),
    ],
    async run(user, expect) {
      await user.tap('tab-summaries');
      await user.tap('period-year');
      await user.tap('open-export');
      await user.picked('export-from', '2026-01-01');
      await user.picked('export-to', '2026-12-31');
      const csv = await user.shared(() => user.tap('export-share'));
      expect(csv.split('\r\n')).toEqual([
        '\ufeffperson,role,date,start,end,hours,rate,amount,status,note',
        'Ana,nanny,2026-01-01,13:00,16:00,3.00,25.00,75.00,paid,',
        'Ben,nanny,2026-06-17,,,1.50,25.00,37.50,unpaid,zoo',
      ]);
    },
  },
  {
    name: 'acceptance 10: lapsed Pro',
    local: {
      entitlement: {
        ...PRO.entitlement,
        productType: 'monthly',
        expiresAt: new Date(NOW - 1).toISOString(),
      },
    },
    records: [
      ana,
      ben,
      cleo,
      entry(ana, TODAY, 60),
      entry(ben, TODAY, 120),
      entry(cleo, TODAY, 180),
    ],
    async run(user) {
      await user.counts('person-row', 2, 'Read-only');
      await user.counts('person-row', 3);
      await user.sees('read-only', 'only Ana');
      await user.reads('total-owed', '$150.00');
      await user.counts('card-log-time', 1);
      await user.counts('card-mark-paid', 1);
      await user.tap('person-row', 'Ben');
      await user.sees('read-only');
      await user.counts('edit-person', 0);
      await user.counts('log-time', 0);
      await user.tap('entry-row', '$50.00');
      await user.counts('read-only', 2);
      await user.counts('entry-save', 0);
      await reopen(user, 'Ana');
      await user.sees('edit-person');
      await user.tap('back');
      await user.tap('add-person');
      await user.sees('buy-lifetime');
    },
  },
  {
    name: 'acceptance 12: paid lock',
    records: [ana, entry(ana, TODAY, '13:00-16:00', PAID)],
    async run(user) {
      await reopen(user);
      await user.tap('entry-row');
      await user.sees('paid-lock', 'Mark it unpaid first');
      await user.counts('entry-save', 0);
      await user.counts('entry-delete', 0);
      await user.tap('mark-unpaid');
      await user.reads('owed-again', '$75.00 will be owed again.');
      await user.tap('confirm');
      await user.counts('paid-lock', 0);
      await user.reads('unpaid-amount', '$75.00');
      await reopen(user);
      await user.tap('entry-row');
      await user.sees('entry-save');
    },
  },
];
