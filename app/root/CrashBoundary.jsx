// A screen that crashes is reported, and shows a way back in place of a blank page.
import { useTranslation } from 'react-i18next';
import { ErrorBoundary } from 'react-error-boundary';

import { reportCrash } from '@/services/crashReports';

import { TroublePage } from './TroublePage';

function Crashed({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <TroublePage
      title={t('crash.title')}
      message={t('crash.message')}
      action={t('crash.back')}
      onAction={() => resetErrorBoundary()}
    />
  );
}

/** Resetting it starts the navigation afresh, at People. */
export const CrashBoundary = ({ children }) => (
  <ErrorBoundary FallbackComponent={Crashed} onError={reportCrash}>
    {children}
  </ErrorBoundary>
);
