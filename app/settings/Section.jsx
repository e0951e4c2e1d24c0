// A titled group of settings.
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';

export const Section = ({ title, children }) => (
  <View style={styles.section}>
    <Text kind="strong" role="heading" aria-level={2}>
      {title}
    </Text>
    {children}
  </View>
);

const styles = StyleSheet.create({ section: { gap: 8 } });
