// The sheet for adding or editing a person.
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/Chip';
import { Field } from '@/components/fields/Field';
import { NoteField, TextField } from '@/components/fields/TextField';
import { Message } from '@/components/Message';
import { Sheet } from '@/components/overlay/Sheet';
import { shared } from '@/constants/styles';
import { usePersonForm } from '@/hooks/usePersonForm';
import { useCurrency, usePerson } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';
import { ROLES } from '@/ledger/records';

export default function PersonFormSheet({ route }) {
  const { t, format } = useWords();
  const currency = useCurrency();
  const form = usePersonForm(usePerson(route.params?.personId));
  const { person, values, errors } = form;

  return (
    <Sheet
      title={t(person ? 'personForm.editTitle' : 'people.add')}
      onClose={form.close}
      footer={
        <>
          <Message testID="save-error" text={form.failure} />
          <Button label={t('common.save')} testID="person-save" onPress={form.save} />
        </>
      }
    >
      <TextField
        label={t('personForm.name')}
        testID="person-name"
        autoCapitalize="words"
        autoCorrect={false}
        value={values.name}
        error={errors.name}
        onChangeText={(name) => form.set({ name })}
      />
      <Field label={t('personForm.role')}>
        <ChipGroup
          label={t('personForm.role')}
          options={ROLES.map((role) => ({
            value: role,
            label: t(`role.${role}`),
            testID: `role-${role}`,
          }))}
          value={values.role}
          onChange={(role) => form.set({ role })}
        />
      </Field>
      <TextField
        label={t('personForm.rate', { currency })}
        testID="person-rate"
        inputMode="decimal"
        placeholder={format.typed(0)}
        value={values.rate}
        error={errors.rate}
        onChangeText={(rate) => form.set({ rate })}
      />
      {form.keepingOldRate > 0 && (
        <Message
          kind="info"
          testID="keeping-rate"
          text={t('personForm.keepingRate', { count: form.keepingOldRate })}
        />
      )}
      <NoteField form={form} testID="person-note" />
      {person && (
        <View style={shared.spread}>
          <Button
            pill
            kind="link"
            icon="archive-outline"
            label={t(person.archived ? 'personForm.unarchive' : 'personForm.archive')}
            testID="person-archive"
            onPress={form.toggleArchived}
          />
          <Button
            pill
            kind="dangerLink"
            icon="trash-outline"
            label={t('common.delete')}
            testID="person-delete"
            onPress={form.remove}
          />
        </View>
      )}
    </Sheet>
  );
}
