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
  const { lastSyncAt, download, skippedFiles } = useLedger((state) => state.local);
  const zone = useLedger((state) => state.present.zone);
  const last = lastSyncAt && presentAt(Date.parse(lastSyncAt), zone);

  const skipped = Object.entries(skippedFiles ?? {}).filter(([, files]) => files > 0);

  function status() {
    if (phase !== 'idle' && phase !== 'syncing') return t(`sync.phase.${phase}`);
    if (progress) return t('sync.progress', progress);
    const isDone = count === 0 && last && !download && skipped.length === 0;
    return t(`sync.phase.${phase === 'idle' && !isDone ? 'on' : phase}`);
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
          {skipped.map(([kind, files]) => (
            <Hint key={kind} testID="sync-skipped">
              {t(`sync.skipped.${kind}`, { count: files })}
            </Hint>
          ))}
          {count > 0 && <Hint testID="sync-waiting">{t('sync.waiting', { count })}</Hint>}
          <Button pill kind="option" label={t('sync.now')} testID="sync-now" onPress={sync.run} />
        </>
      )}
    </Section>
  );
}
