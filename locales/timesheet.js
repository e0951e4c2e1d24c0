// Unpaid hours as plain text for the helper. It says nothing of payment, and holds no notes.
import { compare } from '@/ledger/book';
import { totalsOf } from '@/ledger/totals';

export function timesheetOf(name, entries, { t, format }) {
  const startOf = (entry) => `${entry.date} ${entry.startTime ?? ''}`;
  const lines = [...entries]
    .sort((a, b) => compare(startOf(a), startOf(b)))
    .map((entry) =>
      t(entry.startTime ? 'timesheet.timed' : 'timesheet.untimed', {
        day: format.day(entry.date),
        times: entry.startTime && format.times(entry),
        length: format.length(entry.minutes),
        rate: format.rate(entry.rateCentsSnapshot),
        amount: format.money(entry.amountCents),
      }),
    );
  const { minutes, cents } = totalsOf(entries).all;
  const total = t('timesheet.total', {
    length: format.length(minutes),
    amount: format.money(cents),
  });
  return [t('timesheet.title', { name }), ...lines, total].join('\n');
}
