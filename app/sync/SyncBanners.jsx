// What sync needs the user to know or decide, at the top of People.
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useAsk } from '@/hooks/useAsk';
import { useRemember } from '@/hooks/useAction';
import { useBook, useLedger, useStores, useSyncState } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';
import { entryIn, personIn } from '@/ledger/book';
import { byPerson } from '@/ledger/totals';

import { StrayBanner } from './StrayBanner';

const MOST_LISTED = 10;

function AccountBanner({ hasRecords }) {
  const { t } = useWords();
  const { sync } = useStores();
  const { phase, progress } = useSyncState();
  const ask = useAsk();
  const remember = useRemember();
  const isDismissed = useLedger((state) => state.local.isBannerDismissed);

  async function agree() {
    const choices = [{ label: t('sync.upload'), value: true }];
    if (
      await ask({
        title: t('sync.otherAccountTitle'),
        message: t('sync.otherAccountMessage'),
        choices,
      })
    ) {
      await sync.acceptAccount();
    }
  }

  if (phase === 'otherAccount') {
    return (
      <Banner testID="sync-banner" text={t('sync.phase.otherAccount')}>
        <Button pill label={t('sync.review')} testID="review-account" onPress={agree} />
      </Banner>
    );
  }
  // An empty app that is still downloading must not look like one that has lost its records.
  if (!hasRecords) return progress && <Banner text={t('sync.progress', progress)} />;
  if (phase === 'unavailable')
    return <Banner testID="sync-banner" text={t('sync.phase.unavailable')} />;
  if (phase !== 'unsupported' || isDismissed) return null;
  return (
    <Banner
      testID="sync-banner"
      text={t('sync.deviceOnly')}
      onDismiss={() => remember({ isBannerDismissed: true })}
    />
  );
}

function UnpaidAgainBanner() {
  const { t, format } = useWords();
  const book = useBook();
  const remember = useRemember();
  const ids = useLedger((state) => state.local.unpaidBySync);
  const entries = (ids ?? [])
    .map((id) => entryIn(book, id))
    .filter((entry) => entry?.status === 'unpaid');
  if (entries.length === 0) return null;
  return (
    <Banner
      kind="warning"
      testID="unpaid-again"
      text={t('sync.unpaidAgain', { count: entries.length })}
      onDismiss={() => remember({ unpaidBySync: [] })}
    >
      {entries.slice(0, MOST_LISTED).map((entry) => (
        <Text key={entry.id} kind="small">
          {[
            personIn(book, entry.personId).name,
            format.day(entry.date),
            format.money(entry.amountCents),
          ].join(' · ')}
        </Text>
      ))}
      {entries.length > MOST_LISTED && (
        <Text kind="small">{t('sync.moreFlagged', { count: entries.length - MOST_LISTED })}</Text>
      )}
    </Banner>
  );
}

export function SyncBanners() {
  const book = useBook();
  return (
    <>
      <AccountBanner hasRecords={book.people.length > 0} />
      <UnpaidAgainBanner />
      {[...byPerson(book.strays)].map(([personId, entries]) => (
        <StrayBanner key={personId} personId={personId} entries={entries} />
      ))}
    </>
  );
}
