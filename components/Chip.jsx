// Chips. A chosen one is filled and ticked.
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { palette } from '@/constants/palette';
import { shared, TARGET_SIZE } from '@/constants/styles';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './taps/Touchable';

/** Without `chosen` it is a plain button in a chip's shape. */
export function Chip({ label, chosen, style, ...props }) {
  return (
    <Touchable
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      style={[styles.chip, chosen && styles.chosen, props.disabled && shared.pressed, style]}
      {...props}
    >
      {chosen && <Icon name="checkmark" size={16} />}
      <Text kind="small">{label}</Text>
    </Touchable>
  );
}

/** A line of chips that scrolls sideways. */
export const ChipLine = ({ children, ...props }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.line}
    contentContainerStyle={shared.row}
    {...props}
  >
    {children}
  </ScrollView>
);

/**
 * One choice among `options`, each `{ value, label, testID }`. With `scrolls` they keep to a line,
 * which opens with the chosen one in view.
 */
export function ChipGroup({ label, options, value, onChange, scrolls }) {
  const line = useRef(null);
  const [first] = useState(value);
  const reveal = ({ nativeEvent }) =>
    line.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - TARGET_SIZE), animated: false });
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={scrolls ? shared.row : [shared.wrap, shared.shrink]}
    >
      {options.map((option, index) => (
        <Chip
          key={option.value}
          label={option.label}
          testID={option.testID}
          chosen={option.value === value}
          onLayout={scrolls && index > 0 && option.value === first ? reveal : undefined}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  return scrolls ? <ChipLine ref={line}>{group}</ChipLine> : group;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: TARGET_SIZE,
    minHeight: TARGET_SIZE,
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: 20,
    borderColor: palette.border,
    backgroundColor: palette.field,
  },
  chosen: { ...shared.chosen, paddingLeft: 8 },
  line: { flexGrow: 0 },
});
