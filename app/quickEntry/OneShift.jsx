// The shift of a single day: what that day already has, and where the suggestion came from.
import { Message } from '@/components/Message';
import { useWords } from '@/hooks/useWords';

import { ShiftFields } from './ShiftFields';

export function OneShift({ form }) {
  const { t, format } = useWords();
  const { date, usual, logged } = form.suggestion;
  const source =
    usual &&
    form.values.typed === null &&
    t(`entry.source.${usual.source}`, {
      weekday: format.dayAs('weekdayName', date),
      day: format.day(usual.entry.date),
    });

  return (
    <>
      {logged.map((entry) => (
        <Message
          key={entry.id}
          kind="info"
          testID="entry-logged"
          text={t(entry.date === date ? 'entry.logged' : 'entry.loggedLastNight', {
            shift: format.shift(entry),
            amount: format.money(entry.amountCents),
          })}
        />
      ))}
      <ShiftFields
        form={form}
        row={form.rows[0]}
        title={source || t('entry.shift')}
        onChange={form.setAll}
      />
    </>
  );
}
