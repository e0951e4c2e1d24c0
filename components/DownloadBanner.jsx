// Says that iCloud's history may not all be here yet, wherever a balance is shown.
import { useRemember } from '@/hooks/useAction';
import { useAsk } from '@/hooks/useAsk';
import { useDoubt } from '@/hooks/useBalances';
import { useLedger, useSyncState } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';
import { isWithheld, skippedCount } from '@/ledger/download';

import { Banner } from './Banner';
import { Button } from './Button';
import { Hint } from './Text';

function Doubt({ doubt }) {
  const { t } = useWords();
  const ask = useAsk();
  const remember = useRemember();
  const local = useLedger((state) => state.local);
  const progress = useSyncState((state) => state.progress);
  const count = skippedCount(local);

  async function goOn() {
    const choices = [{ label: t('sync.useWhatIsHere'), value: true }];
    if (await ask({ title: t('sync.goOnTitle'), message: t('sync.goOnMessage'), choices })) {
      await remember({ download: 'accepted' });
    }
  }

  return (
    <Banner
      testID="download-banner"
      text={t(isWithheld(local) ? 'sync.doubt.withheld' : `sync.doubt.${doubt}`, { count })}
      onDismiss={doubt === 'skipped' && (() => remember({ skippedSeen: count }))}
    >
      {progress && <Hint>{t('sync.progress', progress)}</Hint>}
      {isWithheld(local) && (
        <Button
          pill
          kind="option"
          label={t('sync.useWhatIsHere')}
          testID="use-what-is-here"
          onPress={goOn}
        />
      )}
    </Banner>
  );
}

export function DownloadBanner() {
  const doubt = useDoubt();
  return doubt ? <Doubt doubt={doubt} /> : null;
}
