// An entry in a list. A tap opens it or, while selecting, ticks it.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette } from '@/constants/palette';
import { shared } from '@/constants/styles';
import { useWords } from '@/hooks/useWords';

import { IconButton } from '../Button';
import { EntryFacts } from '../EntryFacts';
import { Touchable } from '../taps/Touchable';
import { Tick } from './Tick';

/** Without `onToggle` it cannot be ticked. The other props are `EntryFacts`'s. */
export const EntryRow = memo(function EntryRow({
  isSelecting,
  isTicked,
  onToggle,
  onOpen,
  testID = 'entry-row',
  style,
  ...facts
}) {
  const { t, format } = useWords();
  const { entry } = facts;
  const toggle = onToggle && (() => onToggle([entry]));
  const open = () => onOpen(entry);
  const behaviour = isSelecting
    ? { role: 'checkbox', 'aria-checked': isTicked, disabled: !toggle, onPress: toggle }
    : { onPress: open };
  return (
    <View style={style}>
      <Touchable
        testID={testID}
        style={[styles.card, styles[entry.status], isSelecting && styles.selecting]}
        // Also while selecting: were it dropped during the hold, the release would count as a tap.
        onLongPress={toggle}
        {...behaviour}
      >
        <EntryFacts {...facts} noteLines={2} />
        {isSelecting && (
          <View style={styles.tick}>
            <Tick isTicked={isTicked} isLocked={!toggle} />
          </View>
        )}
      </Touchable>
      {isSelecting && (
        <IconButton
          label={t('review.open', { day: format.day(entry.date), shift: format.shift(entry) })}
          testID="open-entry"
          icon="create-outline"
          size={20}
          color={palette.secondary}
          style={styles.open}
          onPress={open}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { ...shared.card, ...shared.lines },
  paid: { backgroundColor: palette.paid },
  unpaid: { backgroundColor: palette.unpaid },
  selecting: { paddingLeft: 42, paddingRight: 44 },
  tick: { position: 'absolute', left: 10, top: 0, bottom: 0, justifyContent: 'center' },
  open: { position: 'absolute', right: 0, top: 0, height: '100%' },
});
