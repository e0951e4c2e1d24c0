// The real ledger store, opened on a fake disk that holds `records`.
import { launchLedger } from '../storage/fixtures';
import { diskWith, storedPairs } from '../support/fakeAsyncStorage';
import { NOW } from '../support/household';

export async function openLedger(records, local, clock = () => NOW) {
  const app = launchLedger(diskWith(await storedPairs(records, local)), { clock });
  await app.ledger.open();
  return app;
}
