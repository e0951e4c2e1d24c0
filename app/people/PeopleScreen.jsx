// The People tab: what is owed, a card for each person and the latest entries, or the welcome.
import { useDeferredValue, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Page } from '@/components/page/Page';
import { ReadOnlyBanner } from '@/components/ReadOnlyBanner';
import { Hint } from '@/components/Text';
import { TotalCard } from '@/components/TotalCard';
import { colorsOf, palette } from '@/constants/palette';
import { shared } from '@/constants/styles';
import { useBalanceFormat, useDoubt } from '@/hooks/useBalances';
import { useBook, useIsPro } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';
import { canAddPerson } from '@/ledger/access';
import { owedTo } from '@/ledger/totals';

import { usePrefetch } from '../navigation/screens';
import { SyncBanners } from '../sync/SyncBanners';
import { LatestEntries } from './LatestEntries';
import { PersonCard } from './PersonCard';
import { Welcome } from './Welcome';

export function PeopleScreen({ navigation }) {
  const { t } = useWords();
  const balance = useBalanceFormat();
  const doubt = useDoubt();
  const book = useBook();
  const isPro = useIsPro();
  const [showsArchived, setShowsArchived] = useState(false);

  // What is owed is painted first, and the rows under it straight after.
  const isSettled = useDeferredValue(true, false);
  usePrefetch();

  const add = () =>
    canAddPerson(book, isPro)
      ? navigation.navigate('PersonForm')
      : navigation.navigate('Paywall', { next: ['PersonForm'] });

  if (book.people.length === 0) {
    return (
      <Page color={palette.welcome}>
        <ScrollView contentContainerStyle={shared.grow}>
          <Welcome title={t('people.empty')} message={t('people.pitch')}>
            <SyncBanners />
            <Button icon="add" label={t('people.add')} testID="add-person" onPress={add} />
          </Welcome>
        </ScrollView>
      </Page>
    );
  }

  const active = book.people.filter((person) => !person.archived);
  const archived = book.people.filter((person) => person.archived);
  const owedToArchived = owedTo(book, archived);
  // With one person, their card is the total.
  const isOnly = book.people.length === 1 && active.length === 1;
  const colors = colorsOf(book.people);
  const card = (person) => (
    <PersonCard
      key={person.id}
      person={person}
      isOnly={isOnly}
      color={isOnly ? palette.total : colors[person.id]}
    />
  );

  return (
    <Page
      title={t('people.title')}
      action={
        <Button
          pill
          kind="link"
          icon="person-add-outline"
          label={t('people.addShort')}
          aria-label={t('people.add')}
          testID="add-person"
          onPress={add}
        />
      }
    >
      <ScrollView contentContainerStyle={shared.content}>
        {isOnly ? (
          card(active[0])
        ) : (
          <TotalCard
            label={t(doubt ? 'people.owedSoFar' : 'people.totalOwed')}
            amount={balance.money(owedTo(book, book.people))}
            detail={
              owedToArchived > 0 &&
              t('people.includesArchived', { amount: balance.money(owedToArchived) })
            }
            testID="total-owed"
          />
        )}
        <SyncBanners />
        {!isPro && book.people.length > 1 && <ReadOnlyBanner />}
        {!isOnly && active.map(card)}
        {active.length === 0 && <Hint style={shared.centred}>{t('people.allArchived')}</Hint>}
        {archived.length > 0 && (
          <Chip
            role="checkbox"
            label={t('people.showArchived', { count: archived.length })}
            chosen={showsArchived}
            testID="show-archived"
            style={styles.toggle}
            onPress={() => setShowsArchived(!showsArchived)}
          />
        )}
        {showsArchived && archived.map(card)}
        {isSettled && <LatestEntries />}
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({ toggle: { alignSelf: 'center' } });
