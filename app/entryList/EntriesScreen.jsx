// The Entries tab: everyone's entries, to search, filter and mark.
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/Button';
import { DownloadBanner } from '@/components/DownloadBanner';
import { SearchBox } from '@/components/fields/TextField';
import { Page } from '@/components/page/Page';
import { PersonChips } from '@/components/PersonChips';
import { ReviewList } from '@/components/review/ReviewList';
import { StatusFilter } from '@/components/review/StatusFilter';
import { Hint } from '@/components/Text';
import { palette } from '@/constants/palette';
import { useNames } from '@/hooks/useNames';
import { useReviewRows } from '@/hooks/useReviewRows';
import { useSelection } from '@/hooks/useSelection';
import { useBook, useIsPro } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';
import { peopleTakingTime } from '@/ledger/access';

export default function EntriesScreen({ navigation }) {
  const { t } = useWords();
  const book = useBook();
  const names = useNames();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState('all');
  const [chosenId, setChosenId] = useState('');
  // Everyone again, should the chosen person be deleted.
  const personId = chosenId in names ? chosenId : '';
  const list = useReviewRows({ personId, status, query });
  const selection = useSelection(list);

  // Time goes to the person in view, or else to whoever worked last.
  const takers = peopleTakingTime(book, useIsPro()).map(({ id }) => id);
  const takerId = [personId, book.entries[0]?.personId, takers[0]].find((id) =>
    takers.includes(id),
  );

  function emptyReason() {
    if (list.entries.length === 0) return personId ? 'person.all' : 'none';
    if (query.trim()) return 'search';
    return personId ? `person.${status}` : status;
  }

  return (
    <Page title={t('entries.title')}>
      <ReviewList
        list={list}
        selection={selection}
        emptyText={t(`review.empty.${emptyReason()}`, {
          query: query.trim(),
          name: names[personId],
        })}
        contentStyle={styles.content}
        header={
          <>
            <DownloadBanner />
            <SearchBox
              label={t('entries.search')}
              testID="search"
              value={query}
              onChangeText={setQuery}
            />
            {book.people.length > 1 && (
              <PersonChips
                scrolls
                everyone
                people={book.people}
                value={personId}
                onChange={setChosenId}
              />
            )}
            <StatusFilter
              value={status}
              onChange={setStatus}
              onSelect={!selection.isOn && list.rows.length > 0 && selection.start}
            />
            {list.foundCount > 0 && (
              <Hint role="status" testID="found-count">
                {t('entries.found', { count: list.foundCount })}
              </Hint>
            )}
          </>
        }
        bar={
          takerId && (
            <IconButton
              label={t('entry.logTime')}
              testID="entries-log-time"
              icon="add"
              size={32}
              color={palette.onColor}
              style={styles.add}
              onPress={() => navigation.navigate('Entry', { personId: takerId })}
            />
          )
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  // The last row scrolls clear of the round button.
  content: { paddingBottom: 80 },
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
