// The sync status, and Sync now.
import { Button } from '@/components/Button';
import { Hint } from '@/components/Text';
import { useLedger, useStores, useSyncState } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';
import { presentAt } from '@/ledger/zones';

import { Section } from './Section';

export function SyncSection() {
  const { t, format } = useWords();
  const { sync } = useStores();
  const { phase, progress } = useSyncState();
  const count = useLedger((state) => state.unsentCount);
  const lastSyncAt = useLedger((state) => state.local.lastSyncAt);
  const zone = useLedger((state) => state.present.zone);
  const last = lastSyncAt && presentAt(Date.parse(lastSyncAt), zone);

  function status() {
    if (progress) return t('sync.progress', progress);
    return phase === 'idle' && (count > 0 || !last) ? t('sync.phase.on') : t(`sync.phase.${phase}`);
  }

  return (
    <Section title={t('sync.title')}>
      <Hint testID="sync-status" role="status">
        {status()}
      </Hint>
      {phase !== 'unsupported' && (
        <>
          <Hint testID="sync-last">
            {last
              ? t('sync.last', { day: format.day(last.today), time: format.time(last.time) })
              : t('sync.never')}
          </Hint>
          {count > 0 && <Hint testID="sync-waiting">{t('sync.waiting', { count })}</Hint>}
          <Button pill kind="option" label={t('sync.now')} testID="sync-now" onPress={sync.run} />
        </>
      )}
    </Section>
  );
}
