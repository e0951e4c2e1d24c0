// The paid lock: shows an entry that cannot be edited, and the two ways to unlock it.
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EntryFacts } from '@/components/EntryFacts';
import { Message } from '@/components/Message';
import { Sheet } from '@/components/overlay/Sheet';
import { ReadOnlyBanner } from '@/components/ReadOnlyBanner';
import { useMarkQuestions } from '@/components/review/useMarkQuestions';
import { Hint, Text } from '@/components/Text';
import { palette } from '@/constants/palette';
import { shared } from '@/constants/styles';
import { useMarking } from '@/hooks/useMarking';
import { useNames } from '@/hooks/useNames';
import { useWords } from '@/hooks/useWords';
import { entryIn } from '@/ledger/book';

export function LockedEntry({ entry, canChange, onEdit }) {
  const navigation = useNavigation();
  const { t, format } = useWords();
  const names = useNames();
  const { mark, failure } = useMarking({
    entriesIn: (book) => [entryIn(book, entry.id)].filter(Boolean),
    questions: useMarkQuestions(),
    isSheet: true,
  });
  const isPaid = entry.status === 'paid';

  const unlocks = isPaid ? (
    <>
      <Message testID="save-error" text={failure} />
      <Button label={t('entry.correct')} testID="unpay-and-edit" onPress={onEdit} />
      <Button
        kind="plain"
        label={t('entry.notPaid')}
        testID="mark-unpaid"
        onPress={() => mark('unpaid')}
      />
    </>
  ) : (
    <Button label={t('common.edit')} onPress={onEdit} />
  );

  return (
    <Sheet
      title={t(isPaid ? 'entry.paidTitle' : 'entry.title')}
      onClose={() => navigation.goBack()}
      footer={canChange && unlocks}
    >
      <View style={[shared.card, shared.lines, { backgroundColor: palette[entry.status] }]}>
        <EntryFacts entry={entry} name={names[entry.personId]} />
      </View>
      <Hint style={shared.centred}>{format.working(entry)}</Hint>
      {canChange && isPaid && <Text testID="paid-lock">{t('entry.paidLock')}</Text>}
      {!canChange && <ReadOnlyBanner />}
    </Sheet>
  );
}
