// What Quick entry saves: new entries, an edit, or a deletion.
import {
  deleteEntry,
  deleteReopenedEntry,
  editEntry,
  logShifts,
  reopenEntry,
} from '@/ledger/changes';
import { atRate } from '@/ledger/drafts';
import { daysOf, totalsOf } from '@/ledger/totals';

import { useEntryQuestions } from './useEntryQuestions';
import { useNames } from './useNames';
import { useToday } from './useStores';
import { useWords } from './useWords';

/** `form` is from `useEntryForm`. `confirmPaid(drafts)` resolves to whether the user agreed. */
export function useEntrySaving(form, confirmPaid) {
  const { t, format } = useWords();
  const names = useNames();
  const today = useToday();
  const { original, drafts, values } = form;
  const questions = useEntryQuestions(original);
  const wasPaid = original?.status === 'paid';

  const action = (plan, noticeKey) => ({
    plan,
    notice(saved) {
      const { minutes, cents } = totalsOf(saved).all;
      return t(noticeKey, {
        count: daysOf(saved).length,
        name: names[saved[0].personId],
        day: format.day(saved[0].date),
        length: format.length(minutes),
        amount: format.money(cents),
      });
    },
  });

  function log(status) {
    const { personId, note } = values;
    const shifts = drafts.map((draft) => ({ date: draft.date, shift: draft }));
    const plan = logShifts({ personId, shifts, rateCents: form.rateCents, note, status });
    if (status === 'paid') return action(plan, 'notice.loggedPaid');
    return action(
      plan,
      drafts.every(({ date }) => date === today) ? 'notice.loggedToday' : 'notice.logged',
    );
  }

  async function edit({ book }) {
    form.checkSeen(book);
    const [draft] = drafts;
    const { personId, date } = draft;
    const rateCents =
      values.rate === null ? await questions.whichRate(book, draft) : form.rateCents;
    if (!rateCents) return undefined;
    const fields = { personId, date, shift: draft, rateCents, note: values.note };
    const outcome = personId === original.personId && date === original.date ? 'saved' : 'moved';
    if (!wasPaid) return action(editEntry(original, fields), `notice.${outcome}.plain`);
    const status = await questions.stillPaid(atRate(draft, rateCents));
    return status && action(reopenEntry(original, fields, status), `notice.${outcome}.${status}`);
  }

  async function remove({ book }) {
    form.checkSeen(book);
    if (!wasPaid) return action(deleteEntry(original), 'notice.entryDeleted');
    return (
      (await questions.deletePaid()) && action(deleteReopenedEntry(original), 'notice.entryDeleted')
    );
  }

  return {
    save: form.submit(original ? edit : () => log('unpaid')),
    savePaid: form.submit(async () => (await confirmPaid(drafts)) && log('paid')),
    remove: () => form.run(remove),
  };
}
