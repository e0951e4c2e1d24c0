// The names and contents of the files in the cloud.

const FORMAT_VERSION = 1;
const RECORDS_PREFIX = `records-${FORMAT_VERSION}-`;
const MARKER_PREFIX = 'account-';

// 500 records with the longest notes stay under the size limit.
export const RECORDS_PER_FILE = 500;
export const MAX_FILE_BYTES = 2 * 1024 * 1024;

export const recordsName = (id) => `${RECORDS_PREFIX}${id}.json`;
export const markerName = (id) => `${MARKER_PREFIX}${id}.json`;

/** False for a newer format's files, which are skipped without being opened. */
export const isRecordsName = (name) => name.startsWith(RECORDS_PREFIX);
export const isNewerName = (name) => /^records-\d+-/.test(name) && !isRecordsName(name);
export const isMarkerName = (name) => name.startsWith(MARKER_PREFIX);

export const encodeFile = (records) => JSON.stringify({ version: FORMAT_VERSION, records });

/** The file's list of records, each still unchecked, or undefined if it is not a file of our format. */
export function decodeFile(text) {
  try {
    const { version, records } = JSON.parse(text);
    const isOurs =
      version === FORMAT_VERSION && Array.isArray(records) && records.length <= RECORDS_PER_FILE;
    return isOurs ? records : undefined;
  } catch {
    return undefined;
  }
}
