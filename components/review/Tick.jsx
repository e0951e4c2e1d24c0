// The box that shows whether a row is ticked. `isTicked` is `mixed` for a partly ticked week.
import { StyleSheet, View } from 'react-native';

import { palette } from '@/constants/palette';

import { Icon } from '../Icon';

export const Tick = ({ isTicked, isLocked }) =>
  isTicked === 'mixed' ? (
    <View style={styles.mixed}>
      <Icon name="remove" size={16} color={palette.onColor} />
    </View>
  ) : (
    <Icon
      name={isLocked ? 'lock-closed-outline' : isTicked ? 'checkbox' : 'square-outline'}
      size={24}
      color={isTicked ? palette.pay : palette.faint}
    />
  );

const styles = StyleSheet.create({
  mixed: {
    width: 20,
    height: 20,
    margin: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 3,
    backgroundColor: palette.pay,
  },
});
