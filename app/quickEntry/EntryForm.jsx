// Quick entry: logs a shift, or edits one.
import { Button } from '@/components/Button';
import { ChipGroup, personOptions } from '@/components/Chip';
import { NoteField } from '@/components/fields/TextField';
import { Message } from '@/components/Message';
import { Sheet } from '@/components/overlay/Sheet';
import { Text } from '@/components/Text';
import { shared } from '@/constants/styles';
import { useEntryForm } from '@/hooks/useEntryForm';
import { useEntrySaving } from '@/hooks/useEntrySaving';
import { useIsPro } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';
import { whyNoTime } from '@/ledger/access';

import { DateFields } from './DateFields';
import { ShiftFields } from './ShiftFields';
import { EntrySum } from './EntrySum';

export function EntryForm({ original, preset }) {
  const { t } = useWords();
  const isPro = useIsPro();
  const form = useEntryForm(original, preset);
  const { save, remove } = useEntrySaving(form, original);
  const { book } = form;
  const people = book.people.filter(
    ({ id }) => id === original?.personId || !whyNoTime(book, isPro, id),
  );
  const isOnlyPerson = people.length === 1 && people[0].id === form.values.personId;

  return (
    <Sheet
      tall
      title={t(original ? 'entry.editTitle' : 'entry.logTime')}
      onClose={form.close}
      summary={<EntrySum form={form} original={original} />}
      footer={
        <>
          <Message testID="save-error" text={form.failure} />
          <Button label={t('common.save')} testID="entry-save" onPress={save} />
        </>
      }
    >
      {isOnlyPerson ? (
        <Text kind="strong" style={shared.centred}>
          {people[0].name}
        </Text>
      ) : (
        <ChipGroup
          label={t('form.person')}
          options={personOptions(people)}
          value={form.values.personId}
          onChange={(personId) => form.setContext({ personId })}
        />
      )}
      {original?.status === 'paid' && <Message kind="info" text={t('entry.staysPaid')} />}
      <DateFields form={form} allowsSeveral={!original} />
      <ShiftFields form={form} />
      <NoteField form={form} testID="entry-note" />
      {original?.status === 'unpaid' && (
        <Button
          pill
          kind="dangerLink"
          icon="trash-outline"
          label={t('entry.delete')}
          testID="entry-delete"
          onPress={remove}
        />
      )}
    </Sheet>
  );
}
