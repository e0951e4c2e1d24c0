// Shown in place of the app when the records cannot be opened. Nothing is written meanwhile.
import { useTranslation } from 'react-i18next';

import { useLedger, useStores } from '@/hooks/useStores';

import { TroublePage } from './TroublePage';

export function StorageTrouble() {
  const { t } = useTranslation();
  const { ledger } = useStores();
  const failure = useLedger((state) => (state.status === 'failed' ? state.failure : null));
  if (!failure)
    return <TroublePage title={t('storage.waitingTitle')} message={t('storage.waiting')} />;
  return (
    <TroublePage
      title={t('storage.title')}
      message={t([`storage.${failure}`, 'storage.unreadable'])}
      action={t('common.retry')}
      onAction={ledger.open}
    />
  );
}
