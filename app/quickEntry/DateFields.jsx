// The day of a shift, or its several days.
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/fields/Field';
import { PickerInput } from '@/components/fields/PickerInput';
import { Text } from '@/components/Text';
import { shared } from '@/constants/styles';
import { useToday } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';
import { addDays, lastLoggableDay } from '@/ledger/days';

import { DayToggles } from './DayToggles';

export function DateFields({ form, allowsSeveral }) {
  const { t } = useWords();
  const today = useToday();
  const { several, date } = form.values;
  const dayChip = (name, day) => (
    <Chip
      label={t(`entry.${name}`)}
      testID={`entry-${name}`}
      chosen={date === day}
      onPress={() => form.setContext({ date: day })}
    />
  );

  return (
    <Field error={form.errors.date}>
      <View style={[shared.spread, allowsSeveral && styles.heading]}>
        <Text kind="label">{t(several ? 'entry.days' : 'entry.date')}</Text>
        {allowsSeveral && (
          <Button
            pill
            kind="link"
            icon="calendar-outline"
            label={t(several ? 'entry.oneDay' : 'entry.severalDays')}
            testID="entry-several"
            onPress={() => form.setContext({ several: !several })}
          />
        )}
      </View>
      {several ? (
        <DayToggles form={form} />
      ) : (
        <View style={shared.wrap}>
          <PickerInput
            mode="date"
            label={t('entry.date')}
            testID="entry-date"
            value={date}
            max={lastLoggableDay(today)}
            isInvalid={Boolean(form.errors.date)}
            style={shared.grow}
            onChange={(day) => form.setContext({ date: day })}
          />
          <View role="radiogroup" aria-label={t('entry.date')} style={[shared.wrap, shared.shrink]}>
            {dayChip('today', today)}
            {dayChip('yesterday', addDays(today, -1))}
          </View>
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  // The link's target reaches into the gap above, so that the label sits as close as the others.
  heading: { marginTop: -12, marginBottom: -4 },
});
