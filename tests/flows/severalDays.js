import { entry, PAID, person, routine } from '../support/household';
import { pickTimes, saveEntry } from './steps';

const ana = person('Ana');
const UNEVEN = { 1: '08:00-17:00', 2: '15:00-17:30', 3: 300, 4: '13:00-17:15', 5: '09:00-11:00' };
const paidUp = [ana, ...routine(ana, ['2026-05-25', '2026-06-01', '2026-06-08'], UNEVEN, PAID)];
const SATURDAY = Date.parse('2026-06-20T10:00:00-04:00');

async function tickDays(user, ...days) {
  await user.tap('card-log-time');
  await user.tap('entry-several');
  for (const day of days) await user.tap(`day-2026-06-${day}`);
}

export const severalDays = [
  {
    name: 'a forgotten week of uneven days is two taps',
    now: SATURDAY,
    records: paidUp,
    async run(user, expect) {
      await user.reads('person-standing', 'Last worked Fri, Jun 12');
      await user.reads('missed-days', 'Not logged: Mon 15, Tue 16, Wed 17, Thu 18, Fri 19');
      await user.tap('card-catch-up');
      await user.counts('day-shift', 5);
      await saveEntry(user);
      expect(user.taps).toBe(2);
      await user.reads('total-owed', '$568.75');
      await user.counts('card-catch-up', 0);
    },
  },
  {
    name: 'each ticked day takes its own shift, and one can be changed alone or all together',
    now: SATURDAY,
    records: paidUp,
    async run(user) {
      await tickDays(user, 19, 15, 17, 16, 18);
      await user.reads('entry-working', '5 days · 22 h 45 min · $568.75');
      await user.tap('day-shift', /Tue, Jun 16\$62\.503:00 PM–5:30 PM/);
      await user.tap('entry-longer');
      await user.reads('entry-working', '5 days · 23 h · $575.00');
      await user.tap('day-shift', '$68.75');
      await pickTimes(user, '13:00', '16:00');
      await user.reads('entry-working', '5 days · 15 h · $375.00');
      await user.tap('entry-eachUsual');
      await user.reads('entry-working', '5 days · 22 h 45 min · $568.75');
    },
  },
  {
    name: 'a split day brings both its runs, and a day that is logged brings none',
    records: [
      ana,
      ...['07:30-09:00', '15:00-18:00'].flatMap((when) =>
        routine(ana, ['2026-06-01', '2026-06-08'], { 1: when }),
      ),
      entry(ana, '2026-06-16', 60),
    ],
    async run(user) {
      await tickDays(user, 15, 16);
      await user.tap('entry-save');
      await user.sees('field-error', 'Tue, Jun 16 has no times yet');
      await user.tap('day-2026-06-16');
      await user.reads('entry-working', '1 day · 4 h 30 min · $112.50');
      await user.tap('day-shift', '7:30 AM');
      await user.tap('entry-leaveOut');
      await user.reads('entry-working', '3 h × 25.00 = 75.00');
    },
  },
  {
    name: 'several days each get their own minutes and checks',
    now: Date.parse('2026-11-03T18:00:00-05:00'),
    records: [ana, entry(ana, '2026-10-30', '21:00-23:00')],
    async run(user) {
      await tickDays(user);
      await user.tap('entry-save');
      await user.sees('field-error', 'Tick the days worked');
      await pickTimes(user, '22:00', '06:00');
      await user.tap('previous-week');
      await user.tap('day-2026-10-30');
      await user.tap('day-2026-10-31');
      await user.reads('entry-working', '2 days · 17 h · $425.00');
      await user.sees(
        'entry-info',
        'The clocks changed during the shift of Sat, Oct 31, so it is 1 h longer',
      );
      await user.sees('entry-warning', 'Overlaps Fri, Oct 30, 9:00 PM–11:00 PM');
      await pickTimes(user, '09:30', '09:15');
      await user.tap('entry-save');
      await user.sees('field-error', 'Sat, Oct 31, which makes it 24 h 45 min');
      await user.restart();
      await user.reads('total-owed', '$50.00');
    },
  },
];
