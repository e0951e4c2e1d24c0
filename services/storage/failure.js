// Why the stored ledger could not be opened or written.
import { ServiceFailure } from '../failure';

/** `code` is unreadable (Retry may help), relaunch, damaged, lost, newer or unwritable. */
export class StorageFailure extends ServiceFailure {}
