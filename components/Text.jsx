// Text in one of the app's styles.
import { Text as NativeText, StyleSheet } from 'react-native';

import { palette } from '@/constants/palette';
import { fonts, LARGEST_TEXT } from '@/constants/styles';

export function Text({ kind = 'body', color, style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_TEXT / styles[kind].fontSize}
      style={[styles[kind], styles.text, color && { color }, style]}
      {...props}
    />
  );
}

export const Hint = (props) => <Text kind="small" color={palette.secondary} {...props} />;

export const Heading = (props) => <Text kind="title" role="heading" aria-level={1} {...props} />;

const figures = ['tabular-nums'];
const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, color: palette.text },
  title: { fontFamily: fonts.title, fontSize: 22 },
  total: { fontFamily: fonts.strong, fontSize: 32, fontVariant: figures },
  amount: { fontFamily: fonts.strong, fontSize: 16, fontVariant: figures },
  strong: { fontFamily: fonts.strong, fontSize: 16 },
  body: { fontFamily: fonts.regular, fontSize: 16 },
  label: { fontFamily: fonts.strong, fontSize: 14 },
  small: { fontFamily: fonts.regular, fontSize: 14 },
  tag: { fontFamily: fonts.strong, fontSize: 12 },
  caption: { fontFamily: fonts.regular, fontSize: 12 },
});
