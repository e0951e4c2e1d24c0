// What is put right in a ledger that was opened without some of its stored values.
import { isLive } from './book';
import { byPerson } from './totals';

// Older than any real version, so that the real one wins if iCloud still has it.
const LOSING_STAMP = new Date(0).toISOString();

/** Entries count only under a person, so those whose person was lost get a stand-in. */
function standInsFor(records, nameFor) {
  const orphans = [...records.values()].filter(
    (record) => isLive(record, 'entry') && !records.has(record.personId),
  );
  return [...byPerson(orphans)].map(([id, entries], index) => {
    const first = entries.reduce((a, b) => (b.createdAt < a.createdAt ? b : a));
    const last = entries.reduce((a, b) => (b.date > a.date ? b : a));
    return {
      id,
      name: nameFor(index + 1),
      role: 'other',
      rateCents: last.rateCentsSnapshot,
      note: '',
      archived: false,
      createdAt: first.createdAt,
      updatedAt: LOSING_STAMP,
      deleted: false,
    };
  });
}

/** The change to save with what could be read. `nameFor(number)` names a stand-in. */
export const mendSalvaged = ({ records, token, local }, nameFor) => ({
  records: standInsFor(records, nameFor),
  // With its token lost, a device that had synced must ask before it joins an account.
  tokenAdd: local.lastSyncAt && token.size === 0 ? ['lost'] : [],
  local: {
    wasRecovered: true,
    isRereadDue: true,
    historyBefore: local.lastSyncAt ?? local.historyBefore ?? null,
    lastSyncAt: null,
  },
});
