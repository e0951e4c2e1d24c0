// A whole page that says what went wrong and offers a way on.
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Heading, Text } from '@/components/Text';
import { palette } from '@/constants/palette';
import { shared } from '@/constants/styles';

export const TroublePage = ({ title, message, action, onAction, children }) => (
  <ScrollView
    role="main"
    testID="trouble"
    style={styles.page}
    contentContainerStyle={styles.content}
  >
    <Heading style={shared.centred}>{title}</Heading>
    <Text role="alert" style={shared.centred}>
      {message}
    </Text>
    {onAction && <Button label={action} testID="retry" onPress={onAction} />}
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  page: { backgroundColor: palette.page },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 16,
    paddingHorizontal: 24,
    paddingVertical: 64,
  },
});
