// Usual days that have no entry, with the way to log them. It is quiet, since they may be days off.
import { StyleSheet, View } from 'react-native';

import { shared } from '@/constants/styles';
import { useDoubt } from '@/hooks/useBalances';
import { useBook, useToday, useWhyNoTime } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';
import { missedDays } from '@/ledger/attendance';

import { Button } from './Button';
import { Hint } from './Text';

/** `onCatchUp` gets the params for Quick entry. With `isNamed`, the line says whose days they are. */
export function MissedDays({ personId, name, isNamed, testID, onCatchUp }) {
  const { t, format } = useWords();
  const dates = missedDays(useBook(), personId, useToday());
  // A day may only seem missed because its entry is still in iCloud.
  const doubt = useDoubt();
  if (useWhyNoTime(personId) || doubt === 'downloading' || dates.length === 0) return null;
  return (
    <View style={shared.spread}>
      <Hint testID="missed-days" style={styles.text}>
        {t(isNamed ? 'people.missedBy' : 'people.missed', { name, days: format.days(dates) })}
      </Hint>
      <Button
        pill
        kind="darkLink"
        label={t('people.catchUp')}
        aria-label={t('people.catchUpFor', { name })}
        testID={testID}
        onPress={() => onCatchUp({ personId, dates })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ text: { flexGrow: 1, flexBasis: 140 } });
