// An entry in a review list. A tap opens it or, while selecting, ticks it.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { palette } from '@/constants/palette';
import { PAGE_PADDING, shared } from '@/constants/styles';
import { useLedger, usePerson } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';
import { flagsOf } from '@/ledger/flags';

import { IconButton } from '../Button';
import { EntryFacts } from '../EntryFacts';
import { Touchable } from '../taps/Touchable';
import { Tick } from './Tick';

const Facts = memo(function Facts({ entry, showsName }) {
  const person = usePerson(entry.personId);
  const flags = useLedger(
    useShallow(({ book, present, local }) =>
      flagsOf(book, entry, present.today, local.unpaidBySync),
    ),
  );
  return (
    <EntryFacts
      entry={entry}
      name={showsName ? person?.name : undefined}
      flags={flags}
      noteLines={2}
    />
  );
});

export const EntryRow = memo(function EntryRow({
  entry,
  showsName,
  isSelecting,
  isTicked,
  canTick,
  onToggle,
  onOpen,
}) {
  const { t, format } = useWords();
  const toggle = () => onToggle([entry]);
  const open = () => onOpen(entry);
  const behaviour = isSelecting
    ? { role: 'checkbox', 'aria-checked': isTicked, disabled: !canTick, onPress: toggle }
    : { onPress: open };
  return (
    <View style={[styles.card, { backgroundColor: palette[entry.status] }]}>
      <Touchable
        testID="entry-row"
        style={[styles.body, isSelecting && styles.selecting]}
        // Also while selecting: were it dropped during the hold, the release would count as a tap.
        onLongPress={canTick ? toggle : undefined}
        {...behaviour}
      >
        {isSelecting && <Tick isTicked={isTicked} isLocked={!canTick} />}
        <Facts entry={entry} showsName={showsName} />
      </Touchable>
      {isSelecting && (
        <IconButton
          label={t('review.open', { day: format.day(entry.date), shift: format.shift(entry) })}
          testID="open-entry"
          icon="create-outline"
          size={20}
          color={palette.secondary}
          onPress={open}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    ...shared.card,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 0,
    marginHorizontal: PAGE_PADDING,
    marginBottom: 12,
  },
  body: { ...shared.row, flex: 1, padding: 16 },
  selecting: { paddingLeft: 10, paddingRight: 0 },
});
