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

export function DateFields({ form }) {
  const { t } = useWords();
  const today = useToday();
  const { several } = form.values;
  const { date } = form.suggestion;
  const near = { today, yesterday: addDays(today, -1) };
  const nearName = Object.keys(near).find((name) => near[name] === date);
  const other = nearName === 'today' ? 'yesterday' : 'today';

  return (
    <Field error={form.errors.date}>
      <View style={[shared.spread, !form.original && styles.heading]}>
        <Text kind="label" testID="entry-day">
          {t(several ? 'entry.days' : `entry.dateIs.${nearName ?? 'other'}`)}
        </Text>
        {!form.original && (
          <Button
            pill
            kind="link"
            icon="calendar-outline"
            label={t(several ? 'entry.oneDay' : 'entry.severalDays')}
            testID="entry-several"
            onPress={() => form.set({ several: !several })}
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
            onChange={(day) => form.set({ date: day })}
          />
          <Chip
            label={t(`entry.${other}`)}
            testID={`entry-${other}`}
            onPress={() => form.set({ date: near[other] })}
          />
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  // The link's target reaches into the gap above, so that the label sits as close as the others.
  heading: { marginTop: -12, marginBottom: -4 },
});
