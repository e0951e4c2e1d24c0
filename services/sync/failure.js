// The two refusals of a SyncStore that the user is told about. Any other error is just retried.

/** `code` is 'unavailable' (no account, or a write failed) or 'otherAccount'. */
export class SyncRefusal extends Error {
  constructor(code, cause) {
    super(`Sync stopped: ${code}`, { cause });
    this.code = code;
  }
}
