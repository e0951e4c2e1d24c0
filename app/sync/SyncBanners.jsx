// What sync and storage need the user to know or decide, at the top of People.
import { Banner } from '@/components/Banner';
import { DownloadBanner } from '@/components/DownloadBanner';
import { useRemember } from '@/hooks/useAction';
import { useIsWithheld } from '@/hooks/useBalances';
import { useBook, useLedger, useSyncState } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';
import { byPerson } from '@/ledger/totals';

import { AccountBanner } from './AccountBanner';
import { ReplacedBanner, UnpaidAgainBanner } from './ConflictBanners';
import { RevivedBanner } from './RevivedBanner';
import { StrayBanner } from './StrayBanner';
import { TwinsBanner } from './TwinsBanner';

export function SyncBanners() {
  const { t } = useWords();
  const book = useBook();
  const remember = useRemember();
  const { wasRecovered, unpaidBySync, replacedBySync, revivedBySync } = useLedger(
    (state) => state.local,
  );
  const hasSync = useSyncState(({ phase }) => phase !== 'unsupported');
  // Half way through a download, these questions may yet answer themselves.
  const canDecide = !useIsWithheld();
  return (
    <>
      {wasRecovered && (
        <Banner
          kind="warning"
          testID="recovered"
          text={t('storage.recovered')}
          onDismiss={() => remember({ wasRecovered: false })}
        />
      )}
      <AccountBanner hasRecords={book.people.length > 0} />
      <DownloadBanner />
      {unpaidBySync && <UnpaidAgainBanner ids={unpaidBySync} />}
      {replacedBySync && <ReplacedBanner losses={replacedBySync} />}
      {canDecide && (
        <>
          {revivedBySync?.map((deletion) => (
            <RevivedBanner
              key={deletion.id}
              deletion={deletion}
              others={revivedBySync.filter((other) => other !== deletion)}
            />
          ))}
          {[...byPerson(book.strays)].map(([personId, entries]) => (
            <StrayBanner key={personId} personId={personId} entries={entries} />
          ))}
          {book.people.length > 1 && <TwinsBanner hasSync={hasSync} />}
        </>
      )}
    </>
  );
}
