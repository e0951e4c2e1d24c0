// What can be done to the ticked entries: mark them, or move them to the current rate.
import { View } from 'react-native';

import { shared } from '@/constants/styles';
import { useAsk } from '@/hooks/useAsk';
import { useChange, useNotifyingFailure } from '@/hooks/useChange';
import { useStores } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';
import { personIn } from '@/ledger/book';
import { markEntries, repriceEntries } from '@/ledger/changes';
import { atRate } from '@/ledger/drafts';
import { needsRepricing } from '@/ledger/flags';
import { Refusal } from '@/ledger/refusal';
import { totalsOf } from '@/ledger/totals';

import { Figures } from '../Figures';
import { Message } from '../Message';
import { Hint } from '../Text';
import { MarkFigures } from './MarkFigures';

export function useSelectionActions(review) {
  const { ledger } = useStores();
  const { t, format } = useWords();
  const ask = useAsk();
  const change = useChange();
  const notifyingFailure = useNotifyingFailure();
  const centsOf = (entries) => totalsOf(entries).all.cents;

  /** Asks about the ticked entries that an action `affects`, and again if any changes meanwhile. */
  async function confirm(affects, propose, hasChanged = false) {
    const { book } = ledger.state.getState();
    const entries = review.tickedIn(book).filter((entry) => affects(entry, book));
    if (entries.length === 0) throw new Refusal('nothingLeft');
    const { title, figures, kind, plan, noticeKey } = propose(entries, book);
    const body = (
      <View style={shared.stack}>
        {hasChanged && <Message testID="changed" text={t('review.changed')} />}
        {figures}
      </View>
    );
    if (!(await ask({ title, body, choices: [{ label: t('common.confirm'), value: true, kind }] })))
      return false;
    try {
      await change(plan, (saved) =>
        t(noticeKey, { count: saved.length, amount: format.money(centsOf(saved)) }),
      );
      return true;
    } catch (error) {
      if (error.code !== 'changed') throw error;
      return confirm(affects, propose, true);
    }
  }

  async function mark(status) {
    const propose = (entries) => ({
      title: t(`review.markTitle.${status}`, { count: entries.length }),
      figures: <MarkFigures entries={entries} status={status} />,
      kind: 'pay',
      plan: markEntries(entries, status),
      noticeKey: `notice.marked.${status}`,
    });
    if (await confirm((entry) => entry.status !== status, propose)) review.stop();
  }

  function proposeRate(entries, book) {
    const repriced = entries.map((entry) =>
      atRate(entry, personIn(book, entry.personId).rateCents),
    );
    const people = book.people.filter(({ id }) => entries.some((entry) => entry.personId === id));
    const paid = totalsOf(review.tickedIn(book)).paid.count;
    const rows = [
      ...people.map(({ name, rateCents }) => [name, format.rate(rateCents)]),
      [t('review.oldTotal'), format.money(centsOf(entries)), 'old-total'],
      [t('review.newTotal'), format.money(centsOf(repriced)), 'new-total'],
    ];
    return {
      title: t('review.rateTitle', { count: entries.length }),
      figures: (
        <>
          <Figures rows={rows} />
          {paid > 0 && <Hint>{t('review.paidSkipped', { count: paid })}</Hint>}
        </>
      ),
      plan: repriceEntries(entries, people),
      noticeKey: 'notice.repriced',
    };
  }

  return {
    mark: notifyingFailure(mark),
    reprice: notifyingFailure(() => confirm(needsRepricing, proposeRate)),
  };
}
