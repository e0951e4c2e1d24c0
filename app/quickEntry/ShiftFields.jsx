// When a shift ran, or just how long, with one-tap corrections.
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '@/components/Chip';
import { Field } from '@/components/fields/Field';
import { PickerInput } from '@/components/fields/PickerInput';
import { TextField } from '@/components/fields/TextField';
import { shared } from '@/constants/styles';
import { useWords } from '@/hooks/useWords';
import { commonLengths } from '@/ledger/habits';

const MODES = ['times', 'duration'];
const NUDGES = { shorter: -15, longer: 15 };

export function ShiftFields({ form }) {
  const { t, format } = useWords();
  const { book, values, errors } = form;

  const timeField = (name) => (
    <Field label={t(`entry.${name}`)} style={styles.half}>
      <PickerInput
        mode="time"
        label={t(`entry.${name}`)}
        testID={`entry-${name}`}
        value={values[name]}
        startAt={values.start}
        isInvalid={Boolean(errors.shift)}
        onChange={(time) => form.setShift({ [name]: time })}
      />
    </Field>
  );
  const numberField = (name, inputMode, onChangeText) => (
    <TextField
      key={name}
      label={t(`entry.${name}`)}
      testID={`entry-${name}`}
      placeholder="0"
      selectTextOnFocus
      value={values[name]}
      style={styles.typedHalf}
      {...{ inputMode, onChangeText }}
    />
  );

  return (
    <>
      <ChipGroup
        label={t('entry.mode')}
        options={MODES.map((mode) => ({
          value: mode,
          label: t(`entry.by.${mode}`),
          testID: `entry-by-${mode}`,
        }))}
        value={values.mode}
        onChange={form.setMode}
      />
      <Field error={errors.shift}>
        <View style={shared.wrap}>
          {values.mode === 'times'
            ? timeField('start')
            : numberField('hours', 'decimal', form.setHours)}
          {values.mode === 'times'
            ? timeField('end')
            : numberField('minutes', 'numeric', (minutes) => form.setShift({ minutes }))}
        </View>
      </Field>
      <View style={styles.nudges}>
        {Object.entries(NUDGES).map(([name, minutes]) => (
          <Chip
            key={name}
            label={t(`entry.${name}`)}
            aria-label={t(`entry.${name}Label`)}
            testID={`entry-${name}`}
            repeats
            disabled={!form.canNudge(minutes)}
            onPress={() => form.nudge(minutes)}
          />
        ))}
      </View>
      <ChipGroup
        label={t('entry.usualLengths')}
        options={commonLengths(book, values.personId).map((minutes) => ({
          value: minutes,
          label: format.length(minutes),
          testID: `length-${minutes}`,
        }))}
        value={form.length}
        onChange={form.setLength}
      />
    </>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
  typedHalf: { flex: 1 },
  nudges: { ...shared.wrap, justifyContent: 'flex-end', marginTop: -4 },
});
