// The values of Quick entry: what they open with, how they are changed, and what they add up to.
import { useState } from 'react';

import { readEntryValues, suggestionFor } from '@/ledger/entryInput';
import { fieldsOf } from '@/ledger/shiftFields';

import { useNames } from './useNames';
import { useSeenRecord } from './useSeenRecord';
import { useSheetForm } from './useSheetForm';
import { useBook, usePresent } from './useStores';
import { useWords } from './useWords';

/** The values are described in `ledger/entryInput`. */
const valuesOf = ({ personId, date = null, dates, shift, note = '' }) => ({
  personId,
  date,
  several: Boolean(dates),
  dates: dates ?? [],
  typed: shift ? fieldsOf(shift) : null,
  own: {},
  rate: null,
  note,
});

/** `opened` is the entry being edited. A new one starts from `preset`: `{ personId, date, dates, shift }`. */
export function useEntryForm(opened, preset) {
  const { t, format } = useWords();
  const book = useBook();
  const names = useNames();
  const present = usePresent();
  const [openedAt] = useState(present);
  const { seen: original, check } = useSeenRecord(opened, (entry) => [
    [t('form.person'), names[entry.personId]],
    [t('entry.date'), format.day(entry.date)],
    [t('entry.shift'), format.shift(entry)],
    [t('entry.amount'), format.money(entry.amountCents)],
    [t('review.statusFilter'), t(`status.${entry.status}`)],
    [t('form.noteName'), t('form.quoted', { text: entry.note })],
  ]);

  const context = { book, present, openedAt, original };
  const form = useSheetForm({
    defaultValues: valuesOf(opened ?? preset),
    refusalsOf: (values) =>
      readEntryValues(values, suggestionFor(values, context), context).refusals,
  });
  const { values, set } = form;
  const { dates, own } = values;
  const suggestion = suggestionFor(values, context);

  const setAll = (typed) => set({ typed, own: {} });
  const setOwn = (row, fields) => set({ own: { ...own, [row.key]: fields } });

  return {
    ...form,
    ...readEntryValues(values, suggestion, context),
    book,
    original,
    suggestion,
    checkSeen: (current) => check(current, (latest) => form.rebase(valuesOf(latest))),
    /** One shift for every day, or with null each day's usual one. */
    setAll,
    /** With null, leaves the row out. */
    setRow: (row, fields) => (values.several ? setOwn(row, fields) : setAll(fields)),
    toggleDay(day) {
      const others = dates.filter((ticked) => ticked !== day);
      set({
        dates: others.length < dates.length ? others : [...others, day],
        own: Object.fromEntries(Object.entries(own).filter(([key]) => !key.startsWith(day))),
      });
    },
  };
}
