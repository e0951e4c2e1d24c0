// The live sum above Save, and the balance that saving will give.
import { StyleSheet, View } from 'react-native';

import { Hint, Text } from '@/components/Text';
import { palette } from '@/constants/palette';
import { shared } from '@/constants/styles';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDoubt } from '@/hooks/useBalances';
import { useWords } from '@/hooks/useWords';
import { daysOf, owedAfter, totalsOf } from '@/ledger/totals';

function sumOf(drafts, { t, format }) {
  if (drafts.length <= 1) return drafts[0] && format.working(drafts[0]);
  const { minutes, cents } = totalsOf(drafts).all;
  return t('entry.severalTotal', {
    count: daysOf(drafts).length,
    length: format.length(minutes),
    amount: format.money(cents),
  });
}

export function EntrySum({ form }) {
  const words = useWords();
  const { t, format, explain } = words;
  const doubt = useDoubt();
  const { book, drafts, refusals, original } = form;
  const sum = sumOf(drafts, words);
  useAnnouncement(sum);

  if (!sum) {
    // Once Save has been pressed, the cause is at its field.
    return (
      <Hint testID="entry-working" style={[styles.card, shared.centred]}>
        {form.isSubmitted
          ? t('entry.noAmount')
          : explain(refusals.rate ?? refusals.date ?? refusals.shift)}
      </Hint>
    );
  }

  return (
    <View accessible role="status" style={styles.card}>
      <Text kind="amount" testID="entry-working" style={shared.centred}>
        {sum}
      </Text>
      {original?.status !== 'paid' && !doubt && (
        <Text kind="small" testID="entry-balance" style={shared.centred}>
          {t('entry.owedAfter', { amount: format.money(owedAfter(book, drafts)) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, padding: 8, borderRadius: 16, backgroundColor: palette.total },
});
