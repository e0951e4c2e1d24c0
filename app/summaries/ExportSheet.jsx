// The sheet that exports a range of days as a CSV file.
import { Button } from '@/components/Button';
import { Field } from '@/components/fields/Field';
import { PickerInput } from '@/components/fields/PickerInput';
import { Message } from '@/components/Message';
import { Sheet } from '@/components/overlay/Sheet';
import { PersonChips } from '@/components/PersonChips';
import { useExportForm } from '@/hooks/useExportForm';
import { usePeople } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';

export default function ExportSheet({ navigation, route }) {
  const { t } = useWords();
  const people = usePeople();
  const form = useExportForm(route.params);

  const dayField = (name) => (
    <Field label={t(`export.${name}`)} error={form.errors[name]}>
      <PickerInput
        mode="date"
        label={t(`export.${name}`)}
        testID={`export-${name}`}
        value={form.values[name]}
        isInvalid={Boolean(form.errors[name])}
        onChange={(day) => form.set({ [name]: day })}
      />
    </Field>
  );

  return (
    <Sheet
      title={t('export.title')}
      onClose={() => navigation.goBack()}
      footer={
        <>
          <Message testID="save-error" text={form.failure} />
          <Button
            icon="share-outline"
            label={t('export.share')}
            testID="export-share"
            onPress={form.share}
          />
        </>
      }
    >
      {dayField('from')}
      {dayField('to')}
      <Field label={t('form.person')}>
        <PersonChips
          everyone
          people={people}
          value={form.values.personId}
          onChange={(personId) => form.set({ personId })}
        />
      </Field>
      <Message
        kind="info"
        testID="export-count"
        text={form.count && t('export.count', { count: form.count })}
      />
    </Sheet>
  );
}
