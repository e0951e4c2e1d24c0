// What an entry holds: day, times, length, amount, status and note.
import { StyleSheet, View } from 'react-native';

import { palette } from '@/constants/palette';
import { shared } from '@/constants/styles';
import { useWords } from '@/hooks/useWords';

import { StatusTag } from './StatusTag';
import { Hint, Text } from './Text';

/** `name` is the person's, where it is not plain from the screen. `flags` are from `ledger/flags`. */
export function EntryFacts({ entry, name, flags = [], noteLines }) {
  const { t, format } = useWords();
  return (
    <View style={[shared.fill, shared.lines]}>
      <View style={shared.spread}>
        <Text kind="strong">{format.day(entry.date)}</Text>
        <Text kind="amount">{format.money(entry.amountCents)}</Text>
      </View>
      <View style={shared.row}>
        {/* Apart, so that a narrow row breaks between the times and the length. */}
        <View style={styles.shift}>
          {entry.startTime && <Hint>{`${format.times(entry)} · `}</Hint>}
          <Hint>{format.length(entry.minutes)}</Hint>
        </View>
        <StatusTag status={entry.status} />
      </View>
      {name && <Text kind="small">{name}</Text>}
      {entry.note !== '' && <Hint numberOfLines={noteLines}>{entry.note}</Hint>}
      {flags.map((flag) => (
        <Text key={flag} kind="tag" color={palette.error}>
          {t(`flag.${flag}`, { rate: format.rate(entry.rateCentsSnapshot) })}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ shift: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' } });
