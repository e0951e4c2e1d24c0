// The figures that the user confirms before entries are marked paid or unpaid, and what to check.
import { StyleSheet, View } from 'react-native';

import { palette } from '@/constants/palette';
import { shared, TARGET_SIZE } from '@/constants/styles';
import { useBalanceFormat, useDoubt } from '@/hooks/useBalances';
import { useFlags } from '@/hooks/useFlags';
import { useNames } from '@/hooks/useNames';
import { useBook } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';
import { byPerson, daysOf, owedAfter, totalsOf } from '@/ledger/totals';

import { Figures } from '../Figures';
import { Icon } from '../Icon';
import { Message } from '../Message';
import { MissedDays } from '../MissedDays';
import { Touchable } from '../taps/Touchable';
import { Hint, Text } from '../Text';
import { TotalCard } from '../TotalCard';

const MOST_WARNINGS = 10;

function Warnings({ entries, names, onOpen }) {
  const { t, format } = useWords();
  const warnings = useFlags().warningsFor(entries);
  return (
    <>
      {warnings.slice(0, MOST_WARNINGS).map((warning, index) => {
        const { id, personId } = warning.entry;
        const text = [names?.[personId], format.warning(warning, { withDay: true })]
          .filter(Boolean)
          .join(' · ');
        if (!onOpen)
          return <Message key={index} kind="warning" testID="mark-warning" text={text} />;
        return (
          <Touchable
            key={index}
            testID="mark-warning"
            style={styles.warning}
            onPress={() => onOpen({ entryId: id })}
          >
            <Message kind="warning" text={text} />
            <Icon name="chevron-forward" size={18} color={palette.secondary} />
          </Touchable>
        );
      })}
      {warnings.length > MOST_WARNINGS && (
        <Hint>{t('review.moreWarnings', { count: warnings.length - MOST_WARNINGS })}</Hint>
      )}
    </>
  );
}

/** `onOpen` gets params for the entry sheet. Drafts have nowhere to lead, and so go without it. */
export function MarkFigures({ entries, status, onOpen }) {
  const { t, format } = useWords();
  const book = useBook();
  const names = useNames();
  const balance = useBalanceFormat();
  const doubt = useDoubt();

  const { all } = totalsOf(entries);
  const total = format.money(all.cents);
  const groups = byPerson(entries);
  const ids = book.people.map(({ id }) => id).filter((id) => groups.has(id));
  const isForSeveral = ids.length > 1;
  const days = daysOf(entries);
  const owed = owedAfter(
    book,
    entries.map((entry) => ({ ...entry, status })),
  );
  const subtotals = ids.map((id) => [
    names[id],
    format.money(totalsOf(groups.get(id)).all.cents),
    'subtotal',
  ]);

  return (
    <View testID="mark-figures" style={styles.figures}>
      <TotalCard
        label={isForSeveral ? t('review.people', { count: ids.length }) : names[ids[0]]}
        amount={total}
        detail={format.tally(all)}
        testID="confirm-total"
      />
      {status === 'unpaid' && (
        <Text testID="owed-again">{t('review.owedAgain', { amount: total })}</Text>
      )}
      {doubt && <Message kind="warning" testID="mark-doubt" text={t('sync.markDoubt')} />}
      <Warnings entries={entries} names={isForSeveral && names} onOpen={onOpen} />
      <Figures
        rows={[
          ...(isForSeveral ? subtotals : []),
          [t('review.daysWorked', { count: days.length }), format.dayRange(days[0], days.at(-1))],
          [t(`review.owedAfter.${status}`), balance.money(owed), 'owed-after'],
        ]}
      />
      {status === 'paid' &&
        onOpen &&
        ids.map((id) => (
          <MissedDays
            key={id}
            personId={id}
            name={names[id]}
            isNamed={isForSeveral}
            testID="mark-catch-up"
            onCatchUp={onOpen}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: 8 },
  warning: { ...shared.row, justifyContent: 'space-between', minHeight: TARGET_SIZE },
});
