// The questions that editing an entry can raise. Each resolves to undefined if it is cancelled.
import { personIn } from '@/ledger/book';
import { atRate } from '@/ledger/drafts';
import { prefersCurrentRate } from '@/ledger/flags';

import { useAsk } from './useAsk';
import { useNames } from './useNames';
import { useWords } from './useWords';

export function useEntryQuestions(original) {
  const { t, format } = useWords();
  const names = useNames();
  const ask = useAsk();

  /** The rate to save `draft` at. With equal rates there is nothing to ask. */
  function whichRate(book, draft) {
    const kept = original.rateCentsSnapshot;
    const current = personIn(book, draft.personId)?.rateCents ?? kept;
    if (current === kept) return kept;
    const choice = (key, rateCents) => ({
      value: rateCents,
      label: t(key, {
        rate: format.rate(rateCents),
        amount: format.money(atRate(draft, rateCents).amountCents),
      }),
    });
    const choices = [choice('entry.useCurrentRate', current), choice('entry.keepRate', kept)];
    return ask({
      title: t('entry.rateTitle'),
      message: t('entry.rateMessage', {
        name: names[draft.personId],
        kept: format.rate(kept),
        current: format.rate(current),
      }),
      choices: prefersCurrentRate(book, original, draft) ? choices : choices.reverse(),
    });
  }

  /** The status to give a paid entry once it is corrected to `draft`. */
  function stillPaid({ personId, amountCents }) {
    const difference = amountCents - original.amountCents;
    const direction = difference === 0 ? 'same' : difference > 0 ? 'more' : 'less';
    return ask({
      title: t('entry.paidAgainTitle'),
      figures: [
        [t('entry.oldAmount'), format.money(original.amountCents)],
        [t('entry.newAmount'), format.money(amountCents)],
        [t('entry.difference'), format.signedMoney(difference)],
      ],
      message: t(`entry.paidAgain.${personId === original.personId ? direction : 'moved'}`, {
        difference: format.money(Math.abs(difference)),
        amount: format.money(amountCents),
        from: names[original.personId],
        to: names[personId],
      }),
      choices: [
        { label: t('entry.saveAndMarkPaid'), value: 'paid', kind: 'pay' },
        { label: t('entry.leaveUnpaid'), value: 'unpaid' },
      ],
    });
  }

  const deletePaid = () =>
    ask({
      title: t('entry.deletePaidTitle'),
      message: t('entry.deletePaidMessage', {
        amount: format.money(original.amountCents),
        name: names[original.personId],
      }),
      choices: [{ label: t('common.delete'), value: true, kind: 'danger' }],
    });

  return { whichRate, stillPaid, deletePaid };
}
