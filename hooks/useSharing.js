// Handing over ticked unpaid entries: their hours as text, or their total as a bare number.
import { Refusal } from '@/ledger/refusal';
import { byPerson, totalsOf } from '@/ledger/totals';
import { timesheetOf } from '@/locales/timesheet';
import { copyText } from '@/services/clipboard';
import { shareText } from '@/services/sharing';

import { useAction } from './useAction';
import { useNames } from './useNames';
import { useNotify } from './useNotices';
import { useWords } from './useWords';

export function useSharing(entries) {
  const words = useWords();
  const { t, format } = words;
  const names = useNames();
  const notify = useNotify();
  const { run } = useAction();

  async function shareHours() {
    if (byPerson(entries).size > 1) throw new Refusal('shareOnePerson');
    const outcome = await shareText(timesheetOf(names[entries[0].personId], entries, words));
    if (outcome === 'copied') notify(t('notice.hoursCopied'));
  }

  async function copyTotal() {
    const total = format.typed(totalsOf(entries).all.cents);
    await copyText(total);
    notify(t('notice.totalCopied', { total }));
  }

  return { shareHours: () => run(shareHours), copyTotal: () => run(copyTotal) };
}
