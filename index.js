import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/app/App';
import { loadFonts } from '@/app/root/fonts';
import { startCrashReports } from '@/services/crashReports';
import { deviceServices } from '@/services/device';
import { createStores } from '@/store/createStores';

startCrashReports(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY);
preventAutoHideAsync();
loadFonts();

const stores = createStores(deviceServices());
stores.ledger.open();

registerRootComponent(() => createElement(App, { stores }));
