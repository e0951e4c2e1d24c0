// A form field: its label above, and its error beside it.
import { use, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { shared } from '@/constants/styles';

import { Message } from '../Message';
import { RevealContext } from '../overlay/useReveal';
import { Text } from '../Text';

export function Field({ label, error, isFocused, style, children }) {
  const { reveal, setFocused } = use(RevealContext);
  const view = useRef(null);
  const revealKey = error?.revealKey;
  useEffect(() => {
    if (revealKey) reveal(view.current);
  }, [revealKey, reveal]);
  useEffect(() => {
    if (!isFocused) return undefined;
    setFocused(view.current);
    return () => setFocused(null);
  }, [isFocused, setFocused]);

  return (
    <View ref={view} collapsable={false} style={[shared.lines, style]}>
      {label && <Text kind="label">{label}</Text>}
      {children}
      <Message testID="field-error" text={error?.message} />
    </View>
  );
}
