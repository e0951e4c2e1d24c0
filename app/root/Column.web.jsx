// In a wide window, the app keeps to a column as wide as a large phone.
import { StyleSheet, View } from 'react-native';

import { palette } from '@/constants/palette';
import { shared, WIDEST_PAGE } from '@/constants/styles';

export const Column = ({ children }) => (
  <View style={styles.window}>
    <View style={styles.column}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  window: { ...shared.fill, alignItems: 'center', backgroundColor: palette.rule },
  column: { ...shared.fill, width: '100%', maxWidth: WIDEST_PAGE },
});
