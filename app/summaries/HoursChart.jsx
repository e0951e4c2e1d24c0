// Hours as bars, with labelled axes and the same figures in words for a screen reader.
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';

import { Hint, Text } from '@/components/Text';
import { palette } from '@/constants/palette';
import { fonts, shared } from '@/constants/styles';
import { useWords } from '@/hooks/useWords';

const PLOT = { left: 48, top: 10, height: 140, below: 24 };
const STEPS = [0, 1, 2, 3, 4];
const ROUND_HOURS = [1, 2, 3, 4, 5, 6, 10, 20, 25, 50, 75, 100];

const BAR_NAMES = { week: 'weekday', month: 'date', year: 'month' };

const AxisLabel = (props) => (
  <SvgText fontSize={12} fontFamily={fonts.regular} fill={palette.secondary} {...props} />
);

export function HoursChart({ unit, bars }) {
  const { t, format } = useWords();
  const [width, setWidth] = useState(0);
  const perStep = Math.max(...bars.map((bar) => bar.minutes)) / 60 / STEPS.at(-1);
  const stepMinutes =
    60 * (ROUND_HOURS.find((hours) => hours >= perStep) ?? Math.ceil(perStep / 100) * 100);
  const yOf = (minutes) => PLOT.top + PLOT.height * (1 - minutes / stepMinutes / STEPS.at(-1));
  const slot = Math.max(0, width - PLOT.left) / bars.length;

  function labelOf(day, index) {
    if (unit === 'month') return index % 7 === 0 ? String(index + 1) : '';
    return format.dayAs(unit === 'week' ? 'weekday' : 'monthInitial', day);
  }
  const inWords = bars
    .filter((bar) => bar.minutes > 0)
    .map(({ day, minutes }) => `${format.dayAs(BAR_NAMES[unit], day)}: ${format.length(minutes)}`);

  return (
    <View style={shared.lines} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Text kind="strong">{t(`summaries.chart.${unit}`)}</Text>
      <View
        accessible
        role="img"
        testID="chart"
        aria-label={inWords.join(', ') || t('summaries.empty')}
      >
        <Svg aria-hidden width="100%" height={PLOT.top + PLOT.height + PLOT.below}>
          {STEPS.map((step) => {
            const y = yOf(step * stepMinutes);
            return (
              <G key={step}>
                <Line x1={PLOT.left} x2="100%" y1={y} y2={y} stroke={palette.rule} />
                <AxisLabel x={PLOT.left - 6} y={y + 4} textAnchor="end">
                  {format.length(step * stepMinutes)}
                </AxisLabel>
              </G>
            );
          })}
          {bars.map(({ day, minutes }, index) => (
            <G key={day}>
              <Rect
                x={PLOT.left + slot * (index + 0.15)}
                y={yOf(minutes)}
                width={slot * 0.7}
                height={yOf(0) - yOf(minutes)}
                rx={2}
                fill={palette.pay}
              />
              <AxisLabel x={PLOT.left + slot * (index + 0.5)} y={yOf(0) + 18} textAnchor="middle">
                {labelOf(day, index)}
              </AxisLabel>
            </G>
          ))}
        </Svg>
      </View>
      {inWords.length === 0 && <Hint>{t('summaries.empty')}</Hint>}
    </View>
  );
}
