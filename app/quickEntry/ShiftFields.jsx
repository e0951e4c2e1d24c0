// When a shift ran, or just how long, with one-tap corrections.
import { StyleSheet, View } from 'react-native';

import { Chip, ChipLine } from '@/components/Chip';
import { Field } from '@/components/fields/Field';
import { PickerInput } from '@/components/fields/PickerInput';
import { TextField } from '@/components/fields/TextField';
import { Hint, Text } from '@/components/Text';
import { shared } from '@/constants/styles';
import { useShiftEditor } from '@/hooks/useShiftEditor';
import { useWords } from '@/hooks/useWords';
import { hoursHoldMinutes } from '@/ledger/duration';
import { commonShifts } from '@/ledger/habits';
import { shiftKey } from '@/ledger/shifts';

import { ModeSwitch } from './ModeSwitch';

const NUDGES = { shorter: -15, longer: 15 };
const MOST_OTHER_SHIFTS = 3;

function Times({ fields, editor, isInvalid }) {
  const { t } = useWords();
  const timeField = (name, onChange) => (
    <Field label={t(`entry.${name}`)} style={styles.half}>
      <PickerInput
        mode="time"
        label={t(`entry.${name}`)}
        testID={`entry-${name}`}
        value={fields[name]}
        startAt={fields.start}
        {...{ isInvalid, onChange }}
      />
    </Field>
  );
  return (
    <View style={shared.wrap}>
      {timeField('start', editor.setStart)}
      {timeField('end', (end) => editor.type({ end }))}
    </View>
  );
}

function Duration({ fields, editor }) {
  const { t } = useWords();
  const isSetAside = fields.minutes !== '' && hoursHoldMinutes(fields.hours);
  const numberField = (name, props) => (
    <TextField
      label={t(`entry.${name}`)}
      testID={`entry-${name}`}
      placeholder="0"
      selectTextOnFocus
      value={fields[name]}
      style={shared.fill}
      onChangeText={(text) => editor.type({ [name]: text })}
      {...props}
    />
  );
  return (
    <>
      <View style={shared.wrap}>
        {numberField('hours', { inputMode: 'decimal' })}
        {numberField('minutes', { inputMode: 'numeric', isSetAside })}
      </View>
      {isSetAside && <Hint testID="minutes-aside">{t('entry.minutesAside')}</Hint>}
    </>
  );
}

function Nudges({ editor, hasTimes }) {
  const { t } = useWords();
  const chip = (name, props) => (
    <Chip
      key={name}
      label={t(`entry.${name}`)}
      aria-label={t(`entry.${name}Label`)}
      testID={`entry-${name}`}
      {...props}
    />
  );
  return (
    <View style={styles.nudges}>
      <Hint style={styles.nudgesLabel}>{t(hasTimes ? 'entry.moveEnd' : 'entry.moveLength')}</Hint>
      {Object.entries(NUDGES).map(([name, minutes]) =>
        chip(name, {
          repeats: true,
          disabled: !editor.canNudge(minutes),
          onPress: () => editor.nudge(minutes),
        }),
      )}
      {hasTimes && chip('now', { disabled: !editor.canEndNow, onPress: editor.endNow })}
    </View>
  );
}

function OtherShifts({ form, shown, onTake }) {
  const { t, format } = useWords();
  const shifts = commonShifts(form.book, form.values.personId)
    .filter((shift) => !shown || shiftKey(shift) !== shiftKey(shown))
    .slice(0, MOST_OTHER_SHIFTS);
  if (shifts.length === 0) return null;
  return (
    <Field label={t('entry.otherShifts')}>
      <ChipLine>
        {shifts.map((shift) => (
          <Chip
            key={shiftKey(shift)}
            label={format.timesOrLength(shift)}
            testID="other-shift"
            onPress={() => onTake(shift)}
          />
        ))}
      </ChipLine>
    </Field>
  );
}

/** `row` is `{ date, fields, draft }`, and `onChange` gets its new fields. */
export function ShiftFields({ form, row, title, onChange }) {
  const editor = useShiftEditor(row, onChange);
  const { fields } = row;
  const error = form.errors.shift;
  const hasTimes = fields.mode === 'times';
  return (
    <>
      <Field error={error}>
        <View style={styles.heading}>
          <Text kind="label" testID="entry-source" style={styles.title}>
            {title}
          </Text>
          <ModeSwitch mode={fields.mode} onChange={editor.setMode} />
        </View>
        {hasTimes ? (
          <Times {...{ fields, editor }} isInvalid={Boolean(error)} />
        ) : (
          <Duration {...{ fields, editor }} />
        )}
      </Field>
      <Nudges {...{ editor, hasTimes }} />
      <OtherShifts form={form} shown={row.draft} onTake={editor.take} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { ...shared.spread, columnGap: 4, marginVertical: -4 },
  title: { flexGrow: 1, flexBasis: 110 },
  half: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
  nudges: { ...shared.wrap, justifyContent: 'flex-end', columnGap: 4, marginTop: -4 },
  nudgesLabel: { flexGrow: 1, flexBasis: 40 },
});
