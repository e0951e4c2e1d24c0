// Why the stored ledger could not be opened.

/** `code` is 'unreadable' (Retry may help), 'relaunch', 'damaged', 'lost' or 'newer'. */
export class StorageFailure extends Error {
  constructor(code, cause) {
    super(`The stored ledger did not open: ${code}`, { cause });
    this.code = code;
  }
}
