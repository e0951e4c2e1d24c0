// The paid lock: shows an entry that cannot be edited, and the ways to unlock it.
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EntryFacts } from '@/components/EntryFacts';
import { Message } from '@/components/Message';
import { Sheet } from '@/components/overlay/Sheet';
import { ReadOnlyBanner } from '@/components/ReadOnlyBanner';
import { Hint, Text } from '@/components/Text';
import { palette } from '@/constants/palette';
import { shared } from '@/constants/styles';
import { useAction } from '@/hooks/useAction';
import { usePerson } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';
import { markEntries } from '@/ledger/changes';

export function LockedEntry({ entry, canChange, onEdit }) {
  const navigation = useNavigation();
  const { t, format } = useWords();
  const { run, failure } = useAction({ isSheet: true });
  const person = usePerson(entry.personId);
  const isPaid = entry.status === 'paid';

  const markUnpaid = () =>
    run(() => ({
      plan: markEntries([entry], 'unpaid'),
      notice: () =>
        t('notice.marked.unpaid', { count: 1, amount: format.money(entry.amountCents) }),
    }));

  const unlocks = isPaid ? (
    <>
      <Message testID="save-error" text={failure} />
      <Button label={t('entry.unpayAndEdit')} testID="unpay-and-edit" onPress={onEdit} />
      <Button
        kind="plain"
        label={t('review.mark.unpaid')}
        testID="mark-unpaid"
        onPress={markUnpaid}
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
      {canChange && isPaid && <Text testID="paid-lock">{t('refusal.paidLocked')}</Text>}
      <View style={[shared.card, shared.row, { backgroundColor: palette[entry.status] }]}>
        <EntryFacts entry={entry} name={person?.name} />
      </View>
      <Hint style={shared.centred}>
        {format.working(entry.minutes, entry.rateCentsSnapshot, entry.amountCents)}
      </Hint>
      {!canChange && <ReadOnlyBanner />}
    </Sheet>
  );
}
