// The services of the device that the app is running on.
import { randomUUID } from 'expo-crypto';

import { createBilling } from './billing';
import { reportCrash } from './crashReports';
import { deviceRegion, deviceTimeZone } from './region';
import { createDeviceJournal } from './storage';
import { createDeviceSyncStore } from './sync';

export const deviceServices = () => ({
  createJournal: createDeviceJournal,
  syncStore: createDeviceSyncStore(),
  createBilling,
  clock: () => Date.now(),
  timeZone: deviceTimeZone,
  newId: randomUUID,
  region: deviceRegion(),
  reportCrash,
});
