// The Person form: adding, editing, archiving and deleting.
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { entriesFor } from '@/ledger/book';
import { addPerson, deletePerson, editPerson } from '@/ledger/changes';
import { readRate } from '@/ledger/money';
import { attempt, Refusal } from '@/ledger/refusal';
import { readName, readNote } from '@/ledger/text';
import { totalsOf } from '@/ledger/totals';

import { useAsk } from './useAsk';
import { useIsWithheld } from './useBalances';
import { useNames } from './useNames';
import { useSeenRecord } from './useSeenRecord';
import { useSheetForm } from './useSheetForm';
import { useBook } from './useStores';
import { useWords } from './useWords';

const refusalsOf = ({ name, rate, note }) => ({
  name: attempt(() => readName(name)).refusal,
  rate: attempt(() => readRate(rate)).refusal,
  note: attempt(() => readNote(note)).refusal,
});

const fieldsOf = ({ name, role, rate, note }) => ({ name, role, rateCents: readRate(rate), note });

/** `opened` is the person being edited, if any. */
export function usePersonForm(opened) {
  const navigation = useNavigation();
  const { t, format } = useWords();
  const ask = useAsk();
  const book = useBook();
  const isWithheld = useIsWithheld();
  const names = useNames();
  const { seen: person, check } = useSeenRecord(
    opened,
    ({ name, role, rateCents, note, archived }) => [
      [t('personForm.name'), name],
      [t('personForm.role'), t(`role.${role}`)],
      [t('person.rate'), format.rate(rateCents)],
      [t('form.noteName'), t('form.quoted', { text: note })],
      [t('review.statusFilter'), t(archived ? 'people.archived' : 'people.active')],
    ],
  );
  const valuesOf = ({ name = '', role = 'nanny', rateCents, note = '' } = {}) => ({
    name,
    role,
    rate: rateCents ? format.typed(rateCents) : '',
    note,
  });
  const form = useSheetForm({ refusalsOf, defaultValues: valuesOf(opened) });
  const checkSeen = (current) => check(current, (latest) => form.rebase(valuesOf(latest)));

  const newRate = attempt(() => readRate(form.values.rate)).value;
  const keepingOldRate = useMemo(() => {
    if (!person || !newRate || newRate === person.rateCents) return 0;
    const keepsRate = (entry) => entry.status === 'unpaid' && entry.rateCentsSnapshot !== newRate;
    return entriesFor(book, person.id).filter(keepsRate).length;
  }, [book, person, newRate]);

  const action = (plan, noticeKey) => ({
    plan,
    notice: ([{ id, name }]) => t(noticeKey, { name: name === person?.name ? names[id] : name }),
    isFinal: !person,
    onSaved: () =>
      navigation.popTo('Tabs', { screen: 'PeopleTab', params: { screen: 'People', pop: true } }),
  });

  const edit = (changes, noticeKey) =>
    form.submit(({ book: current }) => {
      checkSeen(current);
      return action(editPerson(person, { ...fieldsOf(form.values), ...changes }), noticeKey);
    });
  const add = form.submit(() => action(addPerson(fieldsOf(form.values)), 'notice.personAdded'));
  // Archiving saves the fields too, so that nothing typed is lost.
  const toggleArchived = edit(
    { archived: !person?.archived },
    person?.archived ? 'notice.unarchived' : 'notice.archived',
  );

  async function remove({ book: current, hasChanged }) {
    // The question could not say what would go with them.
    if (isWithheld) throw new Refusal('downloading');
    checkSeen(current);
    const entries = entriesFor(current, person.id);
    const { paid, unpaid } = totalsOf(entries);
    const choice = await ask({
      title: t('personForm.deleteTitle'),
      hasChanged,
      message: t(entries.length > 0 ? 'personForm.deleteMessage' : 'personForm.deleteNoEntries', {
        name: names[person.id] ?? person.name,
        paid: t('personForm.paidEntries', { count: paid.count }),
        unpaid: t('personForm.unpaidEntries', { count: unpaid.count }),
        owed: format.money(unpaid.cents),
      }),
      choices: [
        { label: t('common.delete'), value: 'delete', kind: 'danger' },
        ...(person.archived ? [] : [{ label: t('personForm.archiveInstead'), value: 'archive' }]),
      ],
    });
    if (choice === 'archive') await toggleArchived();
    return (
      choice === 'delete' && {
        ...action(deletePerson(person, entries), 'notice.personDeleted'),
        asksAgain: true,
      }
    );
  }

  return {
    ...form,
    person,
    keepingOldRate,
    save: person ? edit({}, 'notice.personSaved') : add,
    toggleArchived,
    remove: () => form.run(remove),
  };
}
