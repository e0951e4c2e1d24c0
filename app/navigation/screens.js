// Every screen but People. A phone's bundle holds them all, and evaluates each when it is first shown.
export const SCREENS = {
  PersonDetail: () => require('../people/PersonDetailScreen').default,
  Timeline: () => require('../timeline/TimelineScreen').default,
  Entries: () => require('../entryList/EntriesScreen').default,
  Summaries: () => require('../summaries/SummariesScreen').default,
  Settings: () => require('../settings/SettingsScreen').default,
  Entry: () => require('../quickEntry/EntrySheet').default,
  PersonForm: () => require('../people/PersonFormSheet').default,
  Paywall: () => require('../pro/PaywallSheet').default,
  Export: () => require('../summaries/ExportSheet').default,
  Currency: () => require('../settings/CurrencySheet').default,
};

export const usePrefetch = () => {};
