// The live sum above Save, the balance that saving will give, and anything to check first.
import { StyleSheet, View } from 'react-native';

import { Message } from '@/components/Message';
import { Hint, Text } from '@/components/Text';
import { palette } from '@/constants/palette';
import { shared } from '@/constants/styles';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useWords } from '@/hooks/useWords';
import { addDays } from '@/ledger/days';
import { clashesOf } from '@/ledger/flags';
import { clockChangeIn, endsNextDay } from '@/ledger/shifts';
import { grouped, owedAfter, totalsOf } from '@/ledger/totals';

/** One line for each length of shift, since each day's amount is rounded by itself. */
function sumLines(drafts, { t, format }) {
  const sum = ({ minutes, rateCentsSnapshot, amountCents }) =>
    format.working(minutes, rateCentsSnapshot, amountCents);
  if (drafts.length === 1) return [sum(drafts[0])];
  return [...grouped(drafts, sum)].map(([working, days]) =>
    t('entry.eachDay', { working, count: days.length }),
  );
}

function remarksOn(drafts, book, { t, format }) {
  const [first] = drafts;
  const about = (other) => ({ day: format.day(other.date), shift: format.shift(other) });
  const remarks = drafts.flatMap((draft) => {
    const { overlaps, repeats } = clashesOf(book, draft);
    const change = clockChangeIn(draft);
    const clocks = { day: format.day(draft.date), change: format.length(Math.abs(change)) };
    return [
      ...overlaps.map((other) => ['warning', t('entry.overlaps', about(other))]),
      ...repeats.map((other) => ['warning', t('entry.repeats', about(other))]),
      ...(change
        ? [['info', t(change > 0 ? 'entry.clocksBack' : 'entry.clocksForward', clocks)]]
        : []),
    ];
  });
  if (endsNextDay(first) && first.endTime !== '00:00') {
    const end = { time: format.time(first.endTime), day: format.day(addDays(first.date, 1)) };
    remarks.unshift(['info', t('entry.overnight', { ...end, count: drafts.length })]);
  }
  return [...new Map(remarks.map(([kind, text]) => [text, kind]))];
}

export function EntrySum({ form, original }) {
  const words = useWords();
  const { t, format, explain } = words;
  const { book, drafts, hint } = form;

  const sum = sumLines(drafts, words).join('\n');
  useAnnouncement(sum);

  if (drafts.length === 0) {
    // Once Save has been pressed, the cause is at its field.
    return (
      <Hint testID="entry-working" style={[styles.card, shared.centred]}>
        {hint && !form.isSubmitted ? explain(hint) : t('entry.noAmount')}
      </Hint>
    );
  }

  const { all } = totalsOf(drafts);
  const owed = owedAfter(book, drafts);
  const isSeveral = drafts.length > 1;

  return (
    <>
      <View accessible role="status" style={styles.card}>
        {isSeveral && (
          <Text kind="amount" testID="entry-total" style={shared.centred}>
            {t('entry.severalTotal', {
              count: all.count,
              length: format.length(all.minutes),
              amount: format.money(all.cents),
            })}
          </Text>
        )}
        <Text kind={isSeveral ? 'small' : 'amount'} testID="entry-working" style={shared.centred}>
          {sum}
        </Text>
        {original?.status !== 'paid' && (
          <Text kind="small" testID="entry-balance" style={shared.centred}>
            {t('entry.owedAfter', { amount: format.money(owed) })}
          </Text>
        )}
      </View>
      {remarksOn(drafts, book, words).map(([text, kind]) => (
        <Message key={text} kind={kind} testID={`entry-${kind}`} text={text} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, padding: 10, borderRadius: 16, backgroundColor: palette.total },
});
