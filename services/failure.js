// Tells what went wrong outside the app, such as a full disk, from a bug inside it.
import { Refusal } from '@/ledger/refusal';

export class ServiceFailure extends Error {
  constructor(code, cause) {
    super(code, { cause });
    this.code = code;
  }

  /** For `catch`, on a call that leaves the app. */
  static as(code) {
    return (cause) => {
      throw cause instanceof ServiceFailure ? cause : new this(code, cause);
    };
  }
}

export const isBug = (error) => !(error instanceof Refusal || error instanceof ServiceFailure);
