// The journal's wiring on a phone, over the libraries' own mocks.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import withAsyncStorageSize from '@/plugins/withAsyncStorageSize';
import { createDeviceJournal } from '@/services/storage';
import { createDeviceSyncStore } from '@/services/sync';

import { ANA } from '../support/ledgerFixtures';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test('records come back from AsyncStorage, and the marker file tells when it was emptied', async () => {
  const journal = createDeviceJournal();
  await journal.open();
  await journal.commit({ records: [ANA] });
  expect((await createDeviceJournal().open()).records.get(ANA.id)).toEqual(ANA);
  await AsyncStorage.clear();
  await expect(createDeviceJournal().open()).rejects.toMatchObject({ code: 'lost' });
});

test('only iOS has a SyncStore', () => {
  expect(createDeviceSyncStore() !== null).toBe(Platform.OS === 'ios');
});

test("the config plugin raises Android's storage limit", async () => {
  const config = withAsyncStorageSize({});
  const { gradleProperties } = config.mods.android;
  const { modResults } = await gradleProperties({ ...config, modRequest: {}, modResults: [] });
  expect(modResults).toEqual([
    { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '512' },
  ]);
});
