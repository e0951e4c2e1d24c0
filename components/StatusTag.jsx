// Paid or unpaid, always as a word.
import { palette } from '@/constants/palette';
import { useWords } from '@/hooks/useWords';

import { Icon } from './Icon';
import { Text } from './Text';

export function StatusTag({ status, ...textProps }) {
  const { t } = useWords();
  const color = palette[`${status}Text`];
  return (
    <Text kind="tag" color={color} {...textProps}>
      {status === 'paid' && <Icon name="checkmark" size={12} color={color} />}
      {t(`status.${status}`)}
    </Text>
  );
}
