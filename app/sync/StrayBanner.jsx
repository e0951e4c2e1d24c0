// Entries whose person was deleted on another device. They count nowhere until the user decides.
import { useNames } from '@/hooks/useNames';
import { useBook, useIsPro } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';
import { canAddPerson, peopleTakingTime } from '@/ledger/access';
import { discardStrays, moveStrays, restorePerson } from '@/ledger/repairs';

import { QuestionBanner } from './QuestionBanner';

export function StrayBanner({ personId, entries }) {
  const { t } = useWords();
  const book = useBook();
  const isPro = useIsPro();
  const names = useNames();
  // The purge leaves no name, and so nobody to restore.
  const { name } = book.records.get(personId);
  const choice = (key, plan, options, kind) => ({
    label: t(`sync.${key}`, options),
    notice: t(`notice.${key}`, options),
    plan,
    kind,
  });

  return (
    <QuestionBanner
      testID="strays"
      title={t('sync.straysTitle')}
      text={t('sync.strays', { count: entries.length, name: name ?? t('sync.someone') })}
      entries={entries}
      choices={[
        ...(name && canAddPerson(book, isPro)
          ? [choice('restorePerson', restorePerson(entries), { name })]
          : []),
        ...peopleTakingTime(book, isPro).map(({ id }) =>
          choice('moveStrays', moveStrays(entries, id), { name: names[id] }),
        ),
        choice('discardStrays', discardStrays(entries), {}, 'danger'),
      ]}
    />
  );
}
