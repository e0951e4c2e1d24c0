import { entry, person, PRO, TODAY } from '../support/household';
import { pickTimes, saveEntry } from './steps';

const ana = person('Ana');
const ben = person('Ben', { rateCents: 4000 });
const habit = [
  ana,
  entry(ana, '2026-06-10', '13:00-16:00', { note: 'park' }),
  entry(ana, '2026-06-09', '08:00-12:00'),
];

export const logging = [
  {
    name: 'the usual shift is two taps, and can be undone',
    records: habit,
    async run(user, expect) {
      await user.tap('card-log-time');
      await user.reads('entry-balance', 'Owed after saving: $250.00');
      await user.holds('entry-note', '');
      await saveEntry(user);
      expect(user.taps).toBe(2);
      await user.reads('notice', 'Logged 3 h for Ana: $75.00');
      await user.reads('total-owed', '$250.00');
      await user.tap('undo');
      await user.reads('total-owed', '$175.00');
    },
  },
  {
    name: 'a shift that ran 15 minutes over is three taps',
    records: habit,
    async run(user, expect) {
      await user.tap('card-log-time');
      await user.tap('entry-longer');
      await user.picked('entry-end', '16:15');
      await saveEntry(user);
      expect(user.taps).toBe(3);
      await user.reads('person-owed', '$256.25');
    },
  },
  {
    name: 'five forgotten days are eight taps',
    records: habit,
    async run(user, expect) {
      await user.tap('card-log-time');
      await user.tap('entry-several');
      for (const day of [11, 12, 13, 15, 16]) await user.tap(`day-2026-06-${day}`);
      await user.reads('entry-total', '5 days · 15 h · $375.00');
      await saveEntry(user);
      expect(user.taps).toBe(8);
      await user.reads('total-owed', '$550.00');
    },
  },
  {
    name: 'several days each get their own minutes and checks',
    now: Date.parse('2026-11-03T18:00:00-05:00'),
    records: [ana, entry(ana, '2026-10-30', '21:00-23:00')],
    async run(user) {
      await user.tap('card-log-time');
      await user.tap('entry-several');
      await user.tap('entry-save');
      await user.sees('field-error', 'Tick the days worked');
      await pickTimes(user, '22:00', '06:00');
      await user.tap('day-2026-10-30');
      await user.tap('day-2026-10-31');
      await user.reads('entry-total', '2 days · 17 h · $425.00');
      await user.sees(
        'entry-info',
        'The clocks changed during the shift of Sat, Oct 31, so it is 1 h longer',
      );
      await user.sees('entry-info', 'Overnight');
      await user.sees('entry-warning', 'Overlaps Fri, Oct 30, 9:00 PM–11:00 PM');
      await pickTimes(user, '09:30', '09:15');
      await user.tap('entry-save');
      await user.sees('field-error', 'Sat, Oct 31, which makes it 24 h 45 min');
      await user.restart();
      await user.reads('total-owed', '$50.00');
    },
  },
  {
    name: 'the suggestion follows the date and person until the times are edited',
    local: PRO,
    records: [...habit, ben, entry(ben, '2026-06-01', 90)],
    async run(user) {
      await user.tap('card-log-time');
      await user.reads('entry-working', '1 h 30 min × 40.00 = 60.00');
      await user.choose('Ana');
      await user.picked('entry-start', '13:00');
      await user.tap('entry-yesterday');
      await user.picked('entry-start', '08:00');
      await user.tap('length-180');
      await user.tap('entry-today');
      await user.picked('entry-start', '08:00');
      await user.picked('entry-end', '11:00');
    },
  },
  {
    name: 'a duration is read as people type it, and switching keeps the length',
    records: [ana, entry(ana, TODAY, '07:00-08:00')],
    async run(user) {
      await user.tap('card-log-time');
      await user.tap('entry-by-duration');
      await user.type('entry-minutes', '30');
      await user.type('entry-hours', '1,5');
      await user.holds('entry-minutes', '');
      await user.reads('entry-working', '1 h 30 min × 25.00 = 37.50');
      await user.sees('entry-warning', 'Already logged? Wed, Jun 17 has 7:00 AM–8:00 AM');
      await user.tap('entry-by-times');
      await user.picked('entry-end', '10:30');
      await user.pick('entry-end', '09:50');
      await user.tap('entry-by-duration');
      await user.holds('entry-minutes', '50');
      await user.type('entry-hours', '24');
      await user.type('entry-note', 'two\nlines');
      await user.tap('entry-save');
      await user.sees('field-error', 'at most 24 h');
      await user.holds('entry-note', 'two\nlines');
      await user.type('entry-hours', '');
      await saveEntry(user);
      await user.reads('total-owed', '$45.83');
    },
  },
  {
    name: 'editing asks about a changed rate, and so does moving an entry',
    local: PRO,
    records: [ana, ben, entry(ana, TODAY, '13:00-16:00', { rateCents: 2000 })],
    async run(user) {
      await user.tap('tab-entries');
      await user.tap('entry-row');
      await user.counts('entry-warning', 0);
      await user.tap('entry-save');
      await user.sees('confirm', 'Use current rate, $25.00/h: $75.00');
      await user.tap('choice-2', 'Keep $20.00/h: $60.00');
      await user.counts('entry-save', 0);
      await user.tap('entry-row', '$60.00');
      await user.choose('Ben');
      await user.tap('entry-save');
      await user.tap('confirm', '$120.00');
      await user.counts('entry-save', 0);
      await user.tap('entry-row', /\$120\.00.*Ben/);
      await saveEntry(user);
      await user.tap('entry-row');
      await user.tap('entry-delete');
      await user.sees('empty-list', 'No time is logged yet');
      await user.tap('undo');
      await user.sees('entry-row', '$120.00');
    },
  },
  {
    name: 'today moves on when the app is left open past midnight',
    records: habit,
    async run(user) {
      await user.sees('card-log-time');
      await user.comeBackAt(Date.parse('2026-06-18T00:05:00-04:00'));
      await user.tap('card-log-time');
      await user.picked('entry-date', '2026-06-18');
      await user.pick('entry-date', '2026-06-26');
      await user.tap('entry-save');
      await user.sees('field-error', 'at most 7 days ahead');
    },
  },
];
