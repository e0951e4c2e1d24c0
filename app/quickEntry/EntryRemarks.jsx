// What to check before Save: the flags that the entries would have, and what is unusual about them.
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Message } from '@/components/Message';
import { shared } from '@/constants/styles';
import { usePresent } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';
import { addDays } from '@/ledger/days';
import { warningsOf } from '@/ledger/flags';
import { isUnusualDay } from '@/ledger/habits';
import { fieldsOf } from '@/ledger/shiftFields';
import { clockChangeIn, endsNextDay } from '@/ledger/shifts';
import { amPmCorrection } from '@/ledger/slips';

function notesOn({ book, drafts, values, suggestion }, { t, format }) {
  const [{ date, personId, endTime }] = drafts;
  const clockChanges = drafts.filter(clockChangeIn).map((draft) => {
    const change = clockChangeIn(draft);
    return t(change > 0 ? 'entry.clocksBack' : 'entry.clocksForward', {
      day: format.day(draft.date),
      change: format.length(Math.abs(change)),
    });
  });
  if (values.several) return clockChanges;
  const isSuggested = suggestion.usual && values.typed === null;
  return [
    isSuggested &&
      isUnusualDay(book, personId, date) &&
      t('entry.unusualDay', { weekday: format.dayAs('weekdayName', date) }),
    endsNextDay(drafts[0]) &&
      endTime !== '00:00' &&
      t('entry.overnight', { time: format.time(endTime), day: format.day(addDays(date, 1)) }),
    ...clockChanges,
  ].filter(Boolean);
}

function Warning({ form, warning }) {
  const { t, format } = useWords();
  const { entry, name } = warning;
  const meant = ['long', 'short'].includes(name) && amPmCorrection(form.book, entry);
  const row = form.rows.find(({ draft }) => draft === entry);
  return (
    <View style={shared.spread}>
      <Message
        kind="warning"
        testID="entry-warning"
        text={format.warning(warning, { withDay: form.values.several })}
      />
      {meant && (
        <Button
          pill
          kind="option"
          label={t('entry.useMeant', { times: format.times(meant) })}
          testID="entry-fix"
          onPress={() => form.setRow(row, fieldsOf(meant))}
        />
      )}
    </View>
  );
}

export function EntryRemarks({ form }) {
  const words = useWords();
  const present = usePresent();
  const { book, drafts } = form;
  if (drafts.length === 0) return null;
  return (
    <>
      {warningsOf(book, drafts, { present, drafts }).map((warning) => (
        <Warning
          key={`${warning.entry.id} ${warning.name} ${warning.other?.id}`}
          {...{ form, warning }}
        />
      ))}
      {notesOn(form, words).map((text) => (
        <Message key={text} kind="info" testID="entry-info" text={text} />
      ))}
    </>
  );
}
