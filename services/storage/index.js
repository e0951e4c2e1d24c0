// The journal on a phone: AsyncStorage, with a marker file beside it.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';

import { createJournal } from './journal';

const markerFile = () => new File(Paths.document, 'ledger-exists');

export const createDeviceJournal = () =>
  createJournal({
    keyValue: AsyncStorage,
    marker: { exists: () => markerFile().exists, create: () => markerFile().create() },
  });
