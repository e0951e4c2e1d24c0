// Saving and deleting from Quick entry, with the questions that an edit can raise.
import { personIn } from '@/ledger/book';
import { deleteEntry, editEntry, logShifts, reopenEntry } from '@/ledger/changes';
import { atRate } from '@/ledger/drafts';
import { readShift } from '@/ledger/entryInput';
import { totalsOf } from '@/ledger/totals';

import { useAsk } from './useAsk';
import { useWords } from './useWords';

export function useEntrySaving(form, original) {
  const { t, format } = useWords();
  const ask = useAsk();
  const { book } = form;
  const wasPaid = original?.status === 'paid';

  function action(plan, noticeKey) {
    function describe(entries) {
      const { count, minutes, cents } = totalsOf(entries).all;
      const { name } = personIn(book, entries[0].personId);
      return t(noticeKey, {
        count,
        name,
        length: format.length(minutes),
        amount: format.money(cents),
      });
    }
    return { plan, notice: describe };
  }

  function askRate(draft) {
    const person = personIn(book, draft.personId);
    const kept = original.rateCentsSnapshot;
    if (!person || person.rateCents === kept) return kept;
    const choice = (key, rateCents) => ({
      value: rateCents,
      label: t(key, {
        rate: format.rate(rateCents),
        amount: format.money(atRate(draft, rateCents).amountCents),
      }),
    });
    const choices = [
      choice('entry.useCurrentRate', person.rateCents),
      choice('entry.keepRate', kept),
    ];
    return ask({
      title: t('entry.rateTitle'),
      message: t('entry.rateMessage', {
        name: person.name,
        kept: format.rate(kept),
        current: format.rate(person.rateCents),
      }),
      // Work already paid for most likely keeps its rate.
      choices: wasPaid ? choices.reverse() : choices,
    });
  }

  function askPaidAgain({ amountCents }) {
    const difference = amountCents - original.amountCents;
    const direction = difference === 0 ? 'same' : difference > 0 ? 'more' : 'less';
    return ask({
      title: t('entry.paidAgainTitle'),
      figures: [
        [t('entry.oldAmount'), format.money(original.amountCents)],
        [t('entry.newAmount'), format.money(amountCents)],
        [t('entry.difference'), format.signedMoney(difference)],
      ],
      message: t(`entry.paidAgain.${direction}`, {
        difference: format.money(Math.abs(difference)),
        amount: format.money(amountCents),
      }),
      choices: [
        { label: t('entry.markPaidAgain'), value: 'paid', kind: 'pay' },
        { label: t('entry.leaveUnpaid'), value: 'unpaid' },
      ],
    });
  }

  const save = form.submit(async () => {
    const { values } = form;
    const { personId, date, note } = values;
    const shift = readShift(values);
    if (!original) {
      const dates = form.drafts.map((draft) => draft.date);
      return action(logShifts({ personId, dates, shift, note }), 'notice.logged');
    }
    const [draft] = form.drafts;
    const rateCents = await askRate(draft);
    if (!rateCents) return undefined;
    const fields = { personId, date, shift, rateCents, note };
    if (!wasPaid) return action(editEntry(original.id, fields), 'notice.entrySaved');
    const status = await askPaidAgain(atRate(draft, rateCents));
    return status && action(reopenEntry(original, fields, status), `notice.reopened.${status}`);
  });

  return {
    save,
    remove: () => form.run(() => action(deleteEntry(original.id), 'notice.entryDeleted')),
  };
}
