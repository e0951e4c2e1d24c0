// Wires the app's state to the services that it is given: the device's, or a test's.
import { createStore } from 'zustand/vanilla';

import { isBug } from '@/services/failure';

import { createLedgerStore } from './ledgerStore';
import { createPro } from './pro';
import { createSyncCycle } from './syncCycle';

export function createStores(services) {
  const { createJournal, syncStore, createBilling, clock, timeZone, newId, region } = services;
  /** Takes any caught error, and reports it unless a rule or the outside world explains it. */
  const reportBug = (error) => void (isBug(error) && services.reportCrash(error));
  const ledger = createLedgerStore({
    journal: createJournal({ onWait: () => ledger.state.setState({ status: 'waiting' }) }),
    clock,
    timeZone,
    newId,
    deviceCurrency: region.currency,
    reportBug,
  });
  return {
    region,
    reportBug,
    ledger,
    pro: createPro({ ledger, createBilling, clock }),
    sync: createSyncCycle({ ledger, syncStore, isOnline: services.isOnline, reportBug }),
    /** The message above the tab bar: `{ text, undo, key }`, or null. */
    notice: createStore(() => null),
  };
}
