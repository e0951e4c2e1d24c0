// Entries whose person was deleted on another device. They count nowhere until the user decides.
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useAsk } from '@/hooks/useAsk';
import { useAction } from '@/hooks/useAction';
import { useNames } from '@/hooks/useNames';
import { useBook, useIsPro } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';
import { canAddPerson, peopleTakingTime } from '@/ledger/access';
import { discardStrays, moveStrays, restorePerson } from '@/ledger/changes';
import { totalsOf } from '@/ledger/totals';

export function StrayBanner({ personId, entries }) {
  const { t, format } = useWords();
  const book = useBook();
  const isPro = useIsPro();
  const names = useNames();
  const ask = useAsk();
  const { run } = useAction();
  // The purge leaves no name, and so nobody to restore.
  const { name } = book.records.get(personId);
  const { all, unpaid } = totalsOf(entries);
  const text = t('sync.strays', { count: all.count, name: name ?? t('sync.someone') });

  const decide = () =>
    run(async () => {
      const choice = (key, plan, options, kind) => ({
        label: t(`sync.${key}`, options),
        value: { plan, notice: () => t(`notice.${key}`, options), isFinal: true },
        kind,
      });
      const others = peopleTakingTime(book, isPro);
      return ask({
        title: t('sync.straysTitle'),
        figures: [
          [format.dayRange(entries.at(-1).date, entries[0].date), format.tally(all)],
          [t('status.unpaid'), format.money(unpaid.cents)],
        ],
        message: text,
        choices: [
          ...(name && canAddPerson(book, isPro)
            ? [choice('restorePerson', restorePerson(personId), { name })]
            : []),
          ...others.map((other) =>
            choice('moveStrays', moveStrays(personId, other.id), { name: names[other.id] }),
          ),
          choice('discardStrays', discardStrays(personId), {}, 'danger'),
        ],
      });
    });

  return (
    <Banner testID="strays" text={text}>
      <Button pill label={t('sync.review')} testID="review-strays" onPress={decide} />
    </Banner>
  );
}
