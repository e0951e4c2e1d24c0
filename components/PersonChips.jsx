// A choice of one among `people`. With `everyone`, the empty id stands for all of them.
import { useNames } from '@/hooks/useNames';
import { useWords } from '@/hooks/useWords';

import { ChipGroup } from './Chip';

export function PersonChips({ people, everyone, ...props }) {
  const { t } = useWords();
  const names = useNames();
  const options = people.map(({ id }) => ({ value: id, label: names[id] }));
  return (
    <ChipGroup
      label={t('form.person')}
      options={everyone ? [{ value: '', label: t('form.everyone') }, ...options] : options}
      {...props}
    />
  );
}
