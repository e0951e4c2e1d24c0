// What the navigators wrap around each screen: its own gate on updates from the stores.
import { createContext, use, useEffect, useLayoutEffect, useState } from 'react';

import { DialogHost } from '@/components/overlay/DialogHost';
import { InSight } from '@/components/page/InSight';
import { createUpdateGate, UpdateGate } from '@/hooks/updateGate';

const TopRoute = createContext(null);

// A phone keeps every visited page mounted. This does what `freezeOnBlur` would, without Suspense,
// under which React was seen to render without end.
function PageScene({ route, navigation, children }) {
  const isTop = use(TopRoute) === route.key;
  const isInSight = use(InSight) && isTop;
  const [gate] = useState(createUpdateGate);
  useLayoutEffect(() => (isInSight ? gate.open() : gate.close()), [gate, isInSight]);
  // A swipe back uncovers a page before the navigator calls it the top one.
  useEffect(
    () =>
      navigation.addListener('transitionStart', ({ data }) => {
        if (data?.closing === false) gate.catchUp();
      }),
    [gate, navigation],
  );
  return (
    <InSight value={isInSight}>
      <UpdateGate value={gate}>{children}</UpdateGate>
    </InSight>
  );
}

function RootScene({ children }) {
  const [gate] = useState(createUpdateGate);
  return (
    <UpdateGate value={gate}>
      <DialogHost>{children}</DialogHost>
    </UpdateGate>
  );
}

/** Props for a navigator of pages. */
export const PAGE_SCENES = {
  layout: ({ state, children }) => (
    <TopRoute value={state.routes[state.index].key}>{children}</TopRoute>
  ),
  screenLayout: ({ route, navigation, children }) => (
    <PageScene {...{ route, navigation }}>{children}</PageScene>
  ),
};

export const rootScene = ({ children }) => <RootScene>{children}</RootScene>;
