// The People tab: the total owed and a card for each person, or the welcome when there is nobody.
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, IconButton } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Page } from '@/components/page/Page';
import { Hint } from '@/components/Text';
import { TotalCard } from '@/components/TotalCard';
import { Welcome } from '@/components/Welcome';
import { palette } from '@/constants/palette';
import { shared } from '@/constants/styles';
import { useBook, useIsPro } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';
import { canAddPerson } from '@/ledger/access';
import { owedTo } from '@/ledger/totals';

import { SyncBanners } from '../sync/SyncBanners';
import { PersonCard } from './PersonCard';

export function PeopleScreen({ navigation }) {
  const { t, format } = useWords();
  const book = useBook();
  const isPro = useIsPro();
  const [showsArchived, setShowsArchived] = useState(false);

  const add = () =>
    canAddPerson(book, isPro)
      ? navigation.navigate('PersonForm')
      : navigation.navigate('Paywall', { next: ['PersonForm'] });

  if (book.people.length === 0) {
    return (
      <Page color={palette.welcome}>
        <ScrollView contentContainerStyle={shared.grow}>
          <Welcome
            title={t('people.empty')}
            message={t('people.pitch')}
            markSize={120}
            style={shared.grow}
          >
            <Button icon="add" label={t('people.add')} testID="add-person" onPress={add} />
            <SyncBanners />
          </Welcome>
        </ScrollView>
      </Page>
    );
  }

  const active = book.people.filter((person) => !person.archived);
  const archived = book.people.filter((person) => person.archived);
  const owedToArchived = owedTo(book, archived);
  const card = (person) => (
    <PersonCard key={person.id} person={person} unpaid={book.totals[person.id].unpaid} />
  );

  return (
    <Page title={t('people.title')}>
      <ScrollView contentContainerStyle={styles.content}>
        <TotalCard
          label={t('people.totalOwed')}
          amount={format.money(owedTo(book, book.people))}
          detail={
            owedToArchived > 0 &&
            t('people.includesArchived', { amount: format.money(owedToArchived) })
          }
          testID="total-owed"
        />
        <SyncBanners />
        {active.map(card)}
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
      </ScrollView>
      <IconButton
        label={t('people.add')}
        testID="add-person"
        icon="add"
        size={32}
        color={palette.onColor}
        style={styles.add}
        onPress={add}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  // The last card scrolls clear of the floating button.
  content: { ...shared.content, paddingBottom: 92 },
  toggle: { alignSelf: 'center' },
  add: {
    position: 'absolute',
    right: 24,
    bottom: 20,
    width: 56,
    height: 56,
    borderRadius: 28,
    backgroundColor: palette.action,
    boxShadow: '0 2px 6px rgba(0, 0, 0, 0.3)',
  },
});
