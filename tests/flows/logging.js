import { entry, person, PRO, routine, TODAY } from '../support/household';
import { pickTimes, saveEntry } from './steps';

const ana = person('Ana');
const ben = person('Ben', { rateCents: 4000 });
const habit = [
  ana,
  entry(ana, '2026-06-10', '13:00-16:00', { note: 'park' }),
  entry(ana, '2026-06-09', '08:00-12:00'),
];

const MONDAYS = ['2026-05-25', '2026-06-01', '2026-06-08'];
const weeks = [ana, ...routine(ana, MONDAYS, { 3: '08:15-17:30', 5: '08:15-13:00' })];

export const logging = [
  {
    name: 'the usual shift is two taps, and can be undone',
    records: habit,
    async run(user, expect) {
      await user.tap('card-log-time');
      await user.reads('entry-balance', 'Owed after saving: $250.00');
      await user.holds('entry-note', '');
      await user.reads('entry-source', 'Same as Wed, Jun 10');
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
      await user.reads('total-owed', '$256.25');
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
      await user.tap('entry-shorter');
      await user.tap('entry-today');
      await user.picked('entry-start', '08:00');
      await user.picked('entry-end', '11:45');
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
      await user.sees('minutes-aside');
      await user.reads('entry-working', '1 h 30 min × 25.00 = 37.50');
      await user.type('entry-hours', '1.');
      await user.counts('minutes-aside', 0);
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
      await user.counts('entry-warning', 1);
      await user.reads('entry-warning', 'At $20.00/h, not the current rate.');
      await user.tap('entry-save');
      await user.sees('confirm', 'Use current rate, $25.00/h: $75.00');
      await user.tap('choice-2', 'Keep $20.00/h: $60.00');
      await user.counts('entry-save', 0);
      await user.tap('entry-row', '$60.00');
      await user.choose('Ben');
      await user.tap('entry-save');
      await user.tap('confirm', '$120.00');
      await user.reads('notice', 'Moved to Ben, Wed, Jun 17: $120.00');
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
    name: 'logging a day again adds nothing, and shows what it has',
    records: weeks,
    async run(user) {
      await user.tap('card-log-time');
      await user.reads('entry-source', 'Usual on Wednesdays');
      await saveEntry(user);
      await user.reads('person-standing', 'Today: 8:15 AM–5:30 PM');
      await user.tap('card-log-time');
      await user.reads('entry-logged', 'Already logged: 8:15 AM–5:30 PM · 9 h 15 min · $231.25');
      await user.tap('entry-save');
      await user.sees('field-error', 'Choose a start time');
    },
  },
  {
    name: 'after midnight the sitter’s shift is last night’s, and Now ends it',
    now: Date.parse('2026-06-21T00:20:00-04:00'),
    records: [ana, ...routine(ana, MONDAYS, { 6: '19:00-00:00' })],
    async run(user) {
      await user.tap('card-log-time');
      await user.picked('entry-date', '2026-06-20');
      await user.reads('entry-day', 'Date: yesterday');
      await user.tap('entry-now');
      await saveEntry(user);
      await user.reads('notice', 'Logged 5 h 20 min for Ana on Sat, Jun 20: $133.33');
    },
  },
  {
    name: 'so is a first shift that is typed after midnight, until a date is picked',
    now: Date.parse('2026-06-21T00:20:00-04:00'),
    records: [ana],
    async run(user) {
      await user.tap('card-log-time');
      await user.pick('entry-start', '19:00');
      await user.tap('entry-now');
      await user.picked('entry-date', '2026-06-20');
      await user.reads('entry-working', '5 h 20 min × 25.00 = 133.33');
      await user.tap('entry-today');
      await user.sees('entry-warning', 'Has not started yet');
    },
  },
  {
    name: 'an entry moved to a cheaper person is offered their rate first',
    local: PRO,
    records: [ana, ben, entry(ben, TODAY, 60)],
    async run(user) {
      await user.tap('latest-entry');
      await user.choose('Ana');
      await user.tap('entry-save');
      await user.sees('confirm', 'Use current rate, $25.00/h');
    },
  },
  {
    name: 'another common shift is one tap, and a start moved past its end takes the end along',
    records: weeks,
    async run(user) {
      await user.tap('card-log-time');
      await user.tap('other-shift', '8:15 AM–1:00 PM');
      await user.pick('entry-start', '17:00');
      await user.picked('entry-end', '21:45');
      await user.pick('entry-start', '19:00');
      await user.reads('entry-warning', 'Has not started yet.');
    },
  },
  {
    name: 'a day that is never worked says so',
    records: weeks,
    async run(user) {
      await user.tap('card-log-time');
      await user.pick('entry-date', '2026-06-14');
      await user.reads('entry-info', 'Sunday is not a usual day.');
      await user.pick('entry-date', '2026-06-17');
      await user.counts('entry-info', 0);
    },
  },
  {
    name: 'AM for PM is flagged, and put right in one tap',
    records: habit,
    async run(user) {
      await user.tap('card-log-time');
      await user.tap('entry-yesterday');
      await pickTimes(user, '21:30', '12:00');
      await user.reads('entry-warning', 'Unusually long: 14 h 30 min.');
      await user.tap('entry-fix', '9:30 AM–12:00 PM');
      await user.reads('entry-working', '2 h 30 min × 25.00 = 62.50');
      await user.counts('entry-warning', 0);
    },
  },
  {
    name: 'a nudge is right in a repeated hour',
    now: Date.parse('2026-11-01T12:00:00-05:00'),
    records: [ana],
    async run(user) {
      await user.tap('card-log-time');
      await user.tap('entry-yesterday');
      await pickTimes(user, '19:00', '02:00');
      await user.tap('entry-shorter');
      await user.reads('entry-working', '7 h 45 min × 25.00 = 193.75');
    },
  },
  {
    name: 'a rate for one entry follows the rate’s rules, and is never suggested',
    records: habit,
    async run(user) {
      await user.tap('card-log-time');
      await user.tap('entry-change-rate');
      await user.type('entry-rate', '1,000');
      await user.tap('entry-save');
      await user.sees('field-error', 'ambiguous');
      await user.type('entry-rate', '20');
      await user.sees('entry-warning', 'not the current rate');
      await user.type('entry-rate', '30,50');
      await user.counts('entry-warning', 0);
      await saveEntry(user);
      await user.sees('latest-entry', /\$91\.50.*Unpaid\$30\.50\/h$/);
      await user.tap('latest-entry', '$91.50');
      await user.tap('entry-save');
      await user.tap('confirm', 'Keep $30.50/h');
      await user.tap('card-log-time');
      await user.pick('entry-date', '2026-06-24');
      await user.reads('entry-working', '3 h × 25.00 = 75.00');
    },
  },
  {
    name: 'the round button on Entries logs time for the person in view',
    local: PRO,
    records: [...habit, ben, entry(ben, '2026-06-01', 90)],
    async run(user) {
      await user.tap('all-entries');
      await user.choose('Ben');
      await user.tap('entries-log-time');
      await saveEntry(user);
      await user.reads('notice', 'Logged 1 h 30 min for Ben: $60.00');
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
