// Seven dated toggles for logging one shift on several days, with arrows to other weeks.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Stepper } from '@/components/Stepper';
import { Hint, Text } from '@/components/Text';
import { Touchable } from '@/components/taps/Touchable';
import { palette } from '@/constants/palette';
import { shared, TARGET_SIZE } from '@/constants/styles';
import { useToday } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';
import { entriesBetween } from '@/ledger/book';
import { addDays, daysFrom, lastLoggableDay } from '@/ledger/days';

function DayToggle({ day, isTicked, isLogged, onPress }) {
  const { t, format } = useWords();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isTicked}
      aria-label={isLogged ? t('entry.dayLogged', { day: format.day(day) }) : format.day(day)}
      testID={`day-${day}`}
      style={[styles.day, isTicked && shared.chosen]}
      onPress={onPress}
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
  const { book } = form;
  const today = useToday();
  const [last, setLast] = useState(today);
  const first = addDays(last, -6);
  const { personId, dates } = form.values;
  const logged = new Set(entriesBetween(book, first, last, personId).map((entry) => entry.date));
  const elsewhere = dates.filter((day) => day < first || day > last).sort();

  return (
    <>
      <Stepper
        unit="week"
        isLast={last >= lastLoggableDay(today)}
        onStep={(step) => setLast(addDays(last, 7 * step))}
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
            onPress={() => form.toggleDay(day)}
          />
        ))}
      </View>
      {logged.size > 0 && <Hint>{t('entry.dotMeansLogged')}</Hint>}
      {elsewhere.length > 0 && (
        <Hint>{t('entry.alsoTicked', { days: elsewhere.map(format.day).join('; ') })}</Hint>
      )}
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
