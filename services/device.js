// The services of the device that the app is running on.
import { randomUUID } from 'expo-crypto';

import { createBilling } from './billing';
import { reportCrash } from './crashReports';
import { isOnline } from './network';
import { deviceRegion, deviceTimeZone } from './region';
import { createDeviceJournal } from './storage';
import { createDeviceSyncStore } from './sync';

export const deviceServices = () => ({
  createJournal: createDeviceJournal,
  syncStore: createDeviceSyncStore(),
  isOnline,
  createBilling,
  clock: () => Date.now(),
  timeZone: deviceTimeZone,
  newId: randomUUID,
  region: deviceRegion(),
  reportCrash,
});
