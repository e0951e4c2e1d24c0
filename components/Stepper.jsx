// Arrows to the previous and the next, around whatever names the current one.
import { StyleSheet, View } from 'react-native';

import { shared } from '@/constants/styles';
import { useWords } from '@/hooks/useWords';

import { IconButton } from './Button';

/** `unit` is day, week, month or year. `onStep` gets -1 or 1. */
export function Stepper({ unit, onStep, isFirst, isLast, children }) {
  const { t } = useWords();
  const arrow = (name, icon, step, disabled) => (
    <IconButton
      label={t(`step.${name}.${unit}`)}
      testID={`${name}-${unit}`}
      icon={icon}
      repeats
      disabled={disabled}
      onPress={() => onStep(step)}
    />
  );
  return (
    <View style={styles.stepper}>
      {arrow('previous', 'chevron-back', -1, isFirst)}
      <View style={shared.fill}>{children}</View>
      {arrow('next', 'chevron-forward', 1, isLast)}
    </View>
  );
}

const styles = StyleSheet.create({ stepper: { flexDirection: 'row', alignItems: 'center' } });
