// Two people with one name, as when a nanny is added again before iCloud has brought her back.
import { useRemember } from '@/hooks/useAction';
import { useBook, useIsPro, useLedger } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';
import { findTwins, mergeTwins } from '@/ledger/repairs';

import { QuestionBanner } from './QuestionBanner';

export function TwinsBanner({ hasSync }) {
  const { t, format } = useWords();
  const book = useBook();
  const isPro = useIsPro();
  const remember = useRemember();
  const keptApart = useLedger((state) => state.local.keptApart) ?? [];
  const [first, twin] = findTwins(book.people, keptApart) ?? [];
  // With Pro, namesakes are meant, unless sync may have brought the same person twice.
  if (!twin || (isPro && !(hasSync && first.role === twin.role))) return null;
  const { name } = first;
  const entries = book.entriesOf[twin.id];
  return (
    <QuestionBanner
      testID="twins"
      title={t('sync.twinsTitle')}
      text={t('sync.twins', { name })}
      entries={entries}
      choices={[
        {
          label: t('sync.mergeTwins', { rate: format.rate(first.rateCents) }),
          notice: t('notice.mergeTwins', { name }),
          plan: mergeTwins(first, twin, entries),
        },
      ]}
      onDismiss={() => remember({ keptApart: [...keptApart, twin.id] })}
    />
  );
}
