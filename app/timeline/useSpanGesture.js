// Selecting a span of the day. The drag runs on the UI thread, and calls React only at each step.
import { useEffect, useMemo, useState } from 'react';
import { Gesture, PointerType } from 'react-native-gesture-handler';
import {
  scrollTo,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { claimTap } from '@/components/taps/lastTap';
import { DAY_MINUTES } from '@/ledger/days';
import { hourFrom, STEP_MINUTES } from '@/ledger/timeline';
import { feelStep } from '@/services/haptics';

import { GRID_HEIGHT, GRID_MARGIN, POINTS_PER_MINUTE } from './scale';
import { useGlide } from './useGlide';

const HOLD_MS = 250;
// The grid scrolls on only at its very edge, so that a finger can rest on any hour in view.
const EDGE = 8;
const FULL_SPEED_DEPTH = 16;
const POINTS_PER_MS = 0.5;

function snapped(y) {
  'worklet';
  const steps = Math.round(y / POINTS_PER_MINUTE / STEP_MINUTES);
  return Math.max(0, Math.min(DAY_MINUTES, steps * STEP_MINUTES));
}

/** Gives the gesture, and the span being dragged: as a shared value and as React state. */
export function useSpanGesture({ scroller, viewHeight, isEnabled, onSelect }) {
  const scrollY = useScrollOffset(scroller);
  /** Where the finger went down: on the grid, on the screen, and with the grid scrolled how far. */
  const origin = useSharedValue({ y: 0, screenY: 0, scrollY: 0 });
  const moved = useSharedValue(0);
  const liveSpan = useSharedValue(null);
  const [span, setSpan] = useState(null);
  const { isGliding, onScroll } = useGlide();
  const stoppedGlide = useSharedValue(false);

  const { gesture, follow } = useMemo(() => {
    function showSpan(next) {
      setSpan(next);
      if (next) feelStep();
    }
    const finish = ({ from, to }) => onSelect(from === to ? hourFrom(from) : { from, to });
    function tapAt(y, pageX, pageY) {
      if (claimTap({ pageX, pageY })) onSelect(hourFrom(y / POINTS_PER_MINUTE));
    }

    function follow(scrolled) {
      'worklet';
      const start = origin.get();
      const ends = [snapped(start.y), snapped(start.y + moved.get() + scrolled - start.scrollY)];
      const next = { from: Math.min(ends[0], ends[1]), to: Math.max(ends[0], ends[1]) };
      const last = liveSpan.get();
      if (last !== null && last.from === next.from && last.to === next.to) return;
      liveSpan.set(next);
      scheduleOnRN(showSpan, next);
    }

    function moveTo(event) {
      'worklet';
      moved.set(event.absoluteY - origin.get().screenY);
      follow(scrollY.get());
    }

    const selecting = (pan) =>
      pan
        .enabled(isEnabled)
        .maxPointers(1)
        .onBegin((event) => {
          'worklet';
          origin.set({ y: event.y, screenY: event.absoluteY, scrollY: scrollY.get() });
        })
        .onStart(moveTo)
        .onUpdate(moveTo)
        .onEnd((event, isReleased) => {
          'worklet';
          const last = liveSpan.get();
          liveSpan.set(null);
          scheduleOnRN(showSpan, null);
          if (isReleased) scheduleOnRN(finish, last);
        });

    const hold = selecting(Gesture.Pan().withTestId('hold').activateAfterLongPress(HOLD_MS));
    const mouse = selecting(Gesture.Pan().withTestId('mouse').minDistance(4)).onTouchesDown(
      (event, manager) => {
        'worklet';
        if (event.pointerType !== PointerType.MOUSE) manager.fail();
      },
    );
    const tap = Gesture.Tap()
      .withTestId('tap')
      .enabled(isEnabled)
      .maxDistance(10)
      .onBegin(() => {
        'worklet';
        stoppedGlide.set(isGliding.get());
      })
      .onEnd((event, isTap) => {
        'worklet';
        if (isTap && !stoppedGlide.get())
          scheduleOnRN(tapAt, event.y, event.absoluteX, event.absoluteY);
      });
    return { gesture: Gesture.Race(mouse, hold, tap), follow };
  }, [isEnabled, onSelect, origin, moved, liveSpan, scrollY, isGliding, stoppedGlide]);

  const edgeScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    if (liveSpan.get() === null) return;
    const start = origin.get();
    const inView = GRID_MARGIN + start.y - start.scrollY + moved.get();
    const depth = Math.max(0, inView - (viewHeight - EDGE)) - Math.max(0, EDGE - inView);
    // Only towards the edge that the finger is moving to, so that a hold near one stays still.
    if (depth * moved.get() <= 0) return;
    const step =
      Math.max(-1, Math.min(1, depth / FULL_SPEED_DEPTH)) *
      POINTS_PER_MS *
      (timeSincePreviousFrame ?? 0);
    const next = Math.max(
      0,
      Math.min(GRID_HEIGHT + 2 * GRID_MARGIN - viewHeight, scrollY.get() + step),
    );
    scrollTo(scroller, 0, next, false);
    follow(next);
  }, false);

  const isDragging = span !== null;
  useEffect(() => edgeScroll.setActive(isDragging), [edgeScroll, isDragging]);

  return { gesture, liveSpan, span, scrollY, onScroll };
}
