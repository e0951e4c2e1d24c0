// One person: what is owed and the hours behind it, then their entries.
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { DownloadBanner } from '@/components/DownloadBanner';
import { ActionBar, Page } from '@/components/page/Page';
import { ReadOnlyBanner } from '@/components/ReadOnlyBanner';
import { ReviewList } from '@/components/review/ReviewList';
import { StatusFilter } from '@/components/review/StatusFilter';
import { Touchable } from '@/components/taps/Touchable';
import { Hint, Text } from '@/components/Text';
import { TotalCard } from '@/components/TotalCard';
import { colorsOf, palette } from '@/constants/palette';
import { shared, TARGET_SIZE } from '@/constants/styles';
import { useBalanceFormat } from '@/hooks/useBalances';
import { useNames } from '@/hooks/useNames';
import { useReviewRows } from '@/hooks/useReviewRows';
import { useSelection } from '@/hooks/useSelection';
import { useBook, useCanChange, usePerson, useWhyNoTime } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';

import { PersonGone } from './PersonGone';

const SMALL_PHONE = 700;

function Note({ text }) {
  const [isWhole, setWhole] = useState(false);
  return (
    <Touchable
      testID="person-note-text"
      aria-expanded={isWhole}
      style={styles.note}
      onPress={() => setWhole(!isWhole)}
    >
      <Hint numberOfLines={isWhole ? undefined : 2}>{text}</Hint>
    </Touchable>
  );
}

const Stat = ({ label, value, testID }) => (
  <View accessible style={styles.stat}>
    <Text kind="caption" color={palette.secondary}>
      {label}
    </Text>
    <Text kind="amount" testID={testID} style={shared.centred}>
      {value}
    </Text>
  </View>
);

function Stats({ person, color, totals: { paid, all } }) {
  const { t, format } = useWords();
  const balance = useBalanceFormat();
  return (
    <View style={[styles.stats, { backgroundColor: color }]}>
      <Stat label={t('status.paid')} value={balance.money(paid.cents)} testID="paid-amount" />
      <Stat
        label={t('person.totalHours')}
        value={balance.length(all.minutes)}
        testID="total-hours"
      />
      <Stat label={t('person.rate')} value={format.rate(person.rateCents)} />
    </View>
  );
}

export default function PersonDetailScreen({ navigation, route }) {
  const { personId, isPayday } = route.params;
  const { t } = useWords();
  const balance = useBalanceFormat();
  const person = usePerson(personId);
  const name = useNames()[personId];
  const book = useBook();
  const totals = book.totals[personId];
  const { height } = useWindowDimensions();
  const canChange = useCanChange(personId);
  const takesTime = !useWhyNoTime(personId);
  const [status, setStatus] = useState(isPayday ? 'unpaid' : 'all');
  const list = useReviewRows({ personId, status });
  const selection = useSelection(list, { isPayday });
  if (!person) return <PersonGone />;

  const open = (screen) => () => navigation.navigate(screen, { personId });
  // On payday, and in any selection on a small phone, the room goes to the entries.
  const isTight = selection.isPayday || (selection.isOn && height < SMALL_PHONE);
  const canSelect = canChange && !selection.isOn && list.rows.length > 0;

  return (
    <Page
      hasBack
      title={name}
      action={
        canChange && (
          <Button
            pill
            kind="link"
            label={t('common.edit')}
            testID="edit-person"
            onPress={open('PersonForm')}
          />
        )
      }
    >
      <ReviewList
        list={list}
        selection={selection}
        emptyText={t(`review.empty.person.${totals.all.count === 0 ? 'all' : status}`, { name })}
        header={
          <>
            <TotalCard
              isSlim={isTight}
              label={t(isTight ? 'person.owedShort' : 'person.owed', { name })}
              amount={balance.money(totals.unpaid.cents)}
              detail={t('people.unpaidHours', { length: balance.length(totals.unpaid.minutes) })}
              testID="unpaid-amount"
            />
            {!isTight && (
              <Stats person={person} color={colorsOf(book.people)[personId]} totals={totals} />
            )}
            <DownloadBanner />
            {!canChange && <ReadOnlyBanner />}
            {!isTight && person.archived && <Hint>{t('refusal.archived')}</Hint>}
            {!isTight && person.note !== '' && <Note text={person.note} />}
            <StatusFilter
              value={status}
              onChange={setStatus}
              onSelect={canSelect && selection.start}
            />
          </>
        }
        bar={
          <ActionBar>
            <View style={shared.wrap}>
              <Button
                kind="plain"
                label={t('timeline.title')}
                testID="open-timeline"
                style={shared.grow}
                onPress={open('Timeline')}
              />
              {takesTime && (
                <Button
                  icon="add"
                  label={t('entry.logTime')}
                  testID="log-time"
                  style={shared.grow}
                  onPress={open('Entry')}
                />
              )}
            </View>
          </ActionBar>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  stats: { ...shared.wrap, padding: 10, borderRadius: 16 },
  note: { minHeight: TARGET_SIZE, justifyContent: 'center', marginVertical: -6 },
  stat: { flexGrow: 1, maxWidth: '100%', alignItems: 'center' },
});
