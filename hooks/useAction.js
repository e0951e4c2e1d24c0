// The one path of every action: decide, save, say what happened, offer Undo, and close or explain.
import { useNavigation } from '@react-navigation/native';
import { use, useState } from 'react';

import { undoChange } from '@/ledger/changes';
import { feelSaved } from '@/services/haptics';

import { UpdateGate } from './updateGate';
import { useNotify } from './useNotices';
import { useStores } from './useStores';
import { useWords } from './useWords';

/**
 * `run(decide)` never rejects. `decide({ book, hasChanged })` may ask questions, and gives nothing
 * if there is nothing to save, or else:
 * - `plan`, from `ledger/changes`;
 * - `notice(saved)`, the words for the saved records, which come with Undo unless `isFinal`;
 * - `asksAgain`, to decide anew with `hasChanged` if the records changed during a question;
 * - `onSaved`, which for a sheet takes the place of closing it.
 *
 * A sheet shows `failure` itself. Elsewhere a failure is a notice.
 */
export function useAction({ isSheet } = {}) {
  const navigation = useNavigation();
  const { ledger, reportBug } = useStores();
  const gate = use(UpdateGate);
  const { t, explain } = useWords();
  const notify = useNotify();
  const [failure, setFailure] = useState(null);
  // The user may close a sheet while storage is slow.
  const isOpenSheet = () => isSheet && navigation.isFocused();

  async function undo(saved) {
    try {
      const { after } = await ledger.change(undoChange(saved));
      const count = saved.after.length - after.length;
      notify(count === 0 ? t('notice.undone') : t('notice.undoSkipped', { count }));
    } catch (error) {
      reportBug(error);
      notify(explain(error), () => undo(saved));
    }
  }

  async function save({ plan, notice, isFinal, onSaved }) {
    // A form that saw its own entry would warn of it as a duplicate.
    if (isSheet) gate.close();
    const saved = await ledger.change(plan);
    feelSaved();
    if (notice) notify(notice(saved.after), isFinal ? undefined : () => undo(saved));
    if (!isSheet) onSaved?.();
    else if (isOpenSheet()) (onSaved ?? navigation.goBack)();
  }

  async function run(decide, hasChanged = false) {
    setFailure(null);
    let action;
    try {
      action = await decide({ book: ledger.state.getState().book, hasChanged });
      if (action) await save(action);
    } catch (error) {
      if (isSheet) gate.open();
      if (action?.asksAgain && error.code === 'changed') return run(decide, true);
      reportBug(error);
      (isOpenSheet() ? setFailure : notify)(explain(error));
    }
    return undefined;
  }

  return { run, failure };
}

/** Saves values that stay on this device, such as a banner having been dismissed. */
export function useRemember() {
  const { ledger } = useStores();
  const { run } = useAction();
  return (local) => run(async () => void (await ledger.remember(local)));
}
