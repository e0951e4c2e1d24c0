// An entry on the grid: a shape as long as it lasted, and over that its words and its target.
import { StyleSheet, View } from 'react-native';
import { Rect } from 'react-native-svg';

import { StatusTag } from '@/components/StatusTag';
import { Touchable } from '@/components/taps/Touchable';
import { Text } from '@/components/Text';
import { palette } from '@/constants/palette';
import { useWords } from '@/hooks/useWords';

import { FREE_LANE, LABELS_WIDTH, POINTS_PER_MINUTE } from './scale';

const LINE = 15;
const NARROW = 140;

/** The block's `target` and `shape`, in points. */
export function framesOf({ start, end, top, bottom, column, columns }, gridWidth) {
  const width = Math.max(0, gridWidth - LABELS_WIDTH - FREE_LANE) / columns;
  const frame = (from, to) => ({
    left: LABELS_WIDTH + column * width,
    top: from * POINTS_PER_MINUTE,
    width,
    height: (to - from) * POINTS_PER_MINUTE,
  });
  return { target: frame(top, bottom), shape: frame(start, end) };
}

export const BlockShape = ({ entry: { status }, shape }) => (
  <Rect
    testID="block-shape"
    x={shape.left + 1}
    y={shape.top + 0.5}
    width={Math.max(0, shape.width - 2)}
    height={Math.max(1, shape.height - 1)}
    rx={Math.min(8, shape.height / 2)}
    fill={palette[status]}
    stroke={palette[`${status}Text`]}
  />
);

/** How far down the target the words begin: inside the shape, or beside one too thin for them. */
function wordsTop(target, shape, height) {
  const above = shape.top - target.top;
  if (shape.height >= height) return above + Math.min(6, (shape.height - height) / 2);
  if (target.height - above - shape.height >= height) return above + shape.height;
  return Math.max(0, above - height);
}

export function BlockFace({ entry, isTail, target, shape, onOpen }) {
  const { t, format } = useWords();
  const isNarrow = target.width < NARROW;
  const [start, end] = [entry.startTime, entry.endTime].map(format.time);
  const times = isTail ? t('timeline.tail', { end }) : format.times(entry);
  // The whole amount counts on the day that the shift began.
  const amount = !isTail && format.money(entry.amountCents);
  // A block's height is its length of time, so its text grows only where there is room.
  const growth = shape.height >= 120 && !isNarrow ? 2 : 1;
  return (
    <Touchable
      testID="timeline-block"
      aria-label={[times, amount, t(`status.${entry.status}`)].filter(Boolean).join(', ')}
      style={[
        styles.face,
        target,
        { paddingTop: wordsTop(target, shape, isNarrow ? 2 * LINE : LINE) },
        isNarrow && styles.narrow,
      ]}
      onPress={() => onOpen(entry)}
    >
      <View style={[styles.words, !isNarrow && shape.height < 2 * LINE + 6 && styles.oneLine]}>
        <Text kind="tag" maxFontSizeMultiplier={growth}>
          {isNarrow && !isTail ? `${start}\n${end}` : times}
        </Text>
        {amount && (shape.height >= 3 * LINE + 6 || !isNarrow) && (
          <Text kind="caption" maxFontSizeMultiplier={growth}>
            {amount}
          </Text>
        )}
        {(shape.height >= 4 * LINE + 6 || !isNarrow) && (
          <StatusTag status={entry.status} maxFontSizeMultiplier={growth} />
        )}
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
  },
  narrow: { paddingLeft: 5, paddingRight: 3 },
  oneLine: { maxHeight: LINE, overflow: 'hidden' },
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
});
