// The count, hours and total of the ticked entries, with what can be done to them.
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { shared } from '@/constants/styles';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackButton } from '@/hooks/useBackButton';
import { useMarking } from '@/hooks/useMarking';
import { useBook } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';
import { needsRepricing } from '@/ledger/flags';
import { totalsOf } from '@/ledger/totals';

import { Button, IconButton } from '../Button';
import { Message } from '../Message';
import { ActionBar } from '../page/Page';
import { Hint, Text } from '../Text';
import { useMarkQuestions } from './useMarkQuestions';

export function SelectionBar({ selection }) {
  const { t, format } = useWords();
  const book = useBook();
  const actions = useMarking({
    entriesIn: selection.tickedIn,
    questions: useMarkQuestions(),
    onMarked: selection.stop,
  });
  useBackButton(selection.stop, useIsFocused());
  // The search box's keyboard would cover this bar.
  useEffect(() => Keyboard.dismiss(), []);
  const { paid, unpaid, all } = totalsOf(selection.ticked);
  useAnnouncement(`${format.money(all.cents)}, ${format.tally(all)}`);
  const isMixed = paid.count > 0 && unpaid.count > 0;

  const markButton = (status, { count, cents }, kind) => (
    <Button
      kind={kind}
      label={t(isMixed ? `review.markSome.${status}` : `review.mark.${status}`, {
        count,
        amount: format.money(cents),
      })}
      testID={`mark-${status}`}
      disabled={count === 0}
      style={shared.grow}
      onPress={() => actions.mark(status)}
    />
  );

  return (
    <ActionBar>
      <View style={styles.top}>
        <IconButton
          label={t('review.stop')}
          testID="stop-selecting"
          icon="close"
          style={styles.stop}
          onPress={selection.stop}
        />
        <View style={[shared.fill, shared.spread]}>
          <View accessible role="status" style={shared.shrink}>
            <Text kind="amount" testID="selected-total">
              {format.money(all.cents)}
            </Text>
            <Hint testID="selected-tally">{format.tally(all)}</Hint>
          </View>
          <Button
            pill
            kind="link"
            label={t('review.selectAll')}
            testID="select-all"
            onPress={selection.selectAll}
          />
        </View>
      </View>
      {selection.skipped > 0 && (
        <Message
          kind="info"
          testID="skipped"
          text={t('review.skipped', { count: selection.skipped })}
        />
      )}
      <View style={shared.wrap}>
        {selection.ticked.some((entry) => needsRepricing(entry, book)) && (
          <Button
            kind="plain"
            label={t('review.useRate')}
            testID="use-current-rate"
            style={shared.grow}
            onPress={actions.reprice}
          />
        )}
        {paid.count > 0 && markButton('unpaid', paid, 'plain')}
        {(unpaid.count > 0 || paid.count === 0) && markButton('paid', unpaid, 'pay')}
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center' },
  stop: { marginLeft: -12 },
});
