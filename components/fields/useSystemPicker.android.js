// Android shows its picker as a dialog of its own, opened by a call.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import { useStores } from '@/hooks/useStores';

export function useSystemPicker() {
  const { region } = useStores();
  return (label, options, onPick) =>
    DateTimePickerAndroid.open({
      ...options,
      is24Hour: region.uses24hourClock,
      onValueChange: (event, picked) => onPick(picked),
    });
}
