// The SyncStore on iOS: files in the user's own iCloud.
import { randomUUID } from 'expo-crypto';

import { createFileSyncStore } from './fileSyncStore';
import { createICloudFiles } from './iCloudFiles.ios';

export const createDeviceSyncStore = () =>
  createFileSyncStore({ files: createICloudFiles(), newId: randomUUID });
