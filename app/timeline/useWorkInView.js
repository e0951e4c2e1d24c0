// Scrolls the grid to the day's work as a day opens, and to a block that has just been saved.
import { useEffect, useEffectEvent, useRef } from 'react';

import { POINTS_PER_MINUTE } from './scale';

const LEAD_IN_MINUTES = 60;

export function useWorkInView({ scroller, scrollY, viewHeight, day, blocks, usualStartMinute }) {
  const shown = useRef({});

  const follow = useEffectEvent(() => {
    const last = shown.current;
    shown.current = { day, entries: blocks.map(({ entry }) => entry) };
    const show = (minute) =>
      scroller.current?.scrollTo({
        y: Math.max(0, minute - LEAD_IN_MINUTES) * POINTS_PER_MINUTE,
        animated: false,
      });
    if (day !== last.day) {
      // With a night's tail and nothing else, that is the day's work.
      show((blocks.find(({ isTail }) => !isTail) ?? blocks[0])?.top ?? usualStartMinute);
      return;
    }
    const saved = blocks.find(({ entry }) => !last.entries.includes(entry));
    const inView = saved && saved.top * POINTS_PER_MINUTE - scrollY.get();
    if (saved && (inView < 0 || inView > viewHeight - LEAD_IN_MINUTES * POINTS_PER_MINUTE))
      show(saved.top);
  });

  const isMeasured = viewHeight > 0;
  useEffect(() => {
    if (isMeasured) follow();
  }, [day, blocks, isMeasured]);
}
