// The figures that the user confirms before entries are marked paid or unpaid.
import { useMemo } from 'react';
import { View } from 'react-native';

import { shared } from '@/constants/styles';
import { useBook, useLedger, useToday } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';
import { countFlags } from '@/ledger/flags';
import { byPerson, owedAfter, totalsOf } from '@/ledger/totals';

import { Figures } from '../Figures';
import { Message } from '../Message';
import { TotalCard } from '../TotalCard';

export function MarkFigures({ entries, status }) {
  const { t, format } = useWords();
  const book = useBook();
  const today = useToday();
  const unpaidBySync = useLedger((state) => state.local.unpaidBySync);
  const flags = useMemo(
    () => countFlags(book, entries, today, unpaidBySync),
    [book, entries, today, unpaidBySync],
  );

  const { all } = totalsOf(entries);
  const groups = byPerson(entries);
  const people = book.people.filter(({ id }) => groups.has(id));
  const days = [...new Set(entries.map((entry) => entry.date))].sort();
  const owed = owedAfter(
    book,
    entries.map((entry) => ({ ...entry, status })),
  );
  const subtotals = people.map(({ id, name }) => [
    name,
    format.money(totalsOf(groups.get(id)).all.cents),
    'subtotal',
  ]);

  return (
    <View testID="mark-figures" style={shared.stack}>
      <TotalCard
        label={people.length === 1 ? people[0].name : t('review.people', { count: people.length })}
        amount={format.money(all.cents)}
        detail={format.tally(all)}
        testID="confirm-total"
      />
      <Figures
        rows={[
          ...(people.length > 1 ? subtotals : []),
          [t('review.daysWorked', { count: days.length }), format.dayRange(days[0], days.at(-1))],
          [t(`review.owedAfter.${status}`), format.money(owed), 'owed-after'],
        ]}
      />
      {flags.map(([flag, count]) => (
        <Message key={flag} kind="warning" text={t(`flagCount.${flag}`, { count })} />
      ))}
    </View>
  );
}
