// Scrolls a field of a sheet into sight: when it has an error, and when the keyboard takes its room.
import { createContext, useRef, useState } from 'react';

export const RevealContext = createContext(null);

export function useReveal() {
  const scroller = useRef(null);
  const body = useRef(null);
  const seen = useRef({ top: 0, height: 0, focused: null });

  const [calls] = useState(() => {
    function reveal(view) {
      view?.measureLayout(body.current, (x, y, width, height) => {
        const { top, height: room } = seen.current;
        // The least movement that shows all of it, or else its top.
        const nearest = Math.min(y, Math.max(top, y + height + 8 - room));
        if (nearest !== top) scroller.current?.scrollTo({ y: nearest, animated: false });
      });
    }
    return {
      field: { reveal, setFocused: (view) => (seen.current.focused = view) },
      onScroll: ({ nativeEvent }) => (seen.current.top = nativeEvent.contentOffset.y),
      onLayout({ nativeEvent }) {
        seen.current.height = nativeEvent.layout.height;
        reveal(seen.current.focused);
      },
    };
  });

  return { scroller, body, ...calls };
}
