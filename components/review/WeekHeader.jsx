// Heads a week's entries. For one person it shows the days worked, so that a gap stands out.
import { StyleSheet, View } from 'react-native';

import { palette } from '@/constants/palette';
import { PAGE_PADDING, shared, TARGET_SIZE } from '@/constants/styles';
import { useWords } from '@/hooks/useWords';
import { daysFrom } from '@/ledger/days';

import { Text } from '../Text';
import { Touchable } from '../taps/Touchable';
import { Tick } from './Tick';

function DayDots({ days, worked }) {
  const { format } = useWords();
  return (
    <View aria-hidden style={styles.dots}>
      {days.map((day) => (
        <Text
          key={day}
          kind="caption"
          color={worked.has(day) ? palette.onColor : palette.faint}
          style={[styles.dot, worked.has(day) && styles.worked]}
        >
          {format.dayAs('weekdayInitial', day)}
        </Text>
      ))}
    </View>
  );
}

/** With `onToggle`, it is a box that ticks the week. */
export function WeekHeader({ week, showsDays, isTicked, onToggle }) {
  const { t, format } = useWords();
  const range = format.dayRange(week.from, week.to);
  const days = daysFrom(week.from, 7);
  const worked = new Set(week.entries.map((entry) => entry.date));
  const names = days.filter((day) => worked.has(day)).map((day) => format.dayAs('weekday', day));
  const label = showsDays ? t('review.weekWorked', { range, days: names.join(', ') }) : range;

  const [Frame, behaviour] = onToggle
    ? [Touchable, { role: 'checkbox', 'aria-checked': isTicked, onPress: onToggle }]
    : [View, { role: 'heading', 'aria-level': 2, accessible: true }];
  return (
    <Frame testID="week-header" aria-label={label} style={styles.header} {...behaviour}>
      <View style={[shared.row, shared.shrink]}>
        {onToggle && <Tick isTicked={isTicked} />}
        <Text kind="label">{range}</Text>
      </View>
      {showsDays && <DayDots days={days} worked={worked} />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  header: {
    ...shared.spread,
    columnGap: 4,
    alignContent: 'center',
    minHeight: TARGET_SIZE,
    paddingHorizontal: PAGE_PADDING,
  },
  dots: { flexDirection: 'row', gap: 1 },
  dot: {
    minWidth: 18,
    paddingVertical: 1.5,
    textAlign: 'center',
    borderRadius: 10,
    overflow: 'hidden',
  },
  worked: { backgroundColor: palette.notice },
});
