// The scrolling grid of one day, with its blocks and the span being dragged.
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { G } from 'react-native-svg';

import { Hint, Text } from '@/components/Text';
import { palette } from '@/constants/palette';
import { PAGE_PADDING, shared } from '@/constants/styles';
import { useLedger } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';
import { draftEntry } from '@/ledger/drafts';
import { attempt } from '@/ledger/refusal';
import { timeAt } from '@/ledger/shifts';
import { shiftOfSpan } from '@/ledger/timeline';

import { BlockFace, BlockShape, framesOf } from './Block';
import { HourLines, NowLine } from './HourLines';
import { GRID_HEIGHT, GRID_MARGIN, LABELS_WIDTH, POINTS_PER_MINUTE } from './scale';
import { useScrollLock } from './useScrollLock';
import { useSpanGesture } from './useSpanGesture';
import { useWorkInView } from './useWorkInView';

function describeSpan(span, date, rateCents, zone, { format, explain }) {
  if (span.from === span.to) return format.time(timeAt(span.from));
  const { value, refusal } = attempt(() =>
    draftEntry({ date, shift: shiftOfSpan(span), rateCents }, { today: date, zone }),
  );
  return refusal ? explain(refusal) : `${format.shift(value)} · ${format.money(value.amountCents)}`;
}

export function DayGrid({
  day,
  blocks,
  rateCents,
  usualStartMinute,
  lockedText,
  onOpen,
  onSelect,
}) {
  const words = useWords();
  const zone = useLedger((state) => state.present.zone);
  const scroller = useAnimatedRef();
  const [{ width, height: viewHeight }, setSize] = useState({
    width: useWindowDimensions().width,
    height: 0,
  });
  const { gesture, liveSpan, span, scrollY, onScroll } = useSpanGesture({
    scroller,
    viewHeight,
    isEnabled: !lockedText,
    onSelect,
  });
  useScrollLock(liveSpan);

  const spanStyle = useAnimatedStyle(() => {
    const { from, to } = liveSpan.get() ?? { from: 0, to: 0 };
    return {
      opacity: liveSpan.get() ? 1 : 0,
      top: from * POINTS_PER_MINUTE,
      height: (to - from) * POINTS_PER_MINUTE,
    };
  });

  useWorkInView({ scroller, scrollY, viewHeight, day, blocks, usualStartMinute });

  const framed = blocks.map(({ entry, isTail, ...block }) => ({
    entry,
    isTail,
    ...framesOf(block, width),
  }));

  return (
    <GestureHandlerRootView style={shared.fill}>
      <View style={styles.guide}>
        {/* The hint keeps its room during a drag, so that the grid stays still under the finger. */}
        <Hint maxFontSizeMultiplier={1.5} style={[shared.centred, span && styles.unseen]}>
          {lockedText ?? words.t('timeline.hint')}
        </Hint>
        {span && (
          <View style={styles.readout}>
            <Text
              kind="label"
              testID="timeline-span"
              color={palette.onColor}
              maxFontSizeMultiplier={1.5}
              style={shared.centred}
            >
              {describeSpan(span, day, rateCents, zone, words)}
            </Text>
          </View>
        )}
      </View>
      <Animated.ScrollView
        ref={scroller}
        testID="timeline-scroll"
        tabIndex={0}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        onScroll={onScroll}
        scrollEventThrottle={16}
      >
        <View style={styles.grid}>
          <Svg
            aria-hidden
            width="100%"
            height={GRID_HEIGHT + 2 * GRID_MARGIN}
            style={styles.drawing}
          >
            <G transform={`translate(0, ${GRID_MARGIN})`}>
              <HourLines />
              <NowLine day={day} />
              {framed.map((block) => (
                <BlockShape key={block.entry.id} {...block} />
              ))}
            </G>
          </Svg>
          <GestureDetector gesture={gesture} touchAction="pan-y">
            <View testID="timeline-grid" collapsable={false} style={StyleSheet.absoluteFill} />
          </GestureDetector>
          {framed.map((block) => (
            <BlockFace key={block.entry.id} {...block} onOpen={onOpen} />
          ))}
          <Animated.View style={[styles.span, spanStyle]} />
        </View>
      </Animated.ScrollView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  guide: {
    justifyContent: 'center',
    minHeight: 40,
    paddingVertical: 4,
    paddingHorizontal: PAGE_PADDING,
    borderBottomWidth: 1,
    borderColor: palette.rule,
  },
  unseen: { opacity: 0 },
  readout: {
    position: 'absolute',
    inset: 4,
    justifyContent: 'center',
    borderRadius: 12,
    backgroundColor: palette.pay,
  },
  grid: { height: GRID_HEIGHT, marginVertical: GRID_MARGIN },
  drawing: { position: 'absolute', top: -GRID_MARGIN },
  span: {
    position: 'absolute',
    left: LABELS_WIDTH,
    right: 4,
    borderWidth: 2,
    borderRadius: 8,
    borderColor: palette.pay,
    backgroundColor: palette.payTint,
    pointerEvents: 'none',
  },
});
