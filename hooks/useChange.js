// Hooks that act: save a change, say what happened, and offer to undo it.
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { undoChange } from '@/ledger/changes';
import { feelSaved } from '@/services/haptics';

import { useStores } from './useStores';
import { useWords } from './useWords';

let noticeCount = 0;

/** Shows a message above the tab bar. */
export function useNotify() {
  const { notice } = useStores();
  return (text, undo) => notice.setState({ text, undo, key: ++noticeCount }, true);
}

export function useDismissNotice() {
  const { notice } = useStores();
  return useCallback(() => notice.setState(null, true), [notice]);
}

/** Wraps an action that has no form to show its failure in. */
export function useNotifyingFailure() {
  const notify = useNotify();
  const { explain } = useWords();
  return (action) =>
    (...args) =>
      action(...args).catch((error) => notify(explain(error)));
}

/** `change(plan, describe)` saves a plan, or rejects. `describe` gets the saved records. */
export function useChange() {
  const { ledger } = useStores();
  const { t } = useWords();
  const notify = useNotify();
  const notifyingFailure = useNotifyingFailure();

  const undo = notifyingFailure(async (saved) => {
    const { after } = await ledger.change(undoChange(saved));
    const count = saved.after.length - after.length;
    notify(count === 0 ? t('notice.undone') : t('notice.undoSkipped', { count }));
  });

  return async (plan, describe, { canUndo = true } = {}) => {
    const saved = await ledger.change(plan);
    feelSaved();
    notify(describe(saved.after), canUndo ? () => undo(saved) : undefined);
  };
}

/** For a sheet without a form: `save(plan, notice)` closes it, or leaves the reason in `failure`. */
export function useClosingChange() {
  const navigation = useNavigation();
  const change = useChange();
  const { explain } = useWords();
  const [failure, setFailure] = useState(null);
  const save = (plan, notice, options) =>
    change(plan, () => notice, options).then(
      () => navigation.isFocused() && navigation.goBack(),
      (error) => setFailure(explain(error)),
    );
  return { save, failure };
}
