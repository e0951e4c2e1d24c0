// Payday's review: its flags, what is shared, and the paths that could pay twice or too little.
import { entry, PAID, person, PRO, routine, TODAY } from '../support/household';
import { confirmPaid, pickTimes, saveEntry, selectAll } from './steps';

const [ana, ben] = [person('Ana'), person('Ben')];
const worked = (day, when = '13:00-16:00', fields) => entry(ana, `2026-${day}`, when, fields);
const fortnight = ['06-08', '06-10', '06-15', '06-16'].map((day) => worked(day));
const settled = worked('06-03', '13:00-16:00', PAID);

async function toConfirmation(user) {
  await user.tap('card-mark-paid');
  await user.tap('mark-paid');
  await user.sees('confirm-total');
}

const flagged = (name, entries, onRow, warning) => ({
  name: `${name} is flagged on its row and in the confirmation`,
  records: [ana, ...entries],
  async run(user) {
    await toConfirmation(user);
    await user.sees('entry-row', onRow);
    await user.counts('mark-warning', 1);
    await user.sees('mark-warning', warning);
  },
});

export const checking = [
  flagged(
    'a shift of nearly a day',
    [worked('06-15', '14:20-14:10')],
    'Unusually long',
    'Mon, Jun 15: Unusually long: 23 h 50 min',
  ),
  flagged(
    'a shift later today',
    [worked('06-17', '19:00-22:00')],
    'Has not started yet',
    'Has not started yet',
  ),
  flagged('a copy of a paid entry', [settled, worked('06-03')], 'already paid', 'is already paid'),
  flagged(
    'an overlap',
    [worked('06-15'), worked('06-15', '15:00-17:00')],
    'Overlaps',
    'Overlaps Mon, Jun 15',
  ),
  flagged(
    'a rate over twice the current one',
    [worked('06-15', 60, { rateCents: 25_000 })],
    'not the current rate',
    'At $250.00/h',
  ),
  {
    name: 'a warning leads to its entry, and the payment goes on from there',
    records: [ana, worked('06-15', '09:30-12:00'), worked('06-16', '21:30-12:00')],
    async run(user) {
      await toConfirmation(user);
      await user.tap('mark-warning');
      await user.tap('entry-fix');
      await saveEntry(user);
      await user.tap('mark-paid');
      await user.reads('confirm-total', '$125.00');
      await user.counts('mark-warning', 0);
    },
  },
  {
    name: 'a missed day is a quiet line, and once logged it joins the payment',
    records: [
      ana,
      ...routine(ana, ['2026-06-01', '2026-06-08'], { 1: 60, 2: 120 }, PAID),
      worked('06-16', 120, { rateCents: 3000 }),
    ],
    async run(user) {
      await toConfirmation(user);
      await user.counts('mark-warning', 0);
      await user.reads('missed-days', 'Not logged: Mon, Jun 15');
      await user.tap('mark-catch-up');
      await saveEntry(user);
      await user.reads('selected-total', '$85.00');
    },
  },
  {
    name: 'hours are shared as text without notes, and the total is copied bare',
    records: [
      ana,
      settled,
      worked('06-16', 50, { rateCents: 3000 }),
      worked('06-15', '22:00-01:30', { note: 'late again' }),
    ],
    async run(user, expect) {
      await user.tap('person-row');
      await selectAll(user);
      expect((await user.sharedText(() => user.tap('share-hours'))).split('\n')).toEqual([
        'Hours for Ana',
        'Mon, Jun 15: 10:00 PM–1:30 AM next day, 3 h 30 min at $25.00/h = $87.50',
        'Tue, Jun 16: 50 min at $30.00/h = $25.00',
        'Total: 4 h 20 min = $112.50',
      ]);
      expect(await user.copied(() => user.tap('copy-total'))).toBe('112.50');
    },
  },
  {
    name: 'hours are shared for one person at a time',
    local: PRO,
    records: [ana, ben, worked('06-15'), entry(ben, TODAY, 60)],
    async run(user) {
      await user.tap('tab-entries');
      await selectAll(user);
      await user.tap('share-hours');
      await user.sees('notice', 'one person at a time');
    },
  },
  {
    name: 'cash at the door is three taps and one Undo, and marks only what it logs',
    records: [ana, worked('06-10')],
    async run(user, expect) {
      await user.tap('card-log-time');
      await user.tap('entry-save-paid');
      await user.reads('confirm-total', '$75.00');
      await user.reads('owed-after', '$75.00');
      await user.tap('confirm');
      await user.sees('latest-entry', /Jun 17.*Paid/);
      expect(user.taps).toBe(3);
      await user.reads('total-owed', '$75.00');
      await user.tap('undo');
      await user.counts('latest-entry', 1);
    },
  },
  {
    name: 'Save and mark paid shows its flags, and saves nothing if cancelled',
    records: [ana],
    async run(user) {
      await user.tap('card-log-time');
      await pickTimes(user, '09:30', '00:00');
      await user.tap('entry-save-paid');
      await user.sees('mark-warning', 'Unusually long');
      await user.tap('cancel');
      await user.picked('entry-start', '09:30');
      await user.counts('latest-entry', 0);
    },
  },
  {
    name: 'a week says what is outstanding, and a search gives its count',
    records: [ana, settled, ...fortnight, worked('06-09', 60, PAID)],
    async run(user) {
      await user.tap('tab-entries');
      await user.sees('week-header', /Jun [78] – Jun 1[34].*6 h · \$150\.00 unpaid/);
      await user.type('search', 'Jun 3');
      await user.reads('found-count', '1 entry found');
      await user.sees('week-header', 'Settled');
      await user.type('search', '75');
      await user.reads('found-count', '5 entries found');
    },
  },
  {
    name: 'paying in arrears leaves out this week or this month in one tap',
    records: [ana, worked('05-28'), ...fortnight],
    async run(user) {
      await user.tap('card-mark-paid');
      await user.counts('select-all', 0);
      await user.tap('leave-out-week');
      await user.reads('selected-total', '$225.00');
      await user.tap('select-all');
      await user.tap('leave-out-month');
      await confirmPaid(user);
      await user.reads('unpaid-amount', '$300.00');
    },
  },
  {
    name: 'with paid entries ticked too, the total is the amount to pay',
    records: [ana, settled, ...fortnight],
    async run(user) {
      await user.tap('person-row');
      await selectAll(user);
      await user.reads('selected-total', '$300.00');
    },
  },
  {
    name: 'a partly ticked week shows it, and a tap leaves it out',
    records: [ana, ...fortnight],
    async run(user) {
      await user.tap('card-mark-paid');
      await user.tap('entry-row', 'Jun 16');
      await user.isTicked('week-header', /Jun 1[45] – /, 'mixed');
      await user.tap('week-header', /Jun 1[45] – /);
      await user.reads('selected-total', '$150.00');
    },
  },
  {
    name: 'a ticked row that a search hides is mentioned',
    records: [ana, worked('06-15', 60, { note: 'park' }), worked('06-16')],
    async run(user) {
      await user.tap('tab-entries');
      await user.longPress('entry-row', 'Jun 16');
      await user.type('search', 'park');
      await user.sees('hidden', '1 ticked entry is hidden');
      await user.type('search', '');
      await user.reads('selected-total', '$75.00');
    },
  },
  {
    name: 'Use current rate leaves a dearer date night alone',
    records: [
      ana,
      worked('06-15', 60, { rateCents: 2000 }),
      worked('06-13', 60, { rateCents: 3000 }),
    ],
    async run(user) {
      await user.tap('card-mark-paid');
      await user.tap('use-current-rate');
      await user.tap('confirm');
      await user.reads('selected-total', '$55.00');
    },
  },
  {
    name: 'a settled person is named while another is owed',
    local: PRO,
    records: [ana, ben, settled, entry(ben, TODAY, 60)],
    async run(user) {
      await user.tap('tab-entries');
      await user.choose('Ana');
      await user.tap('filter-unpaid');
      await user.reads('empty-list', 'No unpaid entries for Ana.');
    },
  },
  {
    name: 'a selection ends when its entries are paid elsewhere',
    records: [ana, ...fortnight],
    async run(user) {
      await user.tap('tab-entries');
      await selectAll(user);
      await user.tap('tab-people');
      await toConfirmation(user);
      await user.tap('confirm');
      await user.tap('tab-entries');
      await user.sees('select-entries');
      await user.counts('mark-unpaid', 0);
    },
  },
  {
    name: 'moving paid work to another person says so, and a paid entry can be deleted from there',
    local: PRO,
    records: [ana, ben, settled],
    async run(user) {
      await user.tap('latest-entry');
      await user.tap('unpay-and-edit');
      await user.choose('Ben');
      await user.tap('entry-save');
      await user.sees('dialog-message', 'moves paid work from Ana to Ben');
      await user.tap('cancel');
      await user.tap('entry-delete');
      await user.sees('dialog-message', '$75.00 will no longer count as paid to Ana');
      await user.tap('confirm');
      await user.counts('latest-entry', 0);
      await user.tap('undo');
      await user.sees('latest-entry', /Paid.*Ana/);
    },
  },
];
