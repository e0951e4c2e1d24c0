// A day (`YYYY-MM-DD`) or a time (`HH:mm`), chosen with the system's picker. It may be empty.
import { palette } from '@/constants/palette';
import { shared } from '@/constants/styles';
import { useToday } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';
import { EARLIEST_DAY } from '@/ledger/days';
import { DEFAULT_START } from '@/ledger/suggestions';

import { Text } from '../Text';
import { Touchable } from '../taps/Touchable';
import { useSystemPicker } from './useSystemPicker';

// Days and times are picked in UTC. No clock change skips a time there, and Hermes and the picker,
// which can disagree about the device's zone, cannot disagree about it.
const momentOf = (day, time = '12:00') => new Date(`${day}T${time}:00Z`);
const ANY_DAY = '2020-01-15';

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
          value: momentOf(value || today),
          minimumDate: momentOf(EARLIEST_DAY),
          maximumDate: max && momentOf(max),
        }
      : { value: momentOf(ANY_DAY, value || startAt || DEFAULT_START) };
    pick(label, { mode, timeZoneName: 'UTC', ...options }, (picked) => {
      const text = picked.toISOString();
      onChange(isDate ? text.slice(0, 10) : text.slice(11, 16));
    });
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
