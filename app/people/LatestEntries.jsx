// The five latest entries, with the way to the rest.
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EntryRow } from '@/components/review/EntryRow';
import { useRowFacts } from '@/components/review/useRowFacts';
import { Text } from '@/components/Text';
import { shared } from '@/constants/styles';
import { useBook } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';

const COUNT = 5;

export function LatestEntries() {
  const navigation = useNavigation();
  const { t } = useWords();
  const { people, entries } = useBook();
  const factsOf = useRowFacts({ showsNames: people.length > 1 });
  if (entries.length === 0) return null;
  return (
    <>
      <View style={[shared.spread, { marginBottom: -8 }]}>
        <Text kind="strong" role="heading" aria-level={2}>
          {t('people.latest')}
        </Text>
        <Button
          pill
          kind="link"
          label={t('people.seeAll')}
          testID="all-entries"
          onPress={() => navigation.navigate('Entries')}
        />
      </View>
      {entries.slice(0, COUNT).map((entry) => (
        <EntryRow key={entry.id} testID="latest-entry" {...factsOf(entry)} />
      ))}
    </>
  );
}
