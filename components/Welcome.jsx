// The yellow panel with the app's mark: a clock with a tick.
import { StyleSheet, View } from 'react-native';

import { palette } from '@/constants/palette';
import { shared } from '@/constants/styles';

import { Icon } from './Icon';
import { Heading, Text } from './Text';

export const Welcome = ({ title, message, markSize, style, children }) => (
  <View style={[styles.welcome, style]}>
    <View style={[styles.mark, { padding: markSize / 8 }]}>
      <Icon name="time-outline" size={markSize} color={palette.header} />
      <View style={styles.tick}>
        <Icon name="checkmark-circle" size={markSize / 2} color={palette.pay} />
      </View>
    </View>
    <Heading style={shared.centred}>{title}</Heading>
    <Text style={shared.centred}>{message}</Text>
    {children}
  </View>
);

const round = { borderRadius: 999, backgroundColor: palette.page };
const styles = StyleSheet.create({
  welcome: { justifyContent: 'center', gap: 12, padding: 20, backgroundColor: palette.welcome },
  mark: { ...round, alignSelf: 'center' },
  tick: { ...round, position: 'absolute', right: -4, bottom: -4 },
});
