// The one big number of a screen, on its aqua card.
import { StyleSheet, View } from 'react-native';

import { palette } from '@/constants/palette';
import { shared } from '@/constants/styles';

import { Text } from './Text';

export const TotalCard = ({ label, amount, detail, testID }) => (
  <View accessible style={styles.card}>
    <Text style={shared.centred}>{label}</Text>
    <Text kind="total" testID={testID} style={shared.centred}>
      {amount}
    </Text>
    {detail ? (
      <Text kind="small" style={shared.centred}>
        {detail}
      </Text>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  card: {
    gap: 2,
    paddingVertical: 14,
    paddingHorizontal: 8,
    borderRadius: 16,
    backgroundColor: palette.total,
  },
});
