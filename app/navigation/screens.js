// Every screen but People, which is the first paint.
import { lazyScreen } from './lazyScreen';

export const PersonDetail = lazyScreen(() => import('../people/PersonDetailScreen'));
export const Timeline = lazyScreen(() => import('../timeline/TimelineScreen'));
export const Entries = lazyScreen(() => import('../entryList/EntriesScreen'));
export const Summaries = lazyScreen(() => import('../summaries/SummariesScreen'));
export const Settings = lazyScreen(() => import('../settings/SettingsScreen'));

export const SHEETS = {
  Entry: lazyScreen(() => import('../quickEntry/EntrySheet')),
  PersonForm: lazyScreen(() => import('../people/PersonFormSheet')),
  Paywall: lazyScreen(() => import('../pro/PaywallSheet')),
  Export: lazyScreen(() => import('../summaries/ExportSheet')),
  Currency: lazyScreen(() => import('../settings/CurrencySheet')),
};
