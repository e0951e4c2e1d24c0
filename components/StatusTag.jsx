// Paid or unpaid, always as a word.
import { StyleSheet, View } from 'react-native';

import { palette } from '@/constants/palette';
import { useWords } from '@/hooks/useWords';

import { Icon } from './Icon';
import { Text } from './Text';

export function StatusTag({ status, ...textProps }) {
  const { t } = useWords();
  const color = palette[`${status}Text`];
  return (
    <View style={styles.tag}>
      {status === 'paid' && <Icon name="checkmark" size={14} color={color} />}
      <Text kind="tag" color={color} {...textProps}>
        {t(`status.${status}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ tag: { flexDirection: 'row', alignItems: 'center', gap: 2 } });
