// What every form in a sheet does: check its fields, run its action, and ask before closing.
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';

import { useAction } from './useAction';
import { useAsk } from './useAsk';
import { useWords } from './useWords';

/** `refusalsOf(values)` gives a `Refusal`, or nothing, under each field's name, top field first. */
export function useSheetForm({ defaultValues, refusalsOf }) {
  const navigation = useNavigation();
  const ask = useAsk();
  const { t, explain } = useWords();
  const { run, failure } = useAction({ isSheet: true });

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
  const { isDirty, isSubmitted, submitCount } = form.formState;
  // Each press of Save brings the first error into view again.
  const errors = Object.entries(form.formState.errors).map(([name, { message }], index) => [
    name,
    { message, revealKey: index === 0 ? submitCount : undefined },
  ]);

  function set(changes) {
    Object.entries(changes).forEach(([name, value]) =>
      form.setValue(name, value, { shouldDirty: true }),
    );
    // One field can clear another's error, so all are checked again.
    if (isSubmitted) form.trigger();
  }

  return {
    values,
    errors: Object.fromEntries(errors),
    failure,
    isSubmitted,
    run,
    /** Runs `decide` as `useAction` does, if every field is accepted. */
    submit: (decide) => form.handleSubmit(() => run(decide)),

    set,

    /** Gives the untouched fields new values, and keeps what was typed in the others. */
    rebase(defaults) {
      const before = form.formState.defaultValues;
      const typed = Object.entries(values).filter(
        ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name]),
      );
      form.reset(defaults);
      set(Object.fromEntries(typed));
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
