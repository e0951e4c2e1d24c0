// A person on the People page: who they are, what they are owed, and the two everyday actions.
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Hint, Text } from '@/components/Text';
import { Touchable } from '@/components/taps/Touchable';
import { colorOfPerson } from '@/constants/palette';
import { shared } from '@/constants/styles';
import { useCanChange, useWhyNoTime } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';

export const PersonCard = memo(function PersonCard({ person, unpaid }) {
  const navigation = useNavigation();
  const { t, format } = useWords();
  const canChange = useCanChange(person.id);
  const takesTime = !useWhyNoTime(person.id);
  const { id: personId, name } = person;
  const about = [
    t(`role.${person.role}`),
    format.rate(person.rateCents),
    person.archived && t('people.archived'),
  ];

  return (
    <View style={[styles.card, { backgroundColor: colorOfPerson(person) }]}>
      <Touchable
        testID="person-row"
        style={styles.row}
        onPress={() => navigation.navigate('PersonDetail', { personId })}
      >
        <View style={shared.spread}>
          <Text kind="strong">{name}</Text>
          <Text kind="amount" testID="person-owed">
            {format.money(unpaid.cents)}
          </Text>
        </View>
        <View style={shared.spread}>
          <Hint>{about.filter(Boolean).join(' · ')}</Hint>
          <Hint>{t('people.unpaidHours', { length: format.length(unpaid.minutes) })}</Hint>
        </View>
        {!canChange && <Hint>{t('people.readOnly')}</Hint>}
      </Touchable>
      {canChange && (takesTime || unpaid.count > 0) && (
        <View style={styles.buttons}>
          {takesTime && (
            <Button
              pill
              icon="add"
              label={t('entry.logTime')}
              aria-label={t('people.logTimeFor', { name })}
              testID="card-log-time"
              onPress={() => navigation.navigate('Entry', { personId })}
            />
          )}
          {unpaid.count > 0 && (
            <Button
              pill
              kind="pay"
              label={t('review.mark.paid')}
              aria-label={t('people.markPaidFor', { name })}
              testID="card-mark-paid"
              onPress={() => navigation.navigate('PersonDetail', { personId, isPayday: true })}
            />
          )}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { ...shared.card, padding: 0 },
  row: { ...shared.lines, padding: 16 },
  buttons: { ...shared.spread, rowGap: 8, paddingHorizontal: 16, paddingBottom: 16 },
});
