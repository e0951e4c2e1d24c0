// The Person form: adding, editing, archiving and deleting.
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { addPerson, deletePerson, editPerson } from '@/ledger/changes';
import { readRate } from '@/ledger/money';
import { attempt } from '@/ledger/refusal';
import { readName, readNote } from '@/ledger/text';

import { useAsk } from './useAsk';
import { useSheetForm } from './useSheetForm';
import { useBook } from './useStores';
import { useWords } from './useWords';

const refusalsOf = ({ name, rate, note }) => ({
  name: attempt(() => readName(name)).refusal,
  rate: attempt(() => readRate(rate)).refusal,
  note: attempt(() => readNote(note)).refusal,
});

const fieldsOf = ({ name, role, rate, note }) => ({ name, role, rateCents: readRate(rate), note });

/** `person` is the one being edited, as they were when the form opened. */
export function usePersonForm(person) {
  const navigation = useNavigation();
  const { t, format } = useWords();
  const ask = useAsk();
  const book = useBook();
  const form = useSheetForm({
    refusalsOf,
    defaultValues: {
      name: person?.name ?? '',
      role: person?.role ?? 'nanny',
      rate: person ? format.typed(person.rateCents) : '',
      note: person?.note ?? '',
    },
  });

  const newRate = attempt(() => readRate(form.values.rate)).value;
  const keepingOldRate = useMemo(() => {
    if (!person || !newRate || newRate === person.rateCents) return 0;
    const keepsRate = ({ personId, status, rateCentsSnapshot }) =>
      personId === person.id && status === 'unpaid' && rateCentsSnapshot !== newRate;
    return book.entries.filter(keepsRate).length;
  }, [book, person, newRate]);

  const action = (plan, noticeKey) => ({
    plan,
    notice: ([{ name }]) => t(noticeKey, { name }),
    isFinal: !person,
    onSaved: () =>
      navigation.popTo('Tabs', { screen: 'PeopleTab', params: { screen: 'People', pop: true } }),
  });

  const save = form.submit(() =>
    person
      ? action(editPerson(person.id, fieldsOf(form.values)), 'notice.personSaved')
      : action(addPerson(fieldsOf(form.values)), 'notice.personAdded'),
  );

  // Archiving saves the fields too, so that nothing typed is lost.
  const toggleArchived = form.submit(() =>
    action(
      editPerson(person.id, { ...fieldsOf(form.values), archived: !person.archived }),
      person.archived ? 'notice.unarchived' : 'notice.archived',
    ),
  );

  const remove = () =>
    form.run(async () => {
      const totals = book.totals[person.id];
      const choice = await ask({
        title: t('personForm.deleteTitle'),
        message: totals?.all.count
          ? t('personForm.deleteMessage', {
              name: person.name,
              paid: t('personForm.paidEntries', { count: totals.paid.count }),
              unpaid: t('personForm.unpaidEntries', { count: totals.unpaid.count }),
              owed: format.money(totals.unpaid.cents),
            })
          : t('personForm.deleteNoEntries', { name: person.name }),
        choices: [
          { label: t('common.delete'), value: 'delete', kind: 'danger' },
          ...(person.archived ? [] : [{ label: t('personForm.archiveInstead'), value: 'archive' }]),
        ],
      });
      if (choice === 'archive') await toggleArchived();
      return choice === 'delete' && action(deletePerson(person.id), 'notice.personDeleted');
    });

  return { ...form, keepingOldRate, save, toggleArchived, remove };
}
