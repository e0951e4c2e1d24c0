// The services of the device that the app is running on.
import { randomUUID } from 'expo-crypto';

import { createBilling } from './billing';
import { deviceRegion } from './region';
import { createDeviceJournal } from './storage';
import { createDeviceSyncStore } from './sync';

export const deviceServices = () => ({
  createJournal: createDeviceJournal,
  syncStore: createDeviceSyncStore(),
  createBilling,
  clock: () => Date.now(),
  newId: randomUUID,
  region: deviceRegion(),
});
