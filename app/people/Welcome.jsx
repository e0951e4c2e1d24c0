// The yellow page before anyone is added, with the app's mark: a clock with a tick.
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Heading, Text } from '@/components/Text';
import { palette } from '@/constants/palette';
import { shared } from '@/constants/styles';

const MARK_SIZE = 120;

export const Welcome = ({ title, message, children }) => (
  <View style={styles.welcome}>
    <View style={styles.mark}>
      <Icon name="time-outline" size={MARK_SIZE} color={palette.header} />
      <View style={styles.tick}>
        <Icon name="checkmark-circle" size={MARK_SIZE / 2} color={palette.pay} />
      </View>
    </View>
    <Heading style={shared.centred}>{title}</Heading>
    <Text style={shared.centred}>{message}</Text>
    {children}
  </View>
);

const round = { borderRadius: 999, backgroundColor: palette.page };
const styles = StyleSheet.create({
  welcome: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 12,
    padding: 20,
    backgroundColor: palette.welcome,
  },
  mark: { ...round, alignSelf: 'center', padding: MARK_SIZE / 8 },
  tick: { ...round, position: 'absolute', right: -4, bottom: -4 },
});
