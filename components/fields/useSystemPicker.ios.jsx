// iOS's picker is a view, which we show in a dialog: a calendar for days, wheels for times.
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { palette } from '@/constants/palette';
import { useAsk } from '@/hooks/useAsk';
import { useStores } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';

function Picker({ onTurn, ...options }) {
  const [value, setValue] = useState(options.value);
  const { region } = useStores();
  return (
    <DateTimePicker
      {...options}
      value={value}
      display={options.mode === 'date' ? 'inline' : 'spinner'}
      locale={options.mode === 'date' ? region.dateLocale : undefined}
      themeVariant="light"
      accentColor={palette.action}
      style={styles.picker}
      onValueChange={(event, picked) => {
        setValue(picked);
        onTurn(picked);
      }}
    />
  );
}

export function useSystemPicker() {
  const ask = useAsk();
  const { t } = useWords();
  return async (title, options, onPick) => {
    let picked = options.value;
    const body = <Picker {...options} onTurn={(value) => (picked = value)} />;
    if (await ask({ title, body, choices: [{ label: t('common.done'), value: true }] }))
      onPick(picked);
  };
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
