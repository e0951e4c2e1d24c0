// The app's hidden folder in iCloud, as four calls. Only iOS may import this library: elsewhere it
// talks to Google Drive.
import { CloudStorage, CloudStorageErrorCode, CloudStorageScope } from 'react-native-cloud-storage';

import { SyncFailure } from './failure';

const SCOPE = CloudStorageScope.AppData;
const PLACEHOLDER = /^\.(.+)\.icloud$/;

const isSignedOut = (error) => error.code === CloudStorageErrorCode.DIRECTORY_NOT_FOUND;

function rethrow(error) {
  throw new SyncFailure(isSignedOut(error) ? 'unavailable' : 'failed', error);
}

export function createICloudFiles(cloud = CloudStorage) {
  // This only starts the download, and may fail the first time. A later pass asks again.
  const startDownload = (name) => cloud.triggerSync(name, SCOPE).catch(() => {});

  async function read(name, maxBytes) {
    try {
      const { size } = await cloud.stat(name, SCOPE);
      return size > maxBytes ? '' : await cloud.readFile(name, SCOPE);
    } catch (error) {
      if (isSignedOut(error)) rethrow(error);
      // A file that is not here fails as missing or as unreadable, depending on the iOS version.
      await startDownload(name);
      return null;
    }
  }

  async function list() {
    const names = await cloud.readdir('/', SCOPE).catch(rethrow);
    return [...new Set(names.map((name) => PLACEHOLDER.exec(name)?.[1] ?? name))];
  }

  return {
    available: () => cloud.isCloudAvailable().catch(rethrow),
    list,
    read,
    write: (name, text) => cloud.writeFile(name, text, SCOPE),
  };
}
