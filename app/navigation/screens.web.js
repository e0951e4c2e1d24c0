// In the browser each screen but People is a download of its own, which keeps it out of start-up.
import { useEffect } from 'react';

import { lazyScreen } from './lazyScreen.web';

export const SCREENS = {
  PersonDetail: lazyScreen(() => import('../people/PersonDetailScreen')),
  Timeline: lazyScreen(() => import('../timeline/TimelineScreen')),
  Entries: lazyScreen(() => import('../entryList/EntriesScreen')),
  Summaries: lazyScreen(() => import('../summaries/SummariesScreen')),
  Settings: lazyScreen(() => import('../settings/SettingsScreen')),
  Entry: lazyScreen(() => import('../quickEntry/EntrySheet')),
  PersonForm: lazyScreen(() => import('../people/PersonFormSheet')),
  Paywall: lazyScreen(() => import('../pro/PaywallSheet')),
  Export: lazyScreen(() => import('../summaries/ExportSheet')),
  Currency: lazyScreen(() => import('../settings/CurrencySheet')),
};

const EVERYDAY = ['Entry', 'PersonDetail', 'Entries', 'PersonForm'];
const DELAY_MS = 100;

/** Fetches the everyday screens once the first page has been painted. */
export function usePrefetch() {
  useEffect(() => {
    const timer = setTimeout(async () => {
      // A failure shows when the screen is opened.
      for (const name of EVERYDAY) await SCREENS[name].prefetch().catch(() => {});
    }, DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
