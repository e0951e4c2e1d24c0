// The app's buttons. Each needs a label, also when it shows only an icon.
import { StyleSheet } from 'react-native';

import { palette } from '@/constants/palette';
import { shared, TARGET_SIZE } from '@/constants/styles';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './taps/Touchable';

const KINDS = {
  main: { backgroundColor: palette.action, color: palette.onColor },
  pay: { backgroundColor: palette.pay, color: palette.onColor },
  danger: { backgroundColor: palette.error, color: palette.onColor },
  plain: { backgroundColor: palette.rule, color: palette.text },
  option: { backgroundColor: palette.info, color: palette.text },
  link: { color: palette.action },
  darkLink: { color: palette.header },
  payLink: { color: palette.pay },
  dangerLink: { color: palette.error },
  onDark: { color: palette.welcome },
};

export function Button({ label, kind = 'main', icon, pill, style, ...props }) {
  const { backgroundColor, color } = KINDS[kind];
  const shape = pill && (backgroundColor ? styles.pill : styles.inline);
  return (
    <Touchable
      style={[styles.button, shape, { backgroundColor }, props.disabled && styles.disabled, style]}
      {...props}
    >
      {icon && <Icon name={icon} color={color} size={18} />}
      <Text kind={pill ? 'label' : 'strong'} color={color} style={shared.centred}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({ label, caption, icon, color, size = 24, style, ...props }) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.icon, props.disabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} size={size} color={color} />
      {caption && <Text kind="caption">{caption}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: TARGET_SIZE,
    minHeight: 48,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: 10,
  },
  pill: { minHeight: TARGET_SIZE, borderRadius: TARGET_SIZE / 2 },
  inline: { minHeight: TARGET_SIZE, paddingHorizontal: 4 },
  icon: {
    minWidth: TARGET_SIZE,
    minHeight: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
