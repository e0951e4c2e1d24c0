// The one big number of a screen, on its aqua card.
import { StyleSheet, View } from 'react-native';

import { palette } from '@/constants/palette';
import { shared } from '@/constants/styles';

import { Text } from './Text';

/** `isSlim` puts it on one line, without its detail. */
export const TotalCard = ({ label, amount, detail, isSlim, testID }) => (
  <View accessible style={[styles.card, isSlim && styles.slim]}>
    <Text style={shared.centred}>{label}</Text>
    <Text kind={isSlim ? 'amount' : 'total'} testID={testID} style={shared.centred}>
      {amount}
    </Text>
    {detail && !isSlim ? (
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
  slim: { ...shared.spread, paddingVertical: 8, paddingHorizontal: 16 },
});
