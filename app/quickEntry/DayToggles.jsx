// A calendar week of days to tick, with arrows to other weeks.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Stepper } from '@/components/Stepper';
import { Hint, Text } from '@/components/Text';
import { Touchable } from '@/components/taps/Touchable';
import { palette } from '@/constants/palette';
import { shared, TARGET_SIZE } from '@/constants/styles';
import { useToday, useWeekStart } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';
import { entriesBetween } from '@/ledger/book';
import {
  addDays,
  daysFrom,
  EARLIEST_DAY,
  firstDayOfWeek,
  isDay,
  lastLoggableDay,
} from '@/ledger/days';

function DayToggle({ day, isTicked, isLogged, ...props }) {
  const { t, format } = useWords();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isTicked}
      aria-label={isLogged ? t('entry.dayLogged', { day: format.day(day) }) : format.day(day)}
      testID={`day-${day}`}
      style={[styles.day, isTicked && shared.chosen, props.disabled && shared.pressed]}
      {...props}
    >
      <Text kind="caption">{format.dayAs('weekday', day)}</Text>
      <Text kind="strong">{Number(day.slice(8))}</Text>
      <View style={styles.marks}>
        {isTicked && <Icon name="checkmark" size={14} />}
        {isLogged && <Icon name="ellipse" size={8} color={palette.secondary} />}
      </View>
    </Touchable>
  );
}

export function DayToggles({ form }) {
  const { t, format } = useWords();
  const { book, suggestion } = form;
  const { personId, dates } = form.values;
  const today = useToday();
  const weekStart = useWeekStart();
  const [first, setFirst] = useState(() =>
    firstDayOfWeek(
      [...dates].sort().at(-1) ?? (isDay(suggestion.date) ? suggestion.date : today),
      weekStart,
    ),
  );
  const last = addDays(first, 6);
  const logged = new Set(entriesBetween(book, first, last, personId).map((entry) => entry.date));

  return (
    <>
      <Stepper
        unit="week"
        isFirst={first <= EARLIEST_DAY}
        isLast={last >= lastLoggableDay(today)}
        onStep={(step) => setFirst(addDays(first, 7 * step))}
      >
        <Text style={shared.centred}>{format.dayRange(first, last)}</Text>
      </Stepper>
      <View style={styles.days}>
        {daysFrom(first, 7).map((day) => (
          <DayToggle
            key={day}
            day={day}
            isTicked={dates.includes(day)}
            isLogged={logged.has(day)}
            disabled={day > lastLoggableDay(today)}
            onPress={() => form.toggleDay(day)}
          />
        ))}
      </View>
      {logged.size > 0 && <Hint>{t('entry.dotMeansLogged')}</Hint>}
    </>
  );
}

const styles = StyleSheet.create({
  // Seven full-size targets need the sheet's padding too on the narrowest phones.
  days: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    rowGap: 4,
    marginHorizontal: -20,
  },
  day: {
    minWidth: TARGET_SIZE,
    alignItems: 'center',
    paddingTop: 6,
    paddingHorizontal: 2,
    borderWidth: 1,
    borderRadius: 14,
    borderColor: palette.border,
    backgroundColor: palette.field,
  },
  marks: { flexDirection: 'row', alignItems: 'center', height: 18 },
});
