// What every form in a sheet does: check its fields, show a failed save, and ask before closing.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useAsk } from './useAsk';
import { useWords } from './useWords';

/** `refusalsOf(values)` gives a `Refusal`, or nothing, under each field's name. */
export function useSheetForm({ defaultValues, refusalsOf }) {
  const navigation = useNavigation();
  const ask = useAsk();
  const { t, explain } = useWords();
  const [failure, setFailure] = useState(null);

  const refused = (values) => Object.entries(refusalsOf(values)).filter(([, refusal]) => refusal);
  const form = useForm({
    defaultValues,
    resolver(values) {
      const errors = refused(values).map(([name, refusal]) => [
        name,
        { type: refusal.code, message: explain(refusal) },
      ]);
      return { values, errors: Object.fromEntries(errors) };
    },
  });
  const values = useWatch({ control: form.control });
  const { errors, isDirty, isSubmitted } = form.formState;

  /** Wraps an action so that its failure is shown in the sheet, with the fields as they were. */
  const guarded =
    (action) =>
    async (...args) => {
      setFailure(null);
      await action(...args).catch((error) => setFailure(explain(error)));
    };

  return {
    values,
    errors,
    failure,
    isSubmitted,
    guarded,
    // Only a refused form goes through `handleSubmit`, which redraws every field twice.
    submit: (save) => () =>
      refused(values).length > 0 ? form.handleSubmit(guarded(save))() : guarded(save)(values),

    set(changes) {
      Object.entries(changes).forEach(([name, value]) =>
        form.setValue(name, value, { shouldDirty: true }),
      );
      // One field can clear another's error, so all are checked again.
      if (isSubmitted) form.trigger();
    },

    async close() {
      const question = {
        title: t('form.discardTitle'),
        message: t('form.discardMessage'),
        choices: [{ label: t('form.discard'), value: true, kind: 'danger' }],
        cancelLabel: t('form.keepEditing'),
      };
      if (!isDirty || (await ask(question))) navigation.goBack();
    },
  };
}
