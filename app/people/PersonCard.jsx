// A person on the People page: what they are owed, where logging stands, and the everyday actions.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { MissedDays } from '@/components/MissedDays';
import { Touchable } from '@/components/taps/Touchable';
import { Hint, Text } from '@/components/Text';
import { shared } from '@/constants/styles';
import { useBalanceFormat, useDoubt, useIsWithheld } from '@/hooks/useBalances';
import { useNames } from '@/hooks/useNames';
import { useBook, useCanChange, useToday, useWhyNoTime } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';
import { lastDayWorked } from '@/ledger/attendance';

function standingOf(entries, today, { t, format }) {
  if (entries.length === 0) return t('people.neverWorked');
  if (entries[0].date < today) return t('people.lastWorked', { day: format.day(entries[0].date) });
  return t('people.workedToday', { shifts: entries.map(format.timesOrLength).join(', ') });
}

/** The `isOnly` person's card stands in for the total. */
export function PersonCard({ person, isOnly, color }) {
  const navigation = useNavigation();
  const words = useWords();
  const { t, format } = words;
  const book = useBook();
  const today = useToday();
  const personId = person.id;
  const name = useNames()[personId];
  const canChange = useCanChange(personId);
  const takesTime = !useWhyNoTime(personId);
  const { unpaid } = book.totals[personId];
  const balance = useBalanceFormat();
  const doubt = useDoubt();
  const canPay = !useIsWithheld() && canChange && unpaid.count > 0;
  const owed = balance.money(unpaid.cents);
  const hours = t('people.unpaidHours', { length: balance.length(unpaid.minutes) });
  const about = [
    t(`role.${person.role}`),
    format.rate(person.rateCents),
    person.archived && t('people.archived'),
    !canChange && t('people.readOnly'),
  ]
    .filter(Boolean)
    .join(' · ');
  const log = (params) => navigation.navigate('Entry', params);

  return (
    <View testID="person-card" style={[styles.card, { backgroundColor: color }]}>
      <Touchable
        testID="person-row"
        style={styles.row}
        onPress={() => navigation.navigate('PersonDetail', { personId })}
      >
        <View style={shared.spread}>
          <Text kind="strong">{name}</Text>
          {isOnly ? (
            <Hint>{about}</Hint>
          ) : (
            <Text kind="amount" testID="person-owed">
              {owed}
            </Text>
          )}
        </View>
        {isOnly ? (
          <View style={styles.total}>
            <Text kind="total" testID="total-owed" style={shared.centred}>
              {owed}
            </Text>
            <Text kind="small">
              {t(doubt ? 'people.owedForSoFar' : 'people.owedFor', {
                count: unpaid.count,
                length: balance.length(unpaid.minutes),
              })}
            </Text>
          </View>
        ) : (
          <View style={shared.spread}>
            <Hint>{about}</Hint>
            <Hint>{hours}</Hint>
          </View>
        )}
        <Text kind="small" testID="person-standing">
          {standingOf(lastDayWorked(book, personId, today), today, words)}
        </Text>
      </Touchable>
      <MissedDays personId={personId} name={name} testID="card-catch-up" onCatchUp={log} />
      {(takesTime || canPay) && (
        <View style={styles.buttons}>
          {takesTime && (
            <Button
              pill
              icon="add"
              label={t('entry.logTime')}
              aria-label={t('people.logTimeFor', { name })}
              testID="card-log-time"
              onPress={() => log({ personId })}
            />
          )}
          {canPay && (
            <Button
              pill
              kind="pay"
              label={t('review.mark.paid')}
              aria-label={t('people.markPaidFor', { name })}
              testID="card-mark-paid"
              onPress={() => navigation.navigate('PersonDetail', { personId, isPayday: true })}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...shared.card, paddingTop: 0 },
  row: { ...shared.lines, marginHorizontal: -16, padding: 16, paddingBottom: 0 },
  total: { alignItems: 'center', marginHorizontal: -8, paddingTop: 4, paddingBottom: 8 },
  buttons: { ...shared.spread, rowGap: 8, marginTop: 10 },
});
