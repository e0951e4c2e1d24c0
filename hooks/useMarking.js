// What is saved for ticked entries: a paid or unpaid mark, or the current rate.
import { markEntries, repriceEntries } from '@/ledger/changes';
import { entriesToReprice } from '@/ledger/flags';
import { Refusal } from '@/ledger/refusal';
import { totalsOf } from '@/ledger/totals';

import { useAction } from './useAction';
import { useWords } from './useWords';

function checkAny(entries) {
  if (entries.length === 0) throw new Refusal('nothingLeft');
  return entries;
}

/**
 * `entriesIn(book)` gives the entries to act on. `questions` are from `useMarkQuestions`: what they
 * show is exactly what is saved, and they are asked again if it changes meanwhile.
 */
export function useMarking({ entriesIn, questions, isSheet, onMarked }) {
  const { t, format } = useWords();
  const { run, failure } = useAction({ isSheet });

  const action = (plan, noticeKey, onSaved) => ({
    plan,
    notice: (saved) =>
      t(noticeKey, { count: saved.length, amount: format.money(totalsOf(saved).all.cents) }),
    asksAgain: true,
    onSaved,
  });

  const mark = (status) =>
    run(async ({ book, hasChanged }) => {
      const entries = checkAny(entriesIn(book).filter((entry) => entry.status !== status));
      const isAgreed = await questions.mark({ entries, status, hasChanged });
      return isAgreed && action(markEntries(entries, status), `notice.marked.${status}`, onMarked);
    });

  const reprice = () =>
    run(async ({ book, hasChanged }) => {
      const ticked = entriesIn(book);
      const entries = checkAny(entriesToReprice(book, ticked));
      const people = book.people.filter(({ id }) => entries.some((entry) => entry.personId === id));
      const left = ticked.length - entries.length;
      const isAgreed = await questions.reprice({ entries, people, left, hasChanged });
      return isAgreed && action(repriceEntries(entries, people), 'notice.repriced');
    });

  return { mark, reprice, failure };
}
