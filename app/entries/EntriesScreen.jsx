// The Entries tab: everyone's entries, to search, filter and mark.
import { useState } from 'react';

import { ChipGroup, personOptions } from '@/components/Chip';
import { SearchBox } from '@/components/fields/TextField';
import { Page } from '@/components/page/Page';
import { ReviewList } from '@/components/review/ReviewList';
import { StatusFilter } from '@/components/review/StatusFilter';
import { useReview } from '@/hooks/useReview';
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
  const review = useReview({ personId, status, query });

  function emptyReason() {
    if (book.entries.length === 0) return 'none';
    if (personId && book.totals[personId].all.count === 0) return 'person';
    return query.trim() ? 'search' : status;
  }

  return (
    <Page title={t('entries.title')}>
      <ReviewList
        review={review}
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
              onSelect={!review.ticks && review.rows.length > 0 && review.start}
            />
          </>
        }
      />
    </Page>
  );
}
