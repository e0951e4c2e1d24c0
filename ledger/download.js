// Whether the records here are the whole history, and so whether a balance can be trusted.
// `local.download` is `partial` while they are known to be only part of it, and `accepted` once the
// user has chosen to go on with that.

export const isWithheld = (local) => local.download === 'partial';

export const skippedCount = ({ skippedFiles }) =>
  skippedFiles ? skippedFiles.unusable + skippedFiles.newer : 0;

/** Why a balance may still be incomplete: downloading, skipped, offline or looking. Else undefined. */
export function doubtOf(local, { phase, progress }) {
  if (phase === 'unsupported') return undefined;
  if (local.download || progress) return 'downloading';
  if (skippedCount(local) > (local.skippedSeen ?? 0)) return 'skipped';
  if (local.lastSyncAt || phase === 'unavailable') return undefined;
  return phase === 'offline' ? 'offline' : 'looking';
}

/** The patch of `local` that is saved with a batch of files. `hasNews` says that it changed records. */
export function downloadAfter(local, { left, unusable, newer }, hasNews) {
  const patch = {};
  // Until something is taken in, the records are still those of the last whole download.
  if (left > 0 && !local.download && (hasNews || !local.lastSyncAt)) patch.download = 'partial';
  if (left === 0 && local.download) patch.download = null;
  if (unusable + newer !== skippedCount(local)) patch.skippedFiles = { unusable, newer };
  return patch;
}
