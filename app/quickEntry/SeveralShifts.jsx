// The shifts of several days. One is open to be changed by itself, or else all are changed together.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/taps/Touchable';
import { Hint, Text } from '@/components/Text';
import { palette } from '@/constants/palette';
import { shared } from '@/constants/styles';
import { useWords } from '@/hooks/useWords';
import { fieldsOf } from '@/ledger/shiftFields';
import { shiftKey } from '@/ledger/shifts';

import { ShiftFields } from './ShiftFields';

function DayRow({ row: { date, draft }, isOpen, onPress }) {
  const { t, format } = useWords();
  return (
    <Touchable testID="day-shift" aria-expanded={isOpen} style={styles.row} onPress={onPress}>
      <View style={shared.fill}>
        <View style={shared.spread}>
          <Text kind="label">{format.day(date)}</Text>
          {draft && <Text kind="amount">{format.money(draft.amountCents)}</Text>}
        </View>
        <Hint color={draft ? palette.secondary : palette.error}>
          {draft ? format.shift(draft) : t('entry.unfilled')}
        </Hint>
      </View>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color={palette.secondary} />
    </Touchable>
  );
}

/** The fields for all days show a shift only while the days agree on one. */
function sharedRow({ rows, values, suggestion }) {
  const [first] = rows;
  const agree =
    first && rows.every(({ draft }) => draft && shiftKey(draft) === shiftKey(first.draft));
  return {
    date: first?.date ?? suggestion.date,
    fields: values.typed ?? (agree ? first.fields : fieldsOf()),
  };
}

export function SeveralShifts({ form }) {
  const { t } = useWords();
  const [openKey, setOpenKey] = useState(null);
  const { rows } = form;
  const open = rows.find(({ key }) => key === openKey);
  const link = (name, onPress) => (
    <Button
      pill
      kind="link"
      label={t(`entry.${name}`)}
      testID={`entry-${name}`}
      onPress={onPress}
    />
  );

  return (
    <>
      {rows.map((row) => (
        <View key={row.key} style={styles.day}>
          <DayRow
            row={row}
            isOpen={row === open}
            onPress={() => setOpenKey(row === open ? null : row.key)}
          />
          {row === open && (
            <>
              <ShiftFields
                form={form}
                row={row}
                title={t('entry.thisDayOnly')}
                onChange={(fields) => form.setRow(row, fields)}
              />
              {rows.some((other) => other !== row && other.date === row.date) &&
                link('leaveOut', () => form.setRow(row, null))}
            </>
          )}
        </View>
      ))}
      {!open && (
        <ShiftFields
          form={form}
          row={sharedRow(form)}
          title={t('entry.oneForAll')}
          onChange={form.setAll}
        />
      )}
      {!open && form.values.typed && link('eachUsual', () => form.setAll(null))}
    </>
  );
}

const styles = StyleSheet.create({
  day: {
    gap: 12,
    marginTop: -8,
    paddingBottom: 4,
    borderBottomWidth: 1,
    borderColor: palette.rule,
  },
  row: { ...shared.row, minHeight: 48 },
});
