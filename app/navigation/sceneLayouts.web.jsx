// In the browser a covered page stops drawing, and keeps its state. Left in place it could still be
// tabbed to; with `display: none` its list would measure every row as empty and draw them all.
import { createContext, use } from 'react';

import { OnShow } from '@/components/page/OnShow';

const TopRoute = createContext(null);

function Scene({ route, children }) {
  const isTop = use(TopRoute) === route.key;
  return <OnShow value={use(OnShow) && isTop}>{children}</OnShow>;
}

export const SCENE_LAYOUTS = {
  layout: ({ state, children }) => (
    <TopRoute value={state.routes[state.index].key}>{children}</TopRoute>
  ),
  screenLayout: ({ route, children }) => <Scene route={route}>{children}</Scene>,
};
