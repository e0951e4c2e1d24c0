// The list of entries, by week, that Person detail and the Entries tab share.
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { palette } from '@/constants/palette';
import { PAGE_PADDING, shared } from '@/constants/styles';
import { useIsWithheld } from '@/hooks/useBalances';

import { Text } from '../Text';
import { EntryRow } from './EntryRow';
import { SelectionBar } from './SelectionBar';
import { useRowFacts } from './useRowFacts';
import { WeekHeader } from './WeekHeader';

const keyOf = (row) => row.id;
const typeOf = (row) => (row.entries ? 'week' : 'entry');
// FlashList would hold the old top row in place, and so hide a new entry above it.
const KEEP_OFFSET = { disabled: true };
// A screenful in fewer passes, each of which costs a layout. FlashList has no other prop for it.
const FIRST_DRAW = { initialDrawBatchSize: 7 };

/** `list` is from `useReviewRows`. `bar` is shown at the foot when not selecting. */
export function ReviewList({ list, selection, header, emptyText, bar, contentStyle }) {
  const { isForOnePerson } = list;
  const isWithheld = useIsWithheld();
  const factsOf = useRowFacts({ showsNames: !isForOnePerson });

  function renderWeek(week) {
    const entries = selection.isOn ? selection.tickableIn(week) : [];
    const count = entries.filter(selection.isTicked).length;
    return (
      <WeekHeader
        week={week}
        isWithheld={isWithheld}
        showsDays={isForOnePerson}
        isTicked={count > 0 && (count === entries.length || 'mixed')}
        onToggle={entries.length > 0 ? () => selection.toggle(entries) : undefined}
      />
    );
  }

  const renderEntry = (entry) => (
    <EntryRow
      {...factsOf(entry)}
      isSelecting={selection.isOn}
      isTicked={selection.isTicked(entry)}
      style={styles.row}
      onToggle={selection.canTick(entry) ? selection.toggle : undefined}
    />
  );

  return (
    <>
      <FlashList
        testID="entry-list"
        data={list.rows}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={({ item }) => (typeOf(item) === 'week' ? renderWeek(item) : renderEntry(item))}
        onEndReached={list.showMore}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={KEEP_OFFSET}
        overrideProps={FIRST_DRAW}
        contentContainerStyle={contentStyle}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListEmptyComponent={
          <Text testID="empty-list" color={palette.secondary} style={styles.empty}>
            {emptyText}
          </Text>
        }
      />
      {selection.isOn ? <SelectionBar selection={selection} /> : bar}
    </>
  );
}

const styles = StyleSheet.create({
  header: { ...shared.content, paddingBottom: 4 },
  row: { marginHorizontal: PAGE_PADDING, marginBottom: 12 },
  empty: { ...shared.centred, padding: PAGE_PADDING * 2 },
});
