// The list of entries, by week, that Person detail and the Entries tab share.
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette } from '@/constants/palette';
import { PAGE_PADDING, shared } from '@/constants/styles';

import { Text } from '../Text';
import { EntryRow } from './EntryRow';
import { SelectionBar } from './SelectionBar';
import { WeekHeader } from './WeekHeader';

const keyOf = (row) => row.id;
const typeOf = (row) => (row.entries ? 'week' : 'entry');
// FlashList would hold the old top row in place, and so hide a new entry above it.
const KEEP_OFFSET = { disabled: true };
// A screenful in one pass: each pass costs a layout.
const FIRST_DRAW = { initialDrawBatchSize: 7 };

/** `review` is from `useReview`. `bar` is shown at the foot when not selecting. */
export function ReviewList({ review, header, emptyText, bar }) {
  const navigation = useNavigation();
  const open = useCallback(
    (entry) => navigation.navigate('Entry', { entryId: entry.id }),
    [navigation],
  );
  const { ticks, isForOnePerson } = review;

  function renderWeek(week) {
    const entries = ticks ? review.tickableIn(week) : [];
    return (
      <WeekHeader
        week={week}
        showsDays={isForOnePerson}
        isTicked={entries.every(({ id }) => ticks.has(id))}
        onToggle={entries.length > 0 ? () => review.toggle(entries) : undefined}
      />
    );
  }

  function renderEntry(entry) {
    const canTick = review.canTick(entry);
    return (
      <EntryRow
        entry={entry}
        showsName={!isForOnePerson}
        isSelecting={ticks !== null}
        isTicked={canTick && Boolean(ticks?.has(entry.id))}
        canTick={canTick}
        onToggle={review.toggle}
        onOpen={open}
      />
    );
  }

  return (
    <>
      <FlashList
        testID="entry-list"
        data={review.rows}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={({ item }) => (typeOf(item) === 'week' ? renderWeek(item) : renderEntry(item))}
        onEndReached={review.showMore}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={KEEP_OFFSET}
        overrideProps={FIRST_DRAW}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListEmptyComponent={
          <Text testID="empty-list" color={palette.secondary} style={styles.empty}>
            {emptyText}
          </Text>
        }
      />
      {ticks ? <SelectionBar review={review} /> : bar}
    </>
  );
}

const styles = StyleSheet.create({
  header: { ...shared.content, paddingBottom: 0 },
  empty: { ...shared.centred, padding: PAGE_PADDING * 2 },
});
