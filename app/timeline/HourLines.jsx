// The grid's hours, and the line at the present time.
import { memo } from 'react';
import { Circle, G, Line, Text } from 'react-native-svg';

import { palette } from '@/constants/palette';
import { fonts } from '@/constants/styles';
import { useLedger } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';
import { minuteOf, timeAt } from '@/ledger/shifts';

import { LABELS_WIDTH, POINTS_PER_MINUTE } from './scale';

const HOURS = Array.from({ length: 25 }, (_, hour) => hour * 60);

export const HourLines = memo(function HourLines() {
  const { format } = useWords();
  return HOURS.map((minute) => {
    const y = minute * POINTS_PER_MINUTE;
    return (
      <G key={minute}>
        <Line x1={LABELS_WIDTH} x2="100%" y1={y} y2={y} stroke={palette.border} />
        <Text
          x={LABELS_WIDTH - 8}
          y={y + 4}
          textAnchor="end"
          fontSize={12}
          fontFamily={fonts.regular}
          fill={palette.secondary}
        >
          {format.hour(timeAt(minute))}
        </Text>
      </G>
    );
  });
});

export function NowLine({ day }) {
  const time = useLedger(({ present }) => present.today === day && present.time);
  if (!time) return null;
  const y = minuteOf(time) * POINTS_PER_MINUTE;
  return (
    <G testID="now-line">
      <Line x1={LABELS_WIDTH} x2="100%" y1={y} y2={y} stroke={palette.error} strokeWidth={2} />
      <Circle cx={LABELS_WIDTH} cy={y} r={4} fill={palette.error} />
    </G>
  );
}
