// A day (`YYYY-MM-DD`) or a time (`HH:mm`), chosen with the system's picker. It may be empty.
import { palette } from '@/constants/palette';
import { shared } from '@/constants/styles';
import { useToday } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';
import { dayOf, EARLIEST_DAY, noonOf } from '@/ledger/days';
import { DEFAULT_START } from '@/ledger/habits';
import { minuteOf, timeOf } from '@/ledger/shifts';

import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useSystemPicker } from './useSystemPicker';

// Times are picked on a day when no zone changes its clocks, so that every time can be chosen.
const onPlainDay = (time) => new Date(2020, 0, 15, 0, minuteOf(time));

/** `mode` is date or time. An empty time opens at `startAt`. */
export function PickerInput({
  mode,
  label,
  value,
  startAt,
  max,
  isInvalid,
  onChange,
  style,
  testID,
}) {
  const { t, format } = useWords();
  const today = useToday();
  const pick = useSystemPicker();
  const isDate = mode === 'date';
  const shown = value ? (isDate ? format.day : format.time)(value) : t('form.choose');

  function open() {
    const options = isDate
      ? {
          value: noonOf(value || today),
          minimumDate: noonOf(EARLIEST_DAY),
          maximumDate: max && noonOf(max),
        }
      : { value: onPlainDay(value || startAt || DEFAULT_START) };
    pick(label, { mode, ...options }, (picked) => onChange((isDate ? dayOf : timeOf)(picked)));
  }

  return (
    <Touchable
      aria-label={label}
      aria-valuetext={shown}
      testID={testID}
      style={[shared.input, isInvalid && shared.invalid, style]}
      onPress={open}
    >
      <Text color={value ? palette.text : palette.faint}>{shown}</Text>
    </Touchable>
  );
}
