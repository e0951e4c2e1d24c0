// Whose time it is, and their rate, behind which is a rate for this entry only.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { TextField } from '@/components/fields/TextField';
import { PersonChips } from '@/components/PersonChips';
import { Text } from '@/components/Text';
import { shared } from '@/constants/styles';
import { useNames } from '@/hooks/useNames';
import { useIsPro } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';
import { whyNoTime } from '@/ledger/access';

export function PersonAndRate({ form }) {
  const { t, format } = useWords();
  const names = useNames();
  const isPro = useIsPro();
  const [showsRate, setShowsRate] = useState(false);
  const { book, original, values, rateCents } = form;
  const people = book.people.filter(
    ({ id }) => id === original?.personId || !whyNoTime(book, isPro, id),
  );
  const isOnlyPerson = people.length === 1 && people[0].id === values.personId;
  const rate = format.rate(rateCents);

  return (
    <>
      <View style={shared.spread}>
        <View style={styles.who}>
          {isOnlyPerson ? (
            <Text kind="strong">{names[values.personId]}</Text>
          ) : (
            <PersonChips
              scrolls
              people={people}
              value={values.personId}
              onChange={(personId) => form.set({ personId })}
            />
          )}
        </View>
        {!showsRate && (
          <Button
            pill
            kind="link"
            icon="create-outline"
            label={rate}
            aria-label={t('entry.changeRate', { rate })}
            testID="entry-change-rate"
            onPress={() => setShowsRate(true)}
          />
        )}
      </View>
      {showsRate && (
        <TextField
          label={t(values.several ? 'entry.ownRateSeveral' : 'entry.ownRate')}
          testID="entry-rate"
          inputMode="decimal"
          autoFocus
          selectTextOnFocus
          value={values.rate ?? format.typed(rateCents)}
          error={form.errors.rate}
          onChangeText={(text) => form.set({ rate: text })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ who: { flexGrow: 1, flexShrink: 1, flexBasis: 130 } });
