// The root: shows the app once its fonts and records are in.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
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
import { StorageTrouble } from './root/StorageTrouble';

const FONTS = { Inter_400Regular, Inter_600SemiBold, Poppins_700Bold, ...Ionicons.font };

function Launch() {
  const status = useLedger((state) => state.status);
  const words = useWordsValue();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const canDraw = areFontsLoaded || fontError !== null;
  useEffect(() => {
    if (canDraw && status !== 'opening') hideSplash();
  }, [canDraw, status]);
  useBackgroundWork(status === 'ready');

  if (!canDraw) return null;
  if (status === 'failed' || status === 'waiting') return <StorageTrouble />;
  // The navigators mount while the records are still being read, which is time otherwise idle.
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
