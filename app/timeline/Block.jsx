// An entry on the grid: its shape, and over that its words and its target.
import { StyleSheet, View } from 'react-native';
import { Rect } from 'react-native-svg';

import { StatusTag } from '@/components/StatusTag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/taps/Touchable';
import { palette } from '@/constants/palette';
import { useWords } from '@/hooks/useWords';

import { FREE_LANE, LABELS_WIDTH, POINTS_PER_MINUTE } from './scale';

export function frameOf({ top, bottom, column, columns }, gridWidth) {
  const width = Math.max(0, gridWidth - LABELS_WIDTH - FREE_LANE) / columns;
  return {
    left: LABELS_WIDTH + column * width,
    top: top * POINTS_PER_MINUTE,
    width,
    height: (bottom - top) * POINTS_PER_MINUTE,
  };
}

export const BlockShape = ({ entry: { status }, frame }) => (
  <Rect
    x={frame.left + 1}
    y={frame.top + 1}
    width={Math.max(0, frame.width - 2)}
    height={frame.height - 2}
    rx={8}
    fill={palette[status]}
    stroke={palette[`${status}Text`]}
  />
);

export function BlockFace({ entry, frame, day, onOpen }) {
  const { t, format } = useWords();
  const times =
    entry.date === day
      ? format.times(entry)
      : t('timeline.tail', { end: format.time(entry.endTime) });
  const amount = format.money(entry.amountCents);
  // A block's height is its length of time, so its text grows only where there is room.
  const growth = frame.height >= 120 ? 2 : 1;
  return (
    <Touchable
      testID="timeline-block"
      aria-label={[times, amount, t(`status.${entry.status}`)].join(', ')}
      style={[styles.face, frame]}
      onPress={() => onOpen(entry)}
    >
      <Text kind="tag" numberOfLines={frame.height >= 60 ? 2 : 1} maxFontSizeMultiplier={growth}>
        {times}
      </Text>
      <View style={styles.figures}>
        <Text kind="caption" maxFontSizeMultiplier={growth}>
          {amount}
        </Text>
        <StatusTag status={entry.status} maxFontSizeMultiplier={growth} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  face: {
    // On Android, gestures look through a view that has no background at all.
    backgroundColor: palette.unseen,
    position: 'absolute',
    overflow: 'hidden',
    paddingHorizontal: 8,
    paddingVertical: 6,
  },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
});
