// A person's day on a 24-hour grid. Selecting a span on it opens Quick entry.
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { PickerInput } from '@/components/fields/PickerInput';
import { Page } from '@/components/page/Page';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import { palette } from '@/constants/palette';
import { PAGE_PADDING, shared } from '@/constants/styles';
import { useNames } from '@/hooks/useNames';
import { useBook, usePerson, useToday, useWhyNoTime } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';
import { addDays, checkLoggableDay, EARLIEST_DAY, lastLoggableDay } from '@/ledger/days';
import { attempt } from '@/ledger/refusal';
import { minuteOf } from '@/ledger/shifts';
import { usualStart } from '@/ledger/suggestions';
import { layOutDay, shiftOfSpan } from '@/ledger/timeline';
import { totalsOf } from '@/ledger/totals';

import { PersonGone } from '../people/PersonGone';
import { DayGrid } from './DayGrid';
import { SHORTEST_BLOCK_MINUTES } from './scale';

export default function TimelineScreen({ navigation, route }) {
  const { personId } = route.params;
  const { t, format, explain } = useWords();
  const book = useBook();
  const today = useToday();
  const person = usePerson(personId);
  const name = useNames()[personId];
  const whyNoTime = useWhyNoTime(personId);
  const [{ day, typed }, setDay] = useState({ day: today, typed: today });
  if (!person) return <PersonGone />;

  // A browser's date input passes through other dates while it is typed into.
  const refusalOf = (date) => attempt(() => checkLoggableDay(date, today)).refusal;
  const goTo = (date) => setDay({ day: refusalOf(date) ? day : date, typed: date });
  const { entries, blocks, untimed } = layOutDay(book, personId, day, SHORTEST_BLOCK_MINUTES);
  const { minutes, cents } = totalsOf(entries).all;
  const open = (entry) => navigation.navigate('Entry', { entryId: entry.id });
  const log = (span) =>
    navigation.navigate('Entry', { personId, date: day, shift: shiftOfSpan(span) });

  function whyLocked() {
    if (whyNoTime) return t(`refusal.${whyNoTime}`);
    return typed === day ? undefined : explain(refusalOf(typed));
  }

  return (
    <Page
      hasBack
      title={name}
      action={
        <Chip
          label={t('entry.today')}
          testID="timeline-today"
          disabled={typed === today}
          onPress={() => goTo(today)}
        />
      }
    >
      <View style={styles.controls}>
        <Stepper
          unit="day"
          isFirst={day <= EARLIEST_DAY}
          isLast={day >= lastLoggableDay(today)}
          onStep={(step) => goTo(addDays(day, step))}
        >
          <PickerInput
            mode="date"
            label={t('entry.date')}
            testID="timeline-date"
            value={typed}
            max={lastLoggableDay(today)}
            onChange={goTo}
          />
        </Stepper>
        <Text kind="label" testID="day-total" maxFontSizeMultiplier={1.5} style={shared.centred}>
          {t(minutes > 0 ? 'timeline.dayTotal' : 'timeline.dayEmpty', {
            weekday: format.dayAs('weekdayName', day),
            length: format.length(minutes),
            amount: format.money(cents),
          })}
        </Text>
        {untimed.length > 0 && (
          <ScrollView horizontal contentContainerStyle={styles.untimed}>
            {untimed.map((entry) => (
              <Chip
                key={entry.id}
                testID="untimed-entry"
                label={t('timeline.untimed', {
                  length: format.length(entry.minutes),
                  amount: format.money(entry.amountCents),
                  status: t(`status.${entry.status}`),
                })}
                style={{ backgroundColor: palette[entry.status] }}
                onPress={() => open(entry)}
              />
            ))}
          </ScrollView>
        )}
      </View>
      <DayGrid
        day={day}
        blocks={blocks}
        rateCents={person.rateCents}
        usualStartMinute={minuteOf(usualStart(book, personId, day))}
        lockedText={whyLocked()}
        onOpen={open}
        onSelect={log}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 8 },
  untimed: { ...shared.row, paddingHorizontal: PAGE_PADDING },
});
