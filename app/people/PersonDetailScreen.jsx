// One person: what is owed and the hours behind it, then their entries.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ActionBar, Page } from '@/components/page/Page';
import { ReadOnlyBanner } from '@/components/ReadOnlyBanner';
import { ReviewList } from '@/components/review/ReviewList';
import { StatusFilter } from '@/components/review/StatusFilter';
import { Hint, Text } from '@/components/Text';
import { TotalCard } from '@/components/TotalCard';
import { colorOfPerson, palette } from '@/constants/palette';
import { shared } from '@/constants/styles';
import { useReviewRows } from '@/hooks/useReviewRows';
import { useSelection } from '@/hooks/useSelection';
import { useBook, useCanChange, usePerson, useWhyNoTime } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';

import { PersonGone } from './PersonGone';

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

function Stats({ person, totals: { paid, all } }) {
  const { t, format } = useWords();
  return (
    <View style={[styles.stats, { backgroundColor: colorOfPerson(person) }]}>
      <Stat label={t('status.paid')} value={format.money(paid.cents)} testID="paid-amount" />
      <Stat
        label={t('person.totalHours')}
        value={format.length(all.minutes)}
        testID="total-hours"
      />
      <Stat label={t('person.rate')} value={format.rate(person.rateCents)} />
    </View>
  );
}

export default function PersonDetailScreen({ navigation, route }) {
  const { personId, isPayday } = route.params;
  const { t, format } = useWords();
  const person = usePerson(personId);
  const totals = useBook().totals[personId];
  const canChange = useCanChange(personId);
  const takesTime = !useWhyNoTime(personId);
  const [status, setStatus] = useState(isPayday ? 'unpaid' : 'all');
  const list = useReviewRows({ personId, status });
  const selection = useSelection(list, { isPayday });
  if (!person) return <PersonGone />;

  const open = (screen) => () => navigation.navigate(screen, { personId });
  // On payday the room goes to the entries being paid.
  const isPaying = isPayday && selection.isOn;
  const canSelect = canChange && !selection.isOn && list.rows.length > 0;

  return (
    <Page
      hasBack
      title={person.name}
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
        emptyText={t(`review.empty.${totals.all.count === 0 ? 'person' : status}`)}
        header={
          <>
            <TotalCard
              label={t('person.owed', { name: person.name })}
              amount={format.money(totals.unpaid.cents)}
              detail={t('people.unpaidHours', { length: format.length(totals.unpaid.minutes) })}
              testID="unpaid-amount"
            />
            {!isPaying && <Stats person={person} totals={totals} />}
            {!canChange && <ReadOnlyBanner />}
            {person.archived && <Hint>{t('refusal.archived')}</Hint>}
            {person.note !== '' && <Hint>{person.note}</Hint>}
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
  stat: { flexGrow: 1, maxWidth: '100%', alignItems: 'center' },
});
