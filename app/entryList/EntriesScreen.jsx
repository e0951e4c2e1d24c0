// The Entries tab: everyone's entries, to search, filter and mark.
import { useState } from 'react';

import { ChipGroup, personOptions } from '@/components/Chip';
import { SearchBox } from '@/components/fields/TextField';
import { Page } from '@/components/page/Page';
import { ReviewList } from '@/components/review/ReviewList';
import { StatusFilter } from '@/components/review/StatusFilter';
import { useReviewRows } from '@/hooks/useReviewRows';
import { useSelection } from '@/hooks/useSelection';
import { useBook, usePerson } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';

export default function EntriesScreen() {
  const { t } = useWords();
  const book = useBook();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState('all');
  const [chosenId, setChosenId] = useState('');
  // Everyone again, should the chosen person be deleted.
  const personId = usePerson(chosenId)?.id ?? '';
  const list = useReviewRows({ personId, status, query });
  const selection = useSelection(list);

  function emptyReason() {
    if (book.entries.length === 0) return 'none';
    if (personId && book.totals[personId].all.count === 0) return 'person';
    return query.trim() ? 'search' : status;
  }

  return (
    <Page title={t('entries.title')}>
      <ReviewList
        list={list}
        selection={selection}
        emptyText={t(`review.empty.${emptyReason()}`, { query: query.trim() })}
        header={
          <>
            <SearchBox
              label={t('entries.search')}
              testID="search"
              value={query}
              onChangeText={setQuery}
            />
            {book.people.length > 1 && (
              <ChipGroup
                scrolls
                label={t('form.person')}
                options={[{ value: '', label: t('form.everyone') }, ...personOptions(book.people)]}
                value={personId}
                onChange={setChosenId}
              />
            )}
            <StatusFilter
              value={status}
              onChange={setStatus}
              onSelect={!selection.isOn && list.rows.length > 0 && selection.start}
            />
          </>
        }
      />
    </Page>
  );
}
