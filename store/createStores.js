// Wires the app's state to the services that it is given: the device's, or a test's.
import { createStore } from 'zustand/vanilla';

import { createLedgerStore } from './ledgerStore';
import { createPro } from './pro';
import { createSyncCycle } from './syncCycle';

export function createStores({ createJournal, syncStore, createBilling, clock, newId, region }) {
  const ledger = createLedgerStore({
    journal: createJournal({ onWait: () => ledger.state.setState({ status: 'waiting' }) }),
    clock,
    newId,
    deviceCurrency: region.currency,
  });
  return {
    region,
    ledger,
    pro: createPro({ ledger, createBilling, clock }),
    sync: createSyncCycle({ ledger, syncStore }),
    /** The message above the tab bar: `{ text, undo, key }`, or null. */
    notice: createStore(() => null),
  };
}
