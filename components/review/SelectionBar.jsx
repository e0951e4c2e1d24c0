// The count, hours and total of the ticked entries, with what can be done to them.
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { shared } from '@/constants/styles';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackButton } from '@/hooks/useBackButton';
import { useBalanceFormat, useIsWithheld } from '@/hooks/useBalances';
import { useMarking } from '@/hooks/useMarking';
import { useSharing } from '@/hooks/useSharing';
import { useBook, useStores, useToday, useWeekStart } from '@/hooks/useStores';
import { useWords } from '@/hooks/useWords';
import { isAtOtherRate } from '@/ledger/flags';
import { currentParts } from '@/ledger/review';
import { totalsOf } from '@/ledger/totals';

import { Button, IconButton } from '../Button';
import { Message } from '../Message';
import { ActionBar } from '../page/Page';
import { Hint, Text } from '../Text';
import { useMarkQuestions } from './useMarkQuestions';

const link = ([testID, label, onPress]) => (
  <Button key={testID} pill kind="link" {...{ testID, label, onPress }} />
);

export function SelectionBar({ selection }) {
  const { t, format } = useWords();
  const book = useBook();
  const today = useToday();
  const weekStart = useWeekStart();
  const { ticked } = selection;
  const toPay = ticked.filter((entry) => entry.status === 'unpaid');
  const sharing = useSharing(toPay);
  const { mark, reprice } = useMarking({
    entriesIn: selection.tickedIn,
    questions: useMarkQuestions(),
    onMarked: selection.stop,
  });
  useBackButton(selection.stop, useIsFocused());
  // The search box's keyboard would cover this bar.
  useEffect(() => Keyboard.dismiss(), []);
  // What is about to be paid should be as another device last left it.
  const { sync } = useStores();
  useEffect(() => void sync.run(), [sync]);
  const isWithheld = useIsWithheld();

  // Beside unpaid entries, paid ones stay out of the total: it is the amount to pay.
  const { paid, unpaid } = totalsOf(ticked);
  const isMixed = paid.count > 0 && unpaid.count > 0;
  const [status, tally] = paid.count > 0 && !isMixed ? ['unpaid', paid] : ['paid', unpaid];
  const total = useBalanceFormat().money(tally.cents);
  useAnnouncement(`${total}, ${format.tally(tally)}`);

  const markSome = (as, { count, cents }) =>
    t(`review.markSome.${as}`, { count, amount: format.money(cents) });
  const parts = selection.isAllDueTicked ? currentParts(toPay, today, weekStart) : [];
  const ways = [
    ...(selection.isAllTicked && parts.length > 0
      ? []
      : [['select-all', t('review.selectAll'), selection.selectAll]]),
    ...parts.map(({ unit, entries }) => [
      `leave-out-${unit}`,
      t(`review.leaveOut.${unit}`),
      () => selection.toggle(entries),
    ]),
  ];
  const more = [
    ...ways.slice(1),
    toPay.some((entry) => isAtOtherRate(book, entry)) && [
      'use-current-rate',
      t('review.useRate'),
      reprice,
    ],
    isMixed && ['mark-unpaid', markSome('unpaid', paid), () => mark('unpaid')],
  ].filter(Boolean);
  const remark = (name, count) =>
    count > 0 && <Message kind="info" testID={name} text={t(`review.${name}`, { count })} />;
  const tool = (name, testID, icon) => (
    <IconButton
      label={t(`review.${name}`)}
      caption={t(`review.${name}Short`)}
      {...{ testID, icon }}
      size={20}
      disabled={isWithheld || unpaid.count === 0}
      onPress={sharing[name]}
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
        <View style={styles.figures}>
          <View accessible role="status" style={styles.total}>
            <Text kind="amount" testID="selected-total">
              {total}
            </Text>
            <Hint kind="caption" testID="selected-tally">
              {format.tally(tally)}
            </Hint>
          </View>
          {link(ways[0])}
        </View>
      </View>
      {remark('hidden', selection.hiddenCount)}
      {remark('skipped', selection.skippedCount)}
      {more.length > 0 && <View style={styles.more}>{more.map(link)}</View>}
      <View style={shared.row}>
        {status === 'paid' && tool('copyTotal', 'copy-total', 'copy-outline')}
        {status === 'paid' && tool('shareHours', 'share-hours', 'share-outline')}
        <Button
          kind={status === 'paid' ? 'pay' : 'plain'}
          label={isMixed ? markSome(status, tally) : t(`review.mark.${status}`)}
          testID={`mark-${status}`}
          disabled={isWithheld || tally.count === 0}
          style={shared.fill}
          onPress={() => mark(status)}
        />
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', marginTop: -4 },
  stop: { marginLeft: -14, marginRight: -4 },
  figures: { ...shared.spread, flex: 1, columnGap: 0 },
  total: { flexGrow: 1, flexBasis: 110 },
  more: { ...shared.spread, columnGap: 0, rowGap: 0, marginVertical: -4 },
});
