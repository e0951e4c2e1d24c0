// The status filter of a review list, with the button that starts selecting.
import { View } from 'react-native';

import { shared } from '@/constants/styles';
import { useWords } from '@/hooks/useWords';

import { Button } from '../Button';
import { ChipGroup } from '../Chip';

const STATUSES = ['unpaid', 'paid', 'all'];

export function StatusFilter({ value, onChange, onSelect }) {
  const { t } = useWords();
  const options = STATUSES.map((status) => ({
    value: status,
    label: t(`status.${status}`),
    testID: `filter-${status}`,
  }));
  return (
    <View style={[shared.spread, { columnGap: 4 }]}>
      <ChipGroup
        label={t('review.statusFilter')}
        options={options}
        value={value}
        onChange={onChange}
      />
      {onSelect && (
        <Button
          pill
          kind="link"
          label={t('review.select')}
          aria-label={t('review.selectToMark')}
          testID="select-entries"
          onPress={onSelect}
        />
      )}
    </View>
  );
}
