// What an entry holds: day, times, length, amount, status and note.
import { StyleSheet, View } from 'react-native';

import { palette } from '@/constants/palette';
import { shared } from '@/constants/styles';
import { useWords } from '@/hooks/useWords';

import { StatusTag } from './StatusTag';
import { Hint, Text } from './Text';

/**
 * `name` is the person's, where it is not plain from the screen. `flags` are from `useFlags`, and
 * `hasOwnRate` says that the rate is not the person's.
 */
export function EntryFacts({ entry, name, flags, hasOwnRate, noteLines }) {
  const { t, format } = useWords();
  const rate = hasOwnRate && format.rate(entry.rateCentsSnapshot);
  const about = [name, !flags?.includes('oddRate') && rate].filter(Boolean).join(' · ');
  return (
    <>
      <View style={shared.spread}>
        <Text kind="strong">{format.day(entry.date)}</Text>
        <Text kind="amount">{format.money(entry.amountCents)}</Text>
      </View>
      <View style={styles.line}>
        {/* Apart, so that a narrow row breaks between the times and the length. */}
        {entry.startTime && <Hint>{`${format.times(entry)} · `}</Hint>}
        <Hint style={styles.length}>{format.length(entry.minutes)}</Hint>
        <StatusTag status={entry.status} style={styles.status} />
      </View>
      {about !== '' && <Text kind="small">{about}</Text>}
      {entry.note !== '' && <Hint numberOfLines={noteLines}>{entry.note}</Hint>}
      {flags ? (
        <Text kind="tag" color={palette.error}>
          {flags
            .split(' ')
            .map((flag) => t(`flag.${flag}`, { rate }))
            .join('\n')}
        </Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  length: { marginRight: 8 },
  status: { marginLeft: 'auto' },
});
