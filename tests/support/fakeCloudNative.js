// One phone's iCloud container, behind the native calls of react-native-cloud-storage 3.1.0 that the
// app uses, with the answers and error codes of its Swift source.

const nativeError = (code) => Object.assign(new Error(code), { code });

/**
 * `device.container` maps a name to `{ text, version, isUnsent, isWanted }`; `text` is null until
 * the file is downloaded. `device.onCall(method, name)` is awaited before each call, and reading
 * a name in `device.unreadable` fails.
 */
export function nativeModuleFor(device) {
  function locate(path, scope) {
    if (scope !== 'app_data') throw new Error(`The app must not use the ${scope} scope`);
    if (!device.account) throw nativeError('ERR_DIRECTORY_NOT_FOUND');
    return path.replace(/^\/+/, '');
  }

  const isPlaceholder = (file) => file.text === null && !device.blocksOnRead;

  function existing(name) {
    const file = device.container.get(name);
    if (!file || isPlaceholder(file)) throw nativeError('ERR_FILE_NOT_FOUND');
    return file;
  }

  const calls = {
    isCloudAvailable: () => Boolean(device.account),
    listFiles(path, scope) {
      if (locate(path, scope) !== '') throw nativeError('ERR_READ_ERROR');
      device.onList?.();
      const shown = ([name, file]) => (isPlaceholder(file) ? `.${name}.icloud` : name);
      return ['Documents', ...[...device.container].map(shown).sort()];
    },
    statFile(path, scope) {
      const name = locate(path, scope);
      const size = Buffer.byteLength(existing(name).text ?? device.account.files.get(name).text);
      return { size, birthtimeMs: 0, mtimeMs: 0, isDirectory: false, isFile: true };
    },
    readFile(path, scope) {
      const name = locate(path, scope);
      const file = existing(name);
      if (device.unreadable?.has(name) || (file.text === null && !device.online))
        throw nativeError('ERR_READ_ERROR');
      if (file.text === null) Object.assign(file, device.account.files.get(name));
      return file.text;
    },
    triggerSync(path, scope) {
      const file = device.container.get(locate(path, scope));
      if (!file) throw nativeError('ERR_FILE_NOT_DOWNLOADABLE');
      const fails = device.firstTriggerFails && !file.wasTriggered;
      file.wasTriggered = true;
      if (fails) throw nativeError('ERR_FILE_NOT_DOWNLOADABLE');
      file.isWanted = true;
    },
    // Success means written on the phone: it says nothing of the network or the account's space.
    createFile(path, text, scope, overwrite) {
      const name = locate(path, scope);
      if (!overwrite && device.container.has(name)) throw nativeError('ERR_FILE_EXISTS');
      if (device.writesFail) throw nativeError('ERR_WRITE_ERROR');
      device.onWrite?.(name, text);
      device.container.set(name, { text, isUnsent: true });
    },
  };

  return Object.fromEntries(
    Object.entries(calls).map(([method, call]) => [
      method,
      async (...args) => {
        await device.onCall?.(method, args[0]);
        return call(...args);
      },
    ]),
  );
}
