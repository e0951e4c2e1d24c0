// The Export form: a range of days and a person, handed over as a CSV file.
import { entriesToExport, exportName, toCsv } from '@/ledger/csv';
import { checkDay } from '@/ledger/days';
import { attempt, Refusal } from '@/ledger/refusal';
import { shareCsv } from '@/services/sharing';

import { useIsWithheld } from './useBalances';
import { useNames } from './useNames';
import { useSheetForm } from './useSheetForm';
import { useBook, useIsPro } from './useStores';

export function useExportForm({ from, to }) {
  const book = useBook();
  const isWithheld = useIsWithheld();
  const names = useNames();
  const isPro = useIsPro();
  const form = useSheetForm({
    defaultValues: { from, to, personId: '' },
    refusalsOf(values) {
      const from = attempt(() => checkDay(values.from)).refusal;
      return from ? { from } : { to: attempt(() => entriesToExport(book, values)).refusal };
    },
  });

  const share = form.submit(async () => {
    const { values } = form;
    if (!isPro) throw new Refusal('needsPro');
    if (isWithheld) throw new Refusal('downloading');
    const csv = toCsv(book.people, entriesToExport(book, values));
    const name = exportName(values, names[values.personId]);
    await shareCsv(name, csv);
  });

  return { ...form, share, count: attempt(() => entriesToExport(book, form.values)).value?.length };
}
