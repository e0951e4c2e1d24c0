// The message above the tab bar.
import { useCallback } from 'react';

import { useStores } from './useStores';

let noticeCount = 0;

/** `notify(text, undo)` shows a message, with an Undo button if `undo` is given. */
export function useNotify() {
  const { notice } = useStores();
  return (text, undo) => notice.setState({ text, undo, key: ++noticeCount }, true);
}

export function useDismissNotice() {
  const { notice } = useStores();
  return useCallback(() => notice.setState(null, true), [notice]);
}
