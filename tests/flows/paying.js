import { entry, PAID, person, PRO, TODAY } from '../support/household';
import { confirmPaid, reopen, saveEntry, selectAll } from './steps';

const ana = person('Ana');
const zoe = person('Zoë', { rateCents: 2000 });
const fortnight = ['2026-06-08', '2026-06-10', '2026-06-15', '2026-06-16'].map((day) =>
  entry(ana, day, '13:00-16:00'),
);
const settled = [ana, entry(ana, TODAY, '13:00-16:00', PAID)];

async function editPaidEntry(user) {
  await user.tap('person-row');
  await user.tap('entry-row');
  await user.tap('unpay-and-edit');
}

export const paying = [
  {
    name: 'payday is three taps, leaves out the future, and can be undone',
    records: [ana, ...fortnight, entry(ana, '2026-06-19', 60)],
    async run(user, expect) {
      await user.tap('card-mark-paid');
      await user.sees('entry-row', 'In the future');
      await user.reads('selected-tally', '4 entries · 12 h');
      await user.tap('mark-paid');
      await user.reads('confirm-total', '$300.00');
      await user.sees('mark-figures', /4 entries · 12 h.*4 days worked.*Jun 8 – Jun 16/);
      await user.reads('owed-after', '$25.00');
      await user.tap('confirm');
      await user.reads('unpaid-amount', '$25.00');
      expect(user.taps).toBe(3);
      await user.tap('undo');
      await user.reads('unpaid-amount', '$325.00');
    },
  },
  {
    name: 'a settled card says that nothing is owed, until time is logged',
    records: [ana, entry(ana, '2026-06-16', '13:00-16:00', PAID)],
    async run(user) {
      await user.sees('person-row', 'Nothing is owed');
      await user.tap('card-log-time');
      await saveEntry(user);
      await user.sees('person-row', 'owed for 3 h');
    },
  },
  {
    name: 'settling only last week is five taps',
    records: [ana, ...fortnight],
    async run(user, expect) {
      await user.tap('person-row');
      await user.tap('select-entries');
      await user.tap('week-header', /Jun (7|8) – Jun 1(3|4)/);
      await confirmPaid(user);
      expect(user.taps).toBe(5);
      await user.reads('paid-amount', '$150.00');
      await user.counts('entry-row', 2, /Jun 1[56].*Unpaid/);
      expect(await user.everything()).toContain('Days with entries: Mon, Wed');
    },
  },
  {
    name: 'Select all takes rows that are not drawn, and never rows that are hidden',
    local: PRO,
    records: [
      ana,
      zoe,
      entry(zoe, TODAY, 60, { note: 'Café' }),
      ...Array.from({ length: 300 }, (_, age) =>
        entry(ana, new Date(Date.UTC(2026, 5, 16 - age)).toISOString().slice(0, 10), 60),
      ),
    ],
    async run(user) {
      await user.tap('tab-entries');
      await selectAll(user);
      await user.reads('selected-tally', '301 entries · 301 h');
      await user.tap('mark-paid');
      await user.sees('mark-figures', /Ana\$7,500\.00Zoë\$20\.00/);
      await user.tap('cancel');
      await user.type('search', 'nobody');
      await user.sees('empty-list', 'Nothing matches “nobody”');
      await user.type('search', 'CAFE zoe');
      await user.reads('selected-total', '$20.00');
      await confirmPaid(user);
      await user.tap('tab-people');
      await user.reads('total-owed', '$7,500.00');
    },
  },
  {
    name: 'with paid and unpaid ticked, each action counts only what it changes',
    records: [...settled, entry(ana, '2026-06-16', 60)],
    async run(user) {
      await user.tap('person-row');
      await user.longPress('entry-row', '$25.00');
      await user.reads('selected-total', '$25.00');
      await user.tap('entry-row', '$75.00');
      await user.sees('mark-paid', 'Mark 1 paid · $25.00');
      await user.tap('mark-unpaid', 'Mark 1 unpaid · $75.00');
      await user.reads('confirm-total', '$75.00');
      await user.tap('confirm');
      await user.reads('unpaid-amount', '$100.00');
    },
  },
  {
    name: 'a duplicate is flagged, and is deleted without losing the selection',
    records: [ana, ...fortnight.slice(2), entry(ana, '2026-06-16', '13:00-16:00')],
    async run(user) {
      await user.tap('card-mark-paid');
      await user.counts('entry-row', 2, 'Logged twice?');
      await user.tap('mark-paid');
      await user.counts('mark-warning', 1, 'Logged twice?');
      await user.tap('cancel');
      await user.tap('open-entry');
      await user.tap('entry-longer');
      await saveEntry(user);
      await user.reads('selected-total', '$231.25');
      await user.tap('stop-selecting');
      await user.tap('entry-row', 'twice');
      await user.tap('entry-delete');
      await user.counts('entry-row', 0, 'twice');
    },
  },
  {
    name: 'a raise entered late reprices unpaid entries only',
    records: [
      ana,
      entry(ana, '2026-06-15', 60, { rateCents: 2000, ...PAID }),
      entry(ana, '2026-06-16', 120, { rateCents: 2000 }),
    ],
    async run(user) {
      await user.tap('person-row');
      await selectAll(user);
      await user.tap('use-current-rate');
      await user.reads('old-total', '$40.00');
      await user.reads('new-total', '$50.00');
      await user.tap('confirm');
      await user.reads('unpaid-amount', '$50.00');
      await user.reads('paid-amount', '$20.00');
      await user.tap('undo');
      await user.reads('unpaid-amount', '$40.00');
    },
  },
  {
    name: 'Mark unpaid and edit writes nothing until Save',
    records: settled,
    async run(user) {
      await editPaidEntry(user);
      await user.type('entry-note', 'park');
      await reopen(user);
      await user.reads('paid-amount', '$75.00');
      await user.reads('unpaid-amount', '$0.00');
    },
  },
  {
    name: 'saving a paid entry shows the difference, and can mark it paid again',
    records: settled,
    async run(user, expect) {
      await editPaidEntry(user);
      await user.tap('entry-longer');
      await user.tap('entry-save');
      await user.sees('dialog-message', '$6.25 more');
      expect(await user.everything()).toMatch(
        /Old amount\s*\$75\.00\s*New amount\s*\$81\.25\s*Difference\s*\+\$6\.25/,
      );
      await user.tap('confirm');
      await user.reads('paid-amount', '$81.25');
      await user.reads('unpaid-amount', '$0.00');
      await user.tap('undo');
      await user.reads('paid-amount', '$75.00');
    },
  },
  {
    name: 'the day of a payment shows nowhere',
    now: Date.parse('2026-09-23T11:47:00-04:00'),
    records: [ana, ...fortnight],
    async run(user, expect) {
      await user.tap('card-mark-paid');
      let seen = await user.sharedText(() => user.tap('share-hours'));
      seen += await user.copied(() => user.tap('copy-total'));
      expect(seen).toMatch(/^Hours for Ana.*300\.00$/s);
      expect(seen).not.toMatch(/paid/i);
      await confirmPaid(user);
      await user.comeBackAt(Date.parse('2026-10-28T18:00:00-04:00'));
      await user.restart();
      seen += await user.everything();
      const stops = [
        ['person-row', 'entry-row'],
        ['entry-row', 'paid-lock'],
        ['unpay-and-edit', 'entry-save'],
        ['entry-save', 'confirm'],
        ['cancel', 'entry-save'],
        ['close', 'open-timeline'],
        ['open-timeline', 'timeline-grid'],
        ['tab-entries', 'select-entries'],
        ['select-entries', 'select-all'],
        ['select-all', 'mark-unpaid'],
        ['mark-unpaid', 'confirm-total'],
        ['cancel', 'select-all'],
        ['tab-settings', 'switch-lifetime'],
        ['switch-lifetime', 'pro-status'],
        ['tab-summaries', 'period-year'],
        ['period-year', 'chart'],
        ['open-export', 'export-share'],
      ];
      for (const [control, landmark] of stops) {
        await user.tap(control);
        await user.sees(landmark);
        seen += await user.everything();
      }
      seen += await user.shared(() => user.tap('export-share'));
      expect(seen).toContain('Jun 16');
      expect(seen).not.toMatch(/Sep|09-23|9\/23|1[15]:47/);
    },
  },
];
