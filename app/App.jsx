// The root: shows the app once its fonts and records are in.
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { TapShield } from '@/components/taps/TapShield';
import { useBackgroundWork } from '@/hooks/useBackgroundWork';
import { StoresContext, useLedger } from '@/hooks/useStores';
import { useWordsValue, WordsContext } from '@/hooks/useWords';
import { i18n } from '@/locales/i18n';

import { Navigation } from './navigation/Navigation';
import { Column } from './root/Column';
import { CrashBoundary } from './root/CrashBoundary';
import { useAreFontsSettled } from './root/fonts';
import { StorageTrouble } from './root/StorageTrouble';

function Launch() {
  const status = useLedger((state) => state.status);
  const words = useWordsValue();
  const canDraw = useAreFontsSettled();
  useEffect(() => {
    if (canDraw && status !== 'opening') hideSplash();
  }, [canDraw, status]);
  useBackgroundWork(status === 'ready');

  if (status === 'failed' || status === 'waiting') return canDraw && <StorageTrouble />;
  // The navigators mount while the fonts and records are still being read, which is time otherwise idle.
  return (
    <WordsContext value={words}>
      <CrashBoundary>
        <Navigation />
      </CrashBoundary>
    </WordsContext>
  );
}

export const App = ({ stores }) => (
  <StoresContext value={stores}>
    <I18nextProvider i18n={i18n}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="dark" />
        <Column>
          <Launch />
        </Column>
        <TapShield />
      </SafeAreaProvider>
    </I18nextProvider>
  </StoresContext>
);
