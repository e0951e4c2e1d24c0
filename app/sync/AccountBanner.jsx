// Says that records stay on this device, and asks before they go to another iCloud account.
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useRemember } from '@/hooks/useAction';
import { useAsk } from '@/hooks/useAsk';
import { useLedger, useStores, useSyncState } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';

export function AccountBanner({ hasRecords }) {
  const { t } = useWords();
  const { sync } = useStores();
  const phase = useSyncState((state) => state.phase);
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
  if (!hasRecords) return null;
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
