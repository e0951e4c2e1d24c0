// The journal's key names, and which of the keys in a store are needed to rebuild the ledger.
import { StorageFailure } from './failure';

const FORMAT_VERSION = 1;
const VERSIONED = /^ledger\/(\d+)\//;
const KEY = /^ledger\/\d+\/(commit|snapshot)\/(\d+)(\/\d+)?$/;

export const headKey = (kind, number) => `ledger/${FORMAT_VERSION}/${kind}/${number}`;

export const isSnapshot = (key) => key.includes('/snapshot/');

export const partKeys = (head, count) =>
  Array.from({ length: count }, (_, index) => `${head}/${index + 1}`);

function parseKey(key) {
  const version = VERSIONED.exec(key)?.[1];
  if (version === undefined) return [];
  if (Number(version) > FORMAT_VERSION) throw new StorageFailure('newer');
  const match = KEY.exec(key);
  if (!match) throw new StorageFailure('damaged');
  const [, kind, number, part] = match;
  return [{ key, kind, number: Number(number), isHead: !part }];
}

/**
 * `heads` are the newest snapshot and the commits after it, in order, and `needed` adds their
 * parts. `litter` is the rest: what that snapshot replaced, and parts whose head was never written.
 */
export function surveyKeys(allKeys) {
  const keys = allKeys.flatMap(parseKey);
  const numbersOf = (kind) =>
    keys
      .filter((key) => key.isHead && key.kind === kind)
      .map((key) => key.number)
      .sort((a, b) => a - b);
  const snapshot = numbersOf('snapshot').pop() ?? 0;
  const commits = numbersOf('commit').filter((number) => number > snapshot);
  if (commits.some((number, index) => number !== snapshot + index + 1)) {
    throw new StorageFailure('damaged');
  }
  const heads = commits.map((number) => headKey('commit', number));
  if (snapshot > 0) heads.unshift(headKey('snapshot', snapshot));

  const headSet = new Set(heads);
  const needed = [];
  const litter = [];
  for (const { key, kind, number } of keys) {
    (headSet.has(headKey(kind, number)) ? needed : litter).push(key);
  }
  return { heads, needed, litter, lastNumber: snapshot + commits.length };
}
