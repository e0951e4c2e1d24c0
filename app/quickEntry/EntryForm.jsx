// Quick entry: logs a shift or several, or edits one.
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { NoteField } from '@/components/fields/TextField';
import { Message } from '@/components/Message';
import { Sheet } from '@/components/overlay/Sheet';
import { useMarkQuestions } from '@/components/review/useMarkQuestions';
import { shared } from '@/constants/styles';
import { useEntryForm } from '@/hooks/useEntryForm';
import { useEntrySaving } from '@/hooks/useEntrySaving';
import { useWords } from '@/hooks/useWords';

import { DateFields } from './DateFields';
import { EntryRemarks } from './EntryRemarks';
import { EntrySum } from './EntrySum';
import { OneShift } from './OneShift';
import { PersonAndRate } from './PersonAndRate';
import { SeveralShifts } from './SeveralShifts';

export function EntryForm({ opened, preset }) {
  const { t } = useWords();
  const form = useEntryForm(opened, preset);
  const { save, savePaid, remove } = useEntrySaving(form, useMarkQuestions().markDrafts);
  const { original } = form;

  return (
    <Sheet
      tall
      title={t(original ? 'entry.editTitle' : 'entry.logTime')}
      onClose={form.close}
      summary={
        <>
          <EntryRemarks form={form} />
          <EntrySum form={form} />
        </>
      }
      footer={
        <>
          <Message testID="save-error" text={form.failure} />
          <View style={shared.wrap}>
            {!original && (
              <Button
                pill
                kind="payLink"
                label={t('entry.saveAndMarkPaid')}
                testID="entry-save-paid"
                onPress={savePaid}
              />
            )}
            <Button
              label={t('common.save')}
              testID="entry-save"
              style={shared.grow}
              onPress={save}
            />
          </View>
        </>
      }
    >
      <PersonAndRate form={form} />
      {original?.status === 'paid' && <Message kind="info" text={t('entry.staysPaid')} />}
      <DateFields form={form} />
      {form.values.several ? <SeveralShifts form={form} /> : <OneShift form={form} />}
      <NoteField form={form} testID="entry-note" />
      {original && (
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
