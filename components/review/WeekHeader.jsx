// Heads a week's entries with what is outstanding in it. For one person it also shows the days
// worked, so that a gap stands out.
import { StyleSheet, View } from 'react-native';

import { palette } from '@/constants/palette';
import { PAGE_PADDING, shared, TARGET_SIZE } from '@/constants/styles';
import { useWords } from '@/hooks/useWords';
import { daysFrom } from '@/ledger/days';
import { daysOf, totalsOf } from '@/ledger/totals';

import { Touchable } from '../taps/Touchable';
import { Text } from '../Text';
import { Tick } from './Tick';

const DAY_OFF = '·';

/** With `onToggle`, it is a box that ticks the week. */
export function WeekHeader({ week, showsDays, isWithheld, isTicked, onToggle }) {
  const { t, format } = useWords();
  const range = format.dayRange(week.from, week.to);
  const { unpaid } = totalsOf(week.entries);
  const outstanding =
    unpaid.count > 0
      ? t('review.weekUnpaid', {
          length: format.length(unpaid.minutes),
          amount: format.money(unpaid.cents),
        })
      : t('review.settled');
  const standing = isWithheld ? t('sync.withheld') : outstanding;
  const worked = showsDays ? daysOf(week.entries) : [];
  const days = worked.map((day) => format.dayAs('weekday', day)).join(', ');

  const [Frame, behaviour] = onToggle
    ? [Touchable, { role: 'checkbox', 'aria-checked': isTicked, onPress: onToggle }]
    : [View, { role: 'heading', 'aria-level': 2, accessible: true }];
  return (
    <Frame
      testID="week-header"
      aria-label={t(showsDays ? 'review.weekWorked' : 'review.week', { range, standing, days })}
      style={styles.header}
      {...behaviour}
    >
      {onToggle && <Tick isTicked={isTicked} />}
      <View style={shared.fill}>
        <View style={shared.spread}>
          <Text kind="label">{range}</Text>
          {showsDays && (
            <Text kind="tag" color={palette.secondary} style={styles.days}>
              {daysFrom(week.from, 7)
                .map((day) =>
                  worked.includes(day) ? format.dayAs('weekdayInitial', day) : DAY_OFF,
                )
                .join(' ')}
            </Text>
          )}
        </View>
        <Text kind="caption" color={unpaid.count > 0 ? palette.unpaidText : palette.paidText}>
          {standing}
        </Text>
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  header: {
    ...shared.row,
    minHeight: TARGET_SIZE,
    paddingVertical: 4,
    paddingHorizontal: PAGE_PADDING,
  },
  days: { letterSpacing: 1 },
});
