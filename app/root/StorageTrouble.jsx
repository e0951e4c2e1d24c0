// Shown in place of the app when the records cannot be opened. Nothing is written unasked.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Hint } from '@/components/Text';
import { shared } from '@/constants/styles';
import { useLedger, useStores, useSyncState } from '@/hooks/useStores';

import { TroublePage } from './TroublePage';

const RECOVERABLE = ['damaged', 'lost', 'relaunch', 'unwritable'];

export function StorageTrouble() {
  const { t } = useTranslation();
  const { ledger } = useStores();
  const failure = useLedger((state) => (state.status === 'failed' ? state.failure : null));
  const hasSync = useSyncState(({ phase }) => phase !== 'unsupported');
  const [hasRetried, setRetried] = useState(false);
  if (!failure)
    return <TroublePage title={t('storage.waitingTitle')} message={t('storage.waiting')} />;
  // A read that failed once may well succeed, and recovery would then lose a sound value.
  const canRecover = RECOVERABLE.includes(failure) || (failure === 'unreadable' && hasRetried);

  return (
    <TroublePage
      title={t('storage.title')}
      message={t([`storage.${failure}`, 'storage.bug'])}
      action={t('common.retry')}
      onAction={() => ledger.open().then(() => setRetried(true))}
    >
      {canRecover && (
        <>
          <Hint style={shared.centred}>
            {t(hasSync ? 'storage.recoverWithSync' : 'storage.recoverWhy')}
          </Hint>
          <Button
            kind="plain"
            label={t('storage.recover')}
            testID="storage-recover"
            onPress={() => ledger.recover((number) => t('storage.standIn', { number }))}
          />
        </>
      )}
    </TroublePage>
  );
}
