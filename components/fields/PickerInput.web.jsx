// In the browser, days and times are its own `date` and `time` inputs.
import { StyleSheet, unstable_createElement } from 'react-native-web';

import { shared } from '@/constants/styles';

export const PickerInput = ({ mode, label, value, max, isInvalid, onChange, style, testID }) =>
  unstable_createElement('input', {
    type: mode,
    'aria-label': label,
    'aria-invalid': isInvalid,
    value,
    max,
    testID,
    onChange: (event) => onChange(event.target.value),
    style: [shared.input, shared.inputText, styles.input, isInvalid && shared.invalid, style],
  });

const styles = StyleSheet.create({
  input: {
    boxSizing: 'border-box',
    maxWidth: '100%',
    borderStyle: 'solid',
    paddingLeft: 10,
    paddingRight: 4,
  },
});
