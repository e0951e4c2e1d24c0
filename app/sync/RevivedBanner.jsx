// A person who was deleted on one device and then changed on another is back, without their entries.
import { useMemo } from 'react';

import { useRemember } from '@/hooks/useAction';
import { useNames } from '@/hooks/useNames';
import { useBook } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';
import { entriesTaken, restoreEntries } from '@/ledger/repairs';

import { QuestionBanner } from './QuestionBanner';

export function RevivedBanner({ deletion: { id, deletedAt }, others }) {
  const { t } = useWords();
  const book = useBook();
  const name = useNames()[id];
  const remember = useRemember();
  const entries = useMemo(() => entriesTaken(book, id, deletedAt), [book, id, deletedAt]);
  if (!name || entries.length === 0) return null;
  const count = entries.length;
  return (
    <QuestionBanner
      testID="revived"
      title={t('sync.revivedTitle')}
      text={t('sync.revived', { name, count })}
      entries={entries}
      choices={[
        {
          label: t('sync.restoreEntries', { count }),
          notice: t('notice.restoreEntries', { count }),
          plan: restoreEntries(entries),
        },
      ]}
      onDismiss={() => remember({ revivedBySync: others })}
    />
  );
}
