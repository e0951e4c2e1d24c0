// The real ledger store, opened on a fake disk that holds `records`.
import { launchLedger } from './ledgerFixtures';
import { diskWith, storedPairs } from './fakeAsyncStorage';
import { NOW } from './household';

export async function openLedger(records, local, clock = () => NOW) {
  const app = launchLedger(diskWith(await storedPairs(records, local)), { clock });
  await app.ledger.open();
  return app;
}
