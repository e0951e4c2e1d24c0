// In the browser a covered page stops drawing, and keeps its state. Left in place it could still be
// tabbed to; with `display: none` its list would measure every row as empty and draw them all.
import { useNavigationState } from '@react-navigation/native';
import { use } from 'react';

import { OnShow } from '@/components/page/OnShow';

export function Scene({ route, children }) {
  const isTop = useNavigationState((state) => state.routes[state.index].key === route.key);
  return <OnShow value={use(OnShow) && isTop}>{children}</OnShow>;
}
