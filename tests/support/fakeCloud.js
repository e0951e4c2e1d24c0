// iCloud for tests: accounts, and phones whose real iCloud SyncStore runs through the library's real
// JavaScript down to a fake of its native module. Files move only when a test moves them.
//
//   const cloud = createFakeCloud();
//   const [first, second] = [cloud.addDevice(), cloud.addDevice()];
//   first.online = false;    // airplane mode; also `writesFail`, `signIn(account)`, `onCall`
//   first.syncStore;         // for createSyncCycle
//   cloud.deliver();         // every online phone uploads, and downloads all that is new
import { CloudStorage } from 'react-native-cloud-storage';

import { createFileSyncStore } from '@/services/sync/fileSyncStore';
import { createICloudFiles } from '@/services/sync/iCloudFiles.ios';

import { nativeModuleFor } from './fakeCloudNative';

// The library holds one native module, so each call is routed to the phone that is making it.
// It is put in place of the module after loading, so the order of a test's imports does not matter.
let caller = nativeModuleFor({});
const LIBRARY = 'react-native-cloud-storage/dist/commonjs';
const { createProxiedNativeModule } = require(`${LIBRARY}/utils/native`);
require(`${LIBRARY}/storages/cloudkit`).NativeCloudKit = createProxiedNativeModule(
  new Proxy({}, { get: (_, method) => caller[method] }),
);
// The library's first use makes a native call of its own, which no phone should see.
CloudStorage.getProvider();

function libraryOn(native) {
  const get =
    (_, method) =>
    (...args) => {
      caller = native;
      return CloudStorage[method](...args);
    };
  return new Proxy({}, { get });
}

/** `files` maps a name to `{ text, version }`. A full account takes only files that do not grow it. */
export const createAccount = () => ({ files: new Map(), isFull: false });

function upload({ account, container }, isPicked) {
  container.forEach((file, name) => {
    const old = account.files.get(name);
    const fits = () => !account.isFull || file.text.length <= (old?.text.length ?? 0);
    if (!file.isUnsent || !fits() || !isPicked()) return;
    Object.assign(file, { isUnsent: false, version: (old?.version ?? 0) + 1 });
    account.files.set(name, { text: file.text, version: file.version });
  });
}

function download({ account, container }, isPicked, unasked) {
  account.files.forEach((latest, name) => {
    const file = container.get(name) ?? { text: null };
    if (file.isUnsent || !isPicked()) return;
    container.set(name, file);
    if (unasked || file.isWanted || file.text !== null) Object.assign(file, latest);
  });
}

let lastFileId = 0;

export function createFakeCloud({ newId = () => (lastFileId += 1) } = {}) {
  const account = createAccount();
  const devices = [];

  /** `settings` may hold `blocksOnRead`, for an iOS without placeholders, and `firstTriggerFails`. */
  function addDevice(settings) {
    const device = { account, container: new Map(), online: true, ...settings };
    const native = nativeModuleFor(device);
    const newSyncStore = () =>
      createFileSyncStore({ files: createICloudFiles(libraryOn(native)), newId });
    devices.push(device);
    return Object.assign(device, {
      syncStore: newSyncStore(),
      /** The store of a new launch. */
      newSyncStore,
      /** Makes this the phone that `createDeviceSyncStore()` talks to. */
      becomeThisPhone: () => void (caller = native),
      /** Null signs out. The container is emptied, with whatever had not been uploaded. */
      signIn: (next) => Object.assign(device, { account: next, container: new Map() }),
      /** Frees space as iOS does, turning uploaded files back into placeholders. */
      evict(isPicked = () => true) {
        device.container.forEach((file, name) => {
          if (!file.isUnsent && isPicked()) device.container.set(name, { text: null });
        });
      },
    });
  }

  /** Moves the files that `isPicked`. A new one arrives as a placeholder, unless `unasked`. */
  function exchange({ isPicked = () => true, unasked = false } = {}) {
    const connected = devices.filter((device) => device.online && device.account);
    connected.forEach((device) => upload(device, isPicked));
    connected.forEach((device) => download(device, isPicked, unasked));
  }

  return { account, addDevice, exchange, deliver: () => exchange({ unasked: true }) };
}
