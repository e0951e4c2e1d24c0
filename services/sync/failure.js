// Why a call to a SyncStore did not succeed.
import { ServiceFailure } from '../failure';

/** `code` is unavailable (no account, or a write failed), otherAccount, or failed. */
export class SyncFailure extends ServiceFailure {}
