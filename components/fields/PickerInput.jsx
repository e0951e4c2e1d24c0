// A day (`YYYY-MM-DD`) or a time (`HH:mm`), chosen with the system's picker. It may be empty.
import { palette } from '@/constants/palette';
import { shared } from '@/constants/styles';
import { useToday } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';
import { dayOf, EARLIEST_DAY, noonOf } from '@/ledger/days';
import { DEFAULT_START } from '@/ledger/habits';

import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useSystemPicker } from './useSystemPicker';

// Times are picked in UTC. No clock change skips one there, and Hermes and the picker, which can
// disagree about a zone's past offsets, cannot disagree about it.
const timeOptions = (time) => ({ value: new Date(`2020-01-15T${time}:00Z`), timeZoneName: 'UTC' });
const pickedTime = (moment) => moment.toISOString().slice(11, 16);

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
      : timeOptions(value || startAt || DEFAULT_START);
    pick(label, { mode, ...options }, (picked) => onChange((isDate ? dayOf : pickedTime)(picked)));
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
